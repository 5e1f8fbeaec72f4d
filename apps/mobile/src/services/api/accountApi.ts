import {
  pullResponseSchema,
  pushResponseSchema,
  recoveryCodeResponseSchema,
  type ChangeEnvelope,
  type PasswordChangeRequest,
  type PullResponse,
  type PushResponse,
} from '@kilowage/core';
import type { HttpConfig } from '../platform/types';
import { createAuthenticatedClient, type ApiSession } from './authenticatedClient';
import { expectNoContent, parseResponse } from './httpClient';

/** The routes of one signed-in user. Each rejects with an `ApiError`. */
export interface AccountApi {
  pullChanges(cursor: string | null): Promise<PullResponse>;
  pushChanges(changes: readonly ChangeEnvelope[], cursor: string | null): Promise<PushResponse>;
  changePassword(request: PasswordChangeRequest): Promise<void>;
  createRecoveryCode(password: string): Promise<{ recoveryCode: string }>;
  logOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAccountApi(config: HttpConfig, session: ApiSession): AccountApi {
  const http = createAuthenticatedClient(config, session);
  return {
    pullChanges: (since) =>
      parseResponse(pullResponseSchema, http.get('/sync', { params: { since } })),
    pushChanges: (changes, cursor) =>
      parseResponse(
        pushResponseSchema.refine(({ results }) => results.length === changes.length),
        http.post('/sync', { changes, cursor }),
      ),
    changePassword: (request) => expectNoContent(http.post('/auth/password', request)),
    createRecoveryCode: (password) =>
      parseResponse(recoveryCodeResponseSchema, http.post('/auth/recovery-code', { password })),
    logOut: () =>
      expectNoContent(
        http.post('/auth/logout', { refreshToken: session.getTokens().refreshToken }),
      ),
    deleteAccount: () => expectNoContent(http.delete('/account')),
  };
}
