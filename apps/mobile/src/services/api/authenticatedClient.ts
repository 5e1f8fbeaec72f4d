import { tokenPairSchema, type TokenPair } from '@kilowage/core';
import { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import type { HttpConfig } from '../platform/types';
import { hasErrorCode, normalizeHttpError } from './apiError';
import { createHttpClient, parseResponse } from './httpClient';

export type SessionEndReason = 'expired' | 'accountDeleted';

export interface ApiSession {
  /** Aborted when the sign-in session ends, so that no late response is delivered. */
  signal: AbortSignal;
  getTokens(): TokenPair;
  saveTokens(tokens: TokenPair): Promise<void>;
  onSessionEnd(reason: SessionEndReason): void;
}

/** Sends the bearer token, and answers an `invalid_token` with one refresh and one retry. */
export function createAuthenticatedClient(config: HttpConfig, session: ApiSession): AxiosInstance {
  const http = createHttpClient(config, session.signal);
  const httpWithoutRefresh = createHttpClient(config, session.signal);
  let pendingRefresh: Promise<void> | null = null;

  const getAuthorization = (): string => `Bearer ${session.getTokens().accessToken}`;

  async function refreshTokens(): Promise<void> {
    try {
      const { refreshToken } = session.getTokens();
      const request = httpWithoutRefresh.post('/auth/refresh', { refreshToken });
      await session.saveTokens(await parseResponse(tokenPairSchema, request));
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) session.onSessionEnd('expired');
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function retryAfterRefresh(error: unknown): Promise<AxiosResponse> {
    const request = isAxiosError(error) ? error.config : undefined;
    if (!request || !hasErrorCode(normalizeHttpError(error), 'invalid_token')) throw error;
    // A request sent before the last refresh finished needs only the new token.
    if (request.headers.Authorization === getAuthorization())
      await (pendingRefresh ??= refreshTokens());
    return httpWithoutRefresh.request(request);
  }

  for (const { interceptors } of [http, httpWithoutRefresh]) {
    interceptors.request.use((request) => {
      request.headers.setAuthorization(getAuthorization());
      return request;
    });
    interceptors.response.use(undefined, (error: unknown) => {
      if (hasErrorCode(normalizeHttpError(error), 'account_deleted'))
        session.onSessionEnd('accountDeleted');
      throw error;
    });
  }
  http.interceptors.response.use(undefined, retryAfterRefresh);
  return http;
}
