import {
  authResponseSchema,
  loginRequestSchema,
  refreshTokenRequestSchema,
  tokenPairSchema,
} from '@kilowage/core';
import { ApiError } from '../http/ApiError';
import { ERROR_RESPONSE, NO_CONTENT_RESPONSES, type RouteScope } from '../http/routeSchema';
import type { Services } from '../services';

export function registerSessionRoutes(scope: RouteScope, services: Services): void {
  const { authenticator, passwordService, sessionRepository, throttle, tokenIssuer } = services;

  scope.post(
    '/auth/login',
    {
      preHandler: throttle.limitIpAttempts,
      schema: {
        summary: 'Start a sign-in session',
        body: loginRequestSchema,
        response: { 200: authResponseSchema, ...ERROR_RESPONSE },
      },
    },
    async ({ body }) => tokenIssuer.startSession(await passwordService.verifyCredentials(body)),
  );

  scope.post(
    '/auth/refresh',
    {
      // A missing token is a 401 like any other invalid one, so that the client signs in again.
      attachValidation: true,
      schema: {
        summary: 'Exchange a refresh token for a new token pair',
        body: refreshTokenRequestSchema,
        response: { 200: tokenPairSchema, ...ERROR_RESPONSE },
      },
    },
    async (request) => {
      if (request.validationError) return authenticator.rejectToken(request);
      const tokenPair = await tokenIssuer.refreshSession(request.body.refreshToken);
      return tokenPair ?? authenticator.rejectToken(request);
    },
  );

  scope.post(
    '/auth/logout',
    {
      schema: {
        summary: 'Revoke the sign-in session of a refresh token',
        body: refreshTokenRequestSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async (request, reply) => {
      await sessionRepository.revokeSession(request.body.refreshToken);
      if (await authenticator.isAccountDeleted(request)) throw new ApiError('account_deleted');
      return reply.code(204).send();
    },
  );
}
