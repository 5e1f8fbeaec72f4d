import { expect, test, vi } from 'vitest';
import { createDayChange, CREDENTIALS, OTHER_CREDENTIALS } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { createSignedInClient } from '../support/testClient';

test('pushes waiting changes, then revokes the session', async () => {
  const client = await createSignedInClient();
  client.api.interceptNextRequest('POST /sync', () => 'timeout');
  await client.saveDay();
  await flushPromises();
  await client.getSession().signOut();
  expect(client.api.findUser().rows.listChanges()).toHaveLength(1);
  expect(client.api.requests.at(-1).route).toBe('POST /auth/logout');
  await client.restartApp();
  expect(client.getSession()).toMatchObject({ account: null, signOutNotice: null });
});

test('keeps unsynced changes for their user and hides them from the next', async () => {
  const client = await createSignedInClient();
  client.setConnected(false);
  await client.completeOnboarding();
  await client.saveDay();
  await client.getSession().signOut();

  client.setConnected(true);
  await client.getSession().signUp(OTHER_CREDENTIALS);
  await client.syncNow();
  expect([await client.findDay(), client.getRecordState().profile]).toEqual([null, null]);
  expect(client.api.listRequests('POST /sync')).toEqual([]);
  await client.getSession().signOut();

  await client.getSession().signIn(CREDENTIALS);
  await client.syncNow();
  expect(client.api.findUser().rows.listChanges()).toHaveLength(2);
});

test.each([
  ['a pull', 'GET /sync', () => {}],
  ['a refresh', 'POST /auth/refresh', (api) => api.expireAccessTokens()],
  ['a refused refresh', 'POST /auth/refresh', (api) => api.revokeAllSessions()],
])('the late response to %s does not reach the next account', async (_name, route, prepareApi) => {
  const client = await createSignedInClient();
  client.api.findUser().rows.storeChange(createDayChange());
  prepareApi(client.api);
  const deferredResponse = client.api.deferNextResponse(route);
  client.enterForeground();
  const deliverResponse = await deferredResponse;
  await client.getSession().signOut();
  await client.getSession().signUp(OTHER_CREDENTIALS);
  deliverResponse();
  await flushPromises();
  await client.restartApp();
  expect(client.getAccount().email).toBe(OTHER_CREDENTIALS.email);
  expect(await client.listRows()).toEqual([]);
});

test('a refresh that completes while the tokens are being cleared stores none', async () => {
  const client = await createSignedInClient();
  const { tokenStorage } = client.services;
  const { clearTokens } = tokenStorage;
  client.api.expireAccessTokens();
  const deferredRefresh = client.api.deferNextResponse('POST /auth/refresh');
  client.enterForeground();
  const deliverResponse = await deferredRefresh;
  vi.spyOn(tokenStorage, 'clearTokens').mockImplementationOnce(async () => {
    deliverResponse();
    await flushPromises();
    await clearTokens();
  });
  client.api.isOffline = true;
  await client.getSession().signOut();
  await flushPromises();
  expect(await tokenStorage.readTokens()).toBeNull();
});

test('a sync that meets the revoked session raises no expiry notice', async () => {
  const client = await createSignedInClient();
  const notices = new Set();
  client.getStores().sessionStore.subscribe(({ signOutNotice }) => notices.add(signOutNotice));
  const deferredLogout = client.api.deferNextResponse('POST /auth/logout');
  const signOut = client.getSession().signOut();
  const deliverResponse = await deferredLogout;
  client.enterForeground();
  await flushPromises();
  expect(client.getSession().account).toBeNull();
  await client.getSession().signUp(OTHER_CREDENTIALS);
  deliverResponse();
  await signOut;
  expect([...notices]).toEqual([null]);
  expect(client.getAccount().email).toBe(OTHER_CREDENTIALS.email);
});
