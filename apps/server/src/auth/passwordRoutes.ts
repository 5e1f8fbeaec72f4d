import {
  passwordChangeRequestSchema,
  passwordResetRequestSchema,
  recoveryCodeRequestSchema,
  recoveryCodeResponseSchema,
} from '@kilowage/core';
import {
  BEARER_SECURITY,
  ERROR_RESPONSE,
  NO_CONTENT_RESPONSES,
  type RouteScope,
} from '../http/routeSchema';
import type { Services } from '../services';

export function registerPasswordRoutes(scope: RouteScope, services: Services): void {
  const { authenticator, passwordService, throttle } = services;

  scope.post(
    '/auth/password',
    {
      onRequest: authenticator.requireSession,
      preHandler: throttle.limitIpAttempts,
      schema: {
        summary: 'Change the password and revoke the other sign-in sessions',
        security: BEARER_SECURITY,
        body: passwordChangeRequestSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ session, body }, reply) => {
      await passwordService.changePassword(session, body);
      return reply.code(204).send();
    },
  );

  scope.post(
    '/auth/recovery-code',
    {
      onRequest: authenticator.requireSession,
      preHandler: throttle.limitIpAttempts,
      schema: {
        summary: 'Create a single-use recovery code, replacing the previous one',
        security: BEARER_SECURITY,
        body: recoveryCodeRequestSchema,
        response: { 200: recoveryCodeResponseSchema, ...ERROR_RESPONSE },
      },
    },
    async ({ session, body }) => ({
      recoveryCode: await passwordService.createRecoveryCode(session, body.password),
    }),
  );

  scope.post(
    '/auth/password-reset',
    {
      preHandler: throttle.limitIpAttempts,
      schema: {
        summary: 'Set a new password with a recovery code and revoke all sign-in sessions',
        body: passwordResetRequestSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ body }, reply) => {
      await passwordService.resetPassword(body);
      return reply.code(204).send();
    },
  );
}
