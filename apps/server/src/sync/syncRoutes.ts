import {
  MAX_CHANGES_PER_PUSH,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@kilowage/core';
import { ApiError } from '../http/ApiError';
import { BEARER_SECURITY, ERROR_RESPONSE, type RouteScope } from '../http/routeSchema';
import { PUSH_BODY_LIMIT_BYTES } from '../limits';
import type { Services } from '../services';
import { validateChange } from './validateChange';

export function registerSyncRoutes(scope: RouteScope, services: Services): void {
  const { authenticator, syncRepository } = services;

  scope.get(
    '/sync',
    {
      onRequest: authenticator.requireAccessToken,
      schema: {
        summary: 'Read one page of the rows stored after the cursor',
        security: BEARER_SECURITY,
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema, ...ERROR_RESPONSE },
      },
    },
    async (request) => {
      const page = await syncRepository.readPage(request.session, request.query.since);
      if (!page) return authenticator.rejectToken(request);
      return { ...page, serverTime: new Date().toISOString() };
    },
  );

  scope.post(
    '/sync',
    {
      onRequest: authenticator.requireSession,
      bodyLimit: PUSH_BODY_LIMIT_BYTES,
      schema: {
        summary: `Store up to ${MAX_CHANGES_PER_PUSH} changes`,
        description: 'Each element of `changes` is validated alone against `ChangeInput`.',
        security: BEARER_SECURITY,
        body: pushRequestSchema,
        response: { 200: pushResponseSchema, ...ERROR_RESPONSE },
      },
    },
    async (request) => {
      const { changes, cursor } = request.body;
      if (changes.length > MAX_CHANGES_PER_PUSH) throw new ApiError('batch_too_large');
      const results = await syncRepository.applyBatch(
        request.session,
        changes.map(validateChange),
        cursor,
      );
      if (!results) return authenticator.rejectToken(request);
      return { results, serverTime: new Date().toISOString() };
    },
  );
}
