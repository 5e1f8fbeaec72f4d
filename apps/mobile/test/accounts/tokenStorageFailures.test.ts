import { expect, test, vi } from 'vitest';
import { CREDENTIALS } from '../support/fixtures';
import { createSignedInClient, createTestClient } from '../support/testClient';

const KEYCHAIN_ERROR = new Error('The keychain is unavailable');

function failMethod({ services }, methodName) {
  return vi.spyOn(services.tokenStorage, methodName).mockRejectedValue(KEYCHAIN_ERROR);
}

test('a failed read shows Sign in and keeps the session for the next start', async () => {
  const client = await createSignedInClient();
  const day = await client.saveDay();
  const readTokens = failMethod(client, 'readTokens');
  await client.restartApp();
  expect(client.getSession().signOutNotice).toEqual({ reason: 'storageFailure' });
  readTokens.mockRestore();
  await client.restartApp();
  expect(await client.findDay()).toEqual(day);
});

test.each(['{"userId":', '{}', 'null'])(
  'a sign-in replaces the corrupt value %s',
  async (value) => {
    const client = await createSignedInClient();
    await client.services.tokenStorage.writeTokens(value);
    await client.restartApp();
    expect(client.getSession().signOutNotice).toEqual({ reason: 'storageFailure' });
    await client.getSession().signIn(CREDENTIALS);
    await client.restartApp();
    expect(client.getAccount().email).toBe(CREDENTIALS.email);
  },
);

test('a failed write fails the sign-in', async () => {
  const client = createTestClient();
  client.api.createUser();
  failMethod(client, 'writeTokens');
  await expect(client.getSession().signIn(CREDENTIALS)).rejects.toBe(KEYCHAIN_ERROR);
  expect(client.getSession().account).toBeNull();
});

test('failed writes after a refresh neither stop sync nor invalidate the stored token', async () => {
  const client = await createSignedInClient();
  failMethod(client, 'writeTokens');
  for (const regHours of [1, 2, 3]) {
    client.api.expireAccessTokens();
    await client.saveDay({ regHours });
    await client.syncNow();
    expect(client.getSyncState()).toMatchObject({ status: 'idle', pendingCount: 0 });
  }
  await client.restartApp();
  await client.syncNow();
  expect(client.getSyncState().status).toBe('idle');
});

test('a failed clear fails the sign-out and leaves the session usable', async () => {
  const client = await createSignedInClient();
  failMethod(client, 'clearTokens');
  await expect(client.getSession().signOut()).rejects.toBe(KEYCHAIN_ERROR);
  await client.syncNow();
  expect(client.getSyncState().status).toBe('idle');
});

test('a failed clear after a reinstall still reaches Sign in', async () => {
  const { api, services } = await createSignedInClient();
  const client = createTestClient({ api, tokenStorage: services.tokenStorage });
  failMethod(client, 'clearTokens');
  await client.restartApp();
  expect(client.getSession().account).toBeNull();
});
