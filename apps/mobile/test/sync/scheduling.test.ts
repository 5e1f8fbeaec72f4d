import { expect, test } from 'vitest';
import { calculateRetryDelayMs } from '../../src/services/sync/backoff';
import { createErrorResponse } from '../fakeApi/http';
import { flushPromises } from '../support/flushPromises';
import { createSignedInClient } from '../support/testClient';

const SERVER_ERROR = createErrorResponse(503, 'service_unavailable');

test.each([
  ['a save', (client) => client.saveDay()],
  ['a reconnection', (client) => [false, true].forEach(client.setConnected)],
  ['a return to the foreground', (client) => client.enterForeground()],
  ['a manual request', (client) => client.syncNow()],
  ['a restart', (client) => client.restartApp()],
])('runs once after %s', async (_name, runTrigger) => {
  const client = await createSignedInClient();
  client.api.requests.length = 0;
  await runTrigger(client);
  await flushPromises();
  expect(client.api.listRequests('GET /sync')).toHaveLength(1);
  expect(client.getSyncState()).toMatchObject({ status: 'idle', failure: null });
});

test('coalesces the triggers during a run into one further run', async () => {
  const client = await createSignedInClient();
  client.api.requests.length = 0;
  const deferredPull = client.api.deferNextResponse('GET /sync');
  client.enterForeground();
  const deliverResponse = await deferredPull;
  for (const regHours of [1, 2, 3]) await client.saveDay({ regHours });
  await flushPromises();
  expect(client.getSyncState().status).toBe('syncing');
  expect(client.api.requests).toHaveLength(1);
  deliverResponse();
  await flushPromises();
  expect(client.api.listRequests('GET /sync')).toHaveLength(2);
});

test.each([
  ['a manual request', (client) => client.syncNow()],
  ['a return to the foreground', (client) => client.enterForeground()],
])('syncs on %s despite a stale report of no connection', async (_name, runTrigger) => {
  const client = await createSignedInClient();
  client.reportConnectivity(false);
  await client.saveDay();
  await flushPromises();
  expect(client.getSyncState()).toMatchObject({ status: 'offline', pendingCount: 1 });
  await runTrigger(client);
  await flushPromises();
  expect(client.getSyncState()).toMatchObject({ status: 'idle', failure: null, pendingCount: 0 });
});

test('starts and saves while disconnected', async () => {
  const client = await createSignedInClient();
  await client.completeOnboarding();
  await client.syncNow();
  client.setConnected(false);
  client.api.requests.length = 0;
  await client.restartApp();
  await client.saveDay();
  expect(client.getSyncState()).toMatchObject({ status: 'offline', pendingCount: 1 });
  await client.syncNow();
  expect(client.getRecordState().profile).toMatchObject({ regRate: '50' });
  expect(client.api.requests).toEqual([]);
});

test.each([
  ['server', 'error', SERVER_ERROR],
  ['rateLimited', 'error', createErrorResponse(429, 'too_many_requests')],
  ['timeout', 'error', 'timeout'],
  ['offline', 'offline', 'offline'],
])('backs off after a %s failure and resets on success', async (kind, status, outcome) => {
  const client = await createSignedInClient();
  const { api } = client;
  for (const ceilingsMs of [[2000, 4000, 8000], [2000]]) {
    const removeInterceptor = api.interceptRoute('GET /sync', () => outcome);
    client.enterForeground();
    for (const ceilingMs of ceilingsMs) {
      await flushPromises();
      expect(client.getSyncState()).toMatchObject({ status, failure: { kind } });
      const [delayMs] = api.clock.listTimerDelays();
      expect(delayMs).toBeGreaterThanOrEqual(ceilingMs / 2);
      expect(delayMs).toBeLessThanOrEqual(ceilingMs);
      api.clock.advanceTime(delayMs);
    }
    removeInterceptor();
    await flushPromises();
    expect(client.getSyncState()).toMatchObject({ status: 'idle', failure: null });
    expect(api.clock.listTimerDelays()).toEqual([]);
  }
});

test('jitters the delay and caps it at five minutes', () => {
  const delaysMs = Array.from({ length: 100 }, () => calculateRetryDelayMs(5000, 0));
  expect(new Set(delaysMs).size).toBeGreaterThan(1);
  expect(Math.min(...delaysMs)).toBeGreaterThanOrEqual(150_000);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(300_000);
});

test('waits at least for Retry-After', async () => {
  const client = await createSignedInClient();
  client.api.interceptRoute('GET /sync', () => ({ status: 429, headers: { 'retry-after': '90' } }));
  await client.syncNow();
  expect(client.api.clock.listTimerDelays()[0]).toBeGreaterThan(90_000);
});

test('tolerates latency below the request timeout only', async () => {
  const client = await createSignedInClient();
  client.api.latencyMs = client.services.http.timeoutMs;
  await client.syncNow();
  expect(client.getSyncState().failure).toMatchObject({ kind: 'timeout' });
  client.api.latencyMs = 5;
  await client.syncNow();
  expect(client.getSyncState().failure).toBeNull();
});

test('keeps the failure set while a failing push is retried', async () => {
  const client = await createSignedInClient();
  client.api.interceptRoute('POST /sync', () => SERVER_ERROR);
  await client.saveDay();
  await flushPromises();
  const failureKinds = new Set();
  client.getAccount().syncStore.subscribe(({ failure }) => failureKinds.add(failure?.kind));
  await client.syncNow();
  expect([...failureKinds]).toEqual(['server']);
});

test('clears an offline failure as soon as the server answers', async () => {
  const client = await createSignedInClient();
  client.setConnected(false);
  await client.saveDay();
  const deferredPush = client.api.deferNextResponse('POST /sync');
  client.setConnected(true);
  await deferredPush;
  expect(client.getSyncState()).toMatchObject({ status: 'syncing', failure: null });
});

test('closing the account cancels its timer and subscriptions', async () => {
  const client = await createSignedInClient();
  client.api.isOffline = true;
  await client.syncNow();
  client.getSession().closeAccount();
  expect(client.api.clock.listTimerDelays()).toEqual([]);
  expect(client.countListeners()).toBe(0);
});

test('overlapping restores leave one engine running', async () => {
  const client = await createSignedInClient();
  const listenerCount = client.countListeners();
  const { restoreSession } = client.getSession();
  await Promise.all([restoreSession(), restoreSession()]);
  expect(client.countListeners()).toBe(listenerCount);
  await client.saveDay();
  await flushPromises();
  expect(client.api.findUser().rows.listChanges()).toHaveLength(1);
});
