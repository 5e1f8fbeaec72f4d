import { authResponseSchema, signupRequestSchema } from '@kilowage/core';
import { ApiError } from '../http/ApiError';
import {
  BEARER_SECURITY,
  ERROR_RESPONSE,
  NO_CONTENT_RESPONSES,
  type RouteScope,
} from '../http/routeSchema';
import type { Services } from '../services';
import { hashNewPassword } from './passwordHashing';

export function registerAccountRoutes(scope: RouteScope, services: Services): void {
  const { authenticator, throttle, tokenIssuer, userRepository } = services;

  scope.post(
    '/auth/signup',
    {
      preHandler: throttle.limitIpAttempts,
      schema: {
        summary: 'Create an account and sign in',
        body: signupRequestSchema,
        response: { 201: authResponseSchema, ...ERROR_RESPONSE },
      },
    },
    async ({ body }, reply) => {
      const passwordHash = await hashNewPassword(body.password);
      const user = await userRepository.createUser(body.email, passwordHash);
      if (!user) throw new ApiError('email_taken');
      const authResponse = await tokenIssuer.startSession(user);
      return reply.code(201).send(authResponse);
    },
  );

  scope.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account and all its rows; succeeds if it is already deleted',
        security: BEARER_SECURITY,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async (request, reply) => {
      try {
        await authenticator.requireSession(request);
        const user = await userRepository.deleteUser(request.session.userId);
        if (user) await throttle.clearAccountFailures(user.email);
      } catch (error) {
        const isAlreadyDeleted = error instanceof ApiError && error.code === 'account_deleted';
        if (!isAlreadyDeleted) throw error;
      }
      return reply.code(204).send();
    },
  );
}
