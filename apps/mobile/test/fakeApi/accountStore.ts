import { randomUUID } from 'node:crypto';
import type { Credentials, User } from '@kilowage/core';
import { RouteError } from './http';
import { createRowStore, type RowStore } from './rowStore';

export interface FakeUser extends User {
  password: string;
  recoveryCode?: string;
  rows: RowStore;
}

interface FakeSession {
  user: FakeUser;
  isRevoked?: boolean;
  lastUsedToken?: string;
}

/** Users, sign-in sessions and their tokens. */
export function createAccountStore() {
  const usersByEmail = new Map<string, FakeUser>();
  const accessTokens = new Map<string, { session: FakeSession; isExpired?: boolean }>();
  const refreshTokens = new Map<string, { session: FakeSession; predecessor?: string }>();

  function createUser({ email, password }: Credentials, createdAt: string) {
    if (usersByEmail.has(email)) throw new RouteError(409, 'email_taken');
    const user = { id: randomUUID(), email, password, createdAt, rows: createRowStore() };
    usersByEmail.set(email, user);
    return user;
  }

  function issueTokens(session: FakeSession) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    accessTokens.set(tokens.accessToken, { session });
    refreshTokens.set(tokens.refreshToken, { session, predecessor: session.lastUsedToken });
    return tokens;
  }

  function isAccountDeleted(accessToken = '') {
    const user = accessTokens.get(accessToken)?.session.user;
    return user !== undefined && usersByEmail.get(user.email) !== user;
  }

  function rejectToken(accessToken?: string): never {
    throw new RouteError(401, isAccountDeleted(accessToken) ? 'account_deleted' : 'invalid_token');
  }

  function requireSession(accessToken = '') {
    const { session, isExpired } = accessTokens.get(accessToken) ?? {};
    return !session || session.isRevoked || isExpired ? rejectToken(accessToken) : session;
  }

  /** Returns undefined for an invalid token. Reuse of a superseded one revokes its session. */
  function rotateTokens(refreshToken: string) {
    const { session, predecessor } = refreshTokens.get(refreshToken) ?? {};
    if (!session) return undefined;
    session.isRevoked ||= ![refreshToken, predecessor].includes(session.lastUsedToken);
    if (session.isRevoked) return undefined;
    session.lastUsedToken = refreshToken;
    return issueTokens(session);
  }

  function revokeSessions(isMatch: (session: FakeSession, refreshToken: string) => boolean) {
    for (const [refreshToken, { session }] of refreshTokens) {
      session.isRevoked ||= isMatch(session, refreshToken);
    }
  }

  function deleteUser(user: FakeUser) {
    usersByEmail.delete(user.email);
    revokeSessions((session) => session.user === user);
  }

  return {
    createUser,
    findUser: (email: string) => usersByEmail.get(email),
    deleteUser,
    issueTokens,
    isAccountDeleted,
    rejectToken,
    requireSession,
    rotateTokens,
    revokeSessions,
    expireAccessTokens: () => accessTokens.forEach((token) => (token.isExpired = true)),
  };
}

export type AccountStore = ReturnType<typeof createAccountStore>;
