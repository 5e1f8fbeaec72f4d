import { expect, test } from 'vitest';
import { createErrorResponse } from '../fakeApi/http';
import { CREDENTIALS } from '../support/fixtures';
import { createSignedInClient, createTestClient } from '../support/testClient';

test.each([
  [{ kind: 'refused', code: 'invalid_credentials' }, undefined],
  [{ kind: 'offline' }, 'offline'],
  [{ kind: 'timeout' }, 'timeout'],
  [{ kind: 'server' }, createErrorResponse(500, 'internal_error')],
  [
    { kind: 'rateLimited', retryAfterMs: 60_000 },
    { status: 429, headers: { 'retry-after': '60' } },
  ],
])('a failed sign-in reports %j', async (failure, outcome) => {
  const client = createTestClient();
  client.api.interceptRoute('POST /auth/login', (runRoute) => outcome ?? runRoute());
  await expect(client.getSession().signIn(CREDENTIALS)).rejects.toMatchObject({ failure });
  expect(client.getSession().account).toBeNull();
});

test('a new account has the normalized address and no profile, and queues nothing', async () => {
  const client = createTestClient();
  await client.getSession().signUp({ ...CREDENTIALS, email: ' Lineman@Example.com ' });
  await client.syncNow();
  expect(client.getAccount().email).toBe(CREDENTIALS.email);
  expect(client.getRecordState().profile).toBeNull();
  expect(client.getSyncState().lastPulledAt).not.toBeNull();
  expect(client.api.listRequests('POST /sync')).toEqual([]);
});

test('clears the tokens that survived a reinstall', async () => {
  const { api, services } = await createSignedInClient();
  const client = createTestClient({ api, tokenStorage: services.tokenStorage });
  await client.restartApp();
  expect(client.getSession()).toMatchObject({ account: null, signOutNotice: null });
  expect(await services.tokenStorage.readTokens()).toBeNull();
});

test('a recovery code sets a new password', async () => {
  const client = await createSignedInClient();
  const { email, password } = CREDENTIALS;
  const { recoveryCode } = await client.getAccount().api.createRecoveryCode(password);
  await client.getSession().signOut();
  await client.getSession().resetPassword({ email, recoveryCode, newPassword: 'hot stick 7200' });
  expect(client.getSession().signOutNotice).toEqual({ reason: 'passwordReset', email });
  await client.getSession().signIn({ email, password: 'hot stick 7200' });
  expect(client.getSession()).toMatchObject({ account: { email }, signOutNotice: null });
});
