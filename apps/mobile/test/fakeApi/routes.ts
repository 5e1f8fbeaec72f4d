import { randomUUID } from 'node:crypto';
import {
  loginRequestSchema,
  MAX_CHANGES_PER_PUSH,
  passwordChangeRequestSchema,
  passwordResetRequestSchema,
  pullQuerySchema,
  pushRequestSchema,
  recoveryCodeRequestSchema,
  refreshTokenRequestSchema,
  signupRequestSchema,
} from '@kilowage/core';
import type { z } from 'zod';
import type { AccountStore, FakeUser } from './accountStore';
import { RouteError, type FakeRequest, type FakeResponse } from './http';

const COMMON_PASSWORDS = ['password', 'password1', 'password123', '12345678'];
const NO_CONTENT = { status: 204 };

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw new RouteError(400, 'invalid_request');
  return result.data;
}

function rejectCommonPassword(password: string) {
  if (COMMON_PASSWORDS.includes(password)) throw new RouteError(400, 'common_password');
}

function verifyPassword(user: FakeUser | undefined, password: string) {
  if (user?.password !== password) throw new RouteError(401, 'invalid_credentials');
  return user;
}

export function createRoutes(
  accounts: AccountStore,
  getServerTime: () => string,
  pageSize: number,
): Record<string, (request: FakeRequest) => FakeResponse> {
  function startSession(user: FakeUser) {
    const { id, email, createdAt } = user;
    const tokens = accounts.issueTokens({ user });
    return { ...tokens, user: { id, email, createdAt }, serverTime: getServerTime() };
  }

  return {
    'POST /auth/signup'({ body }) {
      const credentials = parseInput(signupRequestSchema, body);
      rejectCommonPassword(credentials.password);
      return { status: 201, body: startSession(accounts.createUser(credentials, getServerTime())) };
    },
    'POST /auth/login'({ body }) {
      const { email, password } = parseInput(loginRequestSchema, body);
      const user = verifyPassword(accounts.findUser(email), password);
      return { status: 200, body: startSession(user) };
    },
    'POST /auth/refresh'({ body, accessToken }) {
      const { data } = refreshTokenRequestSchema.safeParse(body);
      const tokens = data && accounts.rotateTokens(data.refreshToken);
      return { status: 200, body: tokens ?? accounts.rejectToken(accessToken) };
    },
    'POST /auth/logout'({ body, accessToken }) {
      const { refreshToken } = parseInput(refreshTokenRequestSchema, body);
      accounts.revokeSessions((_session, token) => token === refreshToken);
      if (accounts.isAccountDeleted(accessToken)) accounts.rejectToken(accessToken);
      return NO_CONTENT;
    },
    'POST /auth/password'({ body, accessToken }) {
      const session = accounts.requireSession(accessToken);
      const { currentPassword, newPassword } = parseInput(passwordChangeRequestSchema, body);
      const user = verifyPassword(session.user, currentPassword);
      rejectCommonPassword(newPassword);
      user.password = newPassword;
      accounts.revokeSessions((candidate) => candidate.user === user && candidate !== session);
      return NO_CONTENT;
    },
    'POST /auth/recovery-code'({ body, accessToken }) {
      const { user } = accounts.requireSession(accessToken);
      verifyPassword(user, parseInput(recoveryCodeRequestSchema, body).password);
      user.recoveryCode = randomUUID().toUpperCase();
      return { status: 200, body: { recoveryCode: user.recoveryCode } };
    },
    'POST /auth/password-reset'({ body }) {
      const { email, recoveryCode, newPassword } = parseInput(passwordResetRequestSchema, body);
      rejectCommonPassword(newPassword);
      const user = accounts.findUser(email);
      if (user?.recoveryCode !== recoveryCode) throw new RouteError(401, 'invalid_recovery_code');
      Object.assign(user, { password: newPassword, recoveryCode: undefined });
      accounts.revokeSessions((session) => session.user === user);
      return NO_CONTENT;
    },
    'DELETE /account'({ accessToken }) {
      if (!accounts.isAccountDeleted(accessToken)) {
        accounts.deleteUser(accounts.requireSession(accessToken).user);
      }
      return NO_CONTENT;
    },
    'GET /sync'({ query, accessToken }) {
      const { rows } = accounts.requireSession(accessToken).user;
      const page = rows.readPage(pageSize, parseInput(pullQuerySchema, query).since);
      return { status: 200, body: { ...page, serverTime: getServerTime() } };
    },
    'POST /sync'({ body, accessToken }) {
      const { rows } = accounts.requireSession(accessToken).user;
      const { changes, cursor } = parseInput(pushRequestSchema, body);
      if (changes.length > MAX_CHANGES_PER_PUSH) throw new RouteError(413, 'batch_too_large');
      if (cursor && changes.some((change) => rows.replacesUnpulledRow(change, cursor))) {
        throw new RouteError(409, 'pull_required');
      }
      const results = changes.map(rows.applyChange);
      return { status: 200, body: { results, serverTime: getServerTime() } };
    },
  };
}
