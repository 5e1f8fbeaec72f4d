import { apiErrorSchema } from '@kilowage/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A Fastify instance whose handlers take their types from the route's zod schemas. */
export type RouteScope = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const ERROR_RESPONSE = { default: apiErrorSchema.describe('Error') };
export const NO_CONTENT_RESPONSES = {
  204: z.undefined().describe('No content'),
  ...ERROR_RESPONSE,
};
export const BEARER_SECURITY = [{ accessToken: [] }];
