import { expect, test } from 'vitest';
import { createErrorResponse } from '../fakeApi/http';
import { CREDENTIALS } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { createSignedInClient } from '../support/testClient';

const REFRESH_ROUTE = 'POST /auth/refresh';

test('concurrent 401 responses share one refresh', async () => {
  const client = await createSignedInClient();
  client.api.expireAccessTokens();
  await Promise.all([1, 2, 3].map(() => client.getAccount().api.pullChanges(null)));
  expect(client.api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('a 401 that arrives after the refresh reuses the new token', async () => {
  const client = await createSignedInClient();
  client.api.expireAccessTokens();
  const deferredPush = client.api.deferNextResponse('POST /sync');
  const push = client.getAccount().api.pushChanges([]);
  const deliverResponse = await deferredPush;
  await client.syncNow();
  deliverResponse();
  expect(await push).toMatchObject({ results: [] });
  expect(client.api.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('retries a request only once', async () => {
  const client = await createSignedInClient();
  client.api.requests.length = 0;
  client.api.interceptRoute('GET /sync', () => createErrorResponse(401, 'invalid_token'));
  await client.syncNow();
  expect(client.api.requests.map(({ route }) => route)).toEqual([
    'GET /sync',
    REFRESH_ROUTE,
    'GET /sync',
  ]);
  expect(client.getSyncState().status).toBe('error');
});

test('rotated tokens survive restarts', async () => {
  const client = await createSignedInClient();
  for (let rotationCount = 0; rotationCount < 3; rotationCount += 1) {
    client.api.expireAccessTokens();
    await client.restartApp();
    await client.syncNow();
  }
  const sentTokens = client.api.listRequests(REFRESH_ROUTE).map(({ body }) => body.refreshToken);
  expect(new Set(sentTokens).size).toBe(3);
  expect(client.getSyncState().status).toBe('idle');
});

test.each([
  ['a timeout', () => 'timeout'],
  ['a lost response', (runRoute) => runRoute() && 'offline'],
  ['a 429', () => createErrorResponse(429, 'too_many_requests')],
  ['a 500', () => createErrorResponse(500, 'internal_error')],
  ["a proxy's 401", () => ({ status: 401, body: '<html>Log in to the Wi-Fi</html>' })],
  ["a captive portal's 200", () => ({ status: 200, body: '<html>Welcome</html>' })],
])('%s on refresh keeps the session', async (_name, interceptor) => {
  const client = await createSignedInClient();
  client.api.expireAccessTokens();
  client.api.interceptNextRequest(REFRESH_ROUTE, interceptor);
  await client.syncNow();
  expect(client.getSyncState().failure).toMatchObject({ isRetryable: true });
  await client.syncNow();
  expect(client.getSyncState().status).toBe('idle');
});

test('a refused refresh signs out and keeps the unsynced rows for the next sign-in', async () => {
  const client = await createSignedInClient();
  client.api.revokeAllSessions();
  await client.saveDay();
  await flushPromises();
  expect(client.getSession()).toMatchObject({
    account: null,
    signOutNotice: { reason: 'expired', email: CREDENTIALS.email },
  });
  expect(await client.services.tokenStorage.readTokens()).toBeNull();
  await client.getSession().signIn(CREDENTIALS);
  await client.syncNow();
  expect(client.api.findUser().rows.listChanges()).toHaveLength(1);
});

test('a wrong password causes no refresh', async () => {
  const client = await createSignedInClient();
  await expect(client.getAccount().api.createRecoveryCode('wrong')).rejects.toMatchObject({
    failure: { kind: 'refused', code: 'invalid_credentials', isRetryable: false },
  });
  expect(client.api.listRequests(REFRESH_ROUTE)).toEqual([]);
});
