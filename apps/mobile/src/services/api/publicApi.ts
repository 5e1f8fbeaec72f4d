import {
  authResponseSchema,
  type AuthResponse,
  type Credentials,
  type PasswordResetRequest,
} from '@kilowage/core';
import type { HttpConfig } from '../platform/types';
import { createHttpClient, expectNoContent, parseResponse } from './httpClient';

/** The routes that need no sign-in. Each rejects with an `ApiError`. */
export interface PublicApi {
  signUp(credentials: Credentials): Promise<AuthResponse>;
  logIn(credentials: Credentials): Promise<AuthResponse>;
  resetPassword(request: PasswordResetRequest): Promise<void>;
}

export function createPublicApi(config: HttpConfig): PublicApi {
  const http = createHttpClient(config);
  return {
    signUp: (credentials) =>
      parseResponse(authResponseSchema, http.post('/auth/signup', credentials)),
    logIn: (credentials) =>
      parseResponse(authResponseSchema, http.post('/auth/login', credentials)),
    resetPassword: (request) => expectNoContent(http.post('/auth/password-reset', request)),
  };
}
