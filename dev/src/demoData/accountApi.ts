import {
  apiErrorSchema,
  authResponseSchema,
  MAX_CHANGES_PER_PUSH,
  pushResponseSchema,
  type AuthResponse,
  type Change,
  type Credentials,
} from '@kilowage/core';

export class ApiRequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

async function postJson(url: string, body: object, accessToken?: string): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (response.ok) return response.status === 204 ? undefined : response.json();
  const { code, message } = apiErrorSchema.parse(await response.json());
  throw new ApiRequestError(code, `POST ${url} failed with ${code}: ${message}`);
}

/** Pushes `changes` in full batches, and throws if the server rejects one. */
export async function pushChanges(
  baseUrl: string,
  accessToken: string,
  changes: readonly Change[],
): Promise<void> {
  for (let offset = 0; offset < changes.length; offset += MAX_CHANGES_PER_PUSH) {
    const batch = changes.slice(offset, offset + MAX_CHANGES_PER_PUSH);
    const response = await postJson(`${baseUrl}/sync`, { changes: batch }, accessToken);
    for (const [index, result] of pushResponseSchema.parse(response).results.entries()) {
      if (result.status === 'rejected') {
        throw new Error(
          `Change with key ${batch[index]?.key} was rejected: ${result.error.message}`,
        );
      }
    }
  }
}

/** Signs up through the HTTP API and pushes `changes` to the new account. */
export async function createAccount(
  baseUrl: string,
  credentials: Credentials,
  changes: readonly Change[] = [],
): Promise<AuthResponse> {
  const account = authResponseSchema.parse(await postJson(`${baseUrl}/auth/signup`, credentials));
  await pushChanges(baseUrl, account.accessToken, changes);
  return account;
}

export async function startSession(
  baseUrl: string,
  credentials: Credentials,
): Promise<AuthResponse> {
  return authResponseSchema.parse(await postJson(`${baseUrl}/auth/login`, credentials));
}

export async function revokeSession(baseUrl: string, refreshToken: string): Promise<void> {
  await postJson(`${baseUrl}/auth/logout`, { refreshToken });
}
