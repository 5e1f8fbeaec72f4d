import { addDays } from '@kilowage/core';
import { expect, test } from 'vitest';
import { createDayEdit } from '../../src/services/records/rowEdits';
import { createErrorResponse } from '../fakeApi/http';
import { createDay, TODAY } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { createSignedInClient } from '../support/testClient';

async function saveDays(client, dayCount) {
  const createEdit = (_, index) => createDayEdit(createDay({ date: addDays(TODAY, index) }));
  await client.getAccount().commitEdits(() => Array.from({ length: dayCount }, createEdit));
  await flushPromises();
}

function rejectToday(api) {
  return api.interceptRoute('POST /sync', (runRoute, { body }) => {
    for (const change of body.changes) if (change.key === TODAY) change.data.regHours = 25;
    return runRoute();
  });
}

test('pulls first, then pushes in batches of 500', async () => {
  const client = await createSignedInClient();
  client.api.requests.length = 0;
  await saveDays(client, 1001);
  expect(client.api.requests.map(({ route, body }) => body?.changes.length ?? route)).toEqual([
    'GET /sync',
    500,
    500,
    1,
  ]);
  expect(client.getSyncState()).toMatchObject({ status: 'idle', pendingCount: 0 });
});

test('keeps a row queued when it is edited during its push', async () => {
  const client = await createSignedInClient();
  const deferredPush = client.api.deferNextResponse('POST /sync');
  await client.saveDay();
  const deliverResponse = await deferredPush;
  client.setConnected(false);
  await client.saveDay({ regHours: 10 });
  deliverResponse();
  await flushPromises();
  expect(client.getSyncState().pendingCount).toBe(1);

  client.setConnected(true);
  await flushPromises();
  expect(client.api.findUser().rows.listChanges()).toMatchObject([{ data: { regHours: 10 } }]);
  expect(client.getSyncState()).toMatchObject({ pendingCount: 0, conflicts: [] });
});

test('flags a rejected change, uploads the others, and retries it only on request', async () => {
  const client = await createSignedInClient();
  const removeInterceptor = rejectToday(client.api);
  await saveDays(client, 3);
  removeInterceptor();
  await client.restartApp();
  await flushPromises();
  expect(client.api.findUser().rows.listChanges()).toHaveLength(2);
  expect(await client.findDay()).toMatchObject({ regHours: 8 });
  expect(client.getSyncState()).toMatchObject({
    status: 'idle',
    pendingCount: 1,
    rejectedChanges: [{ key: TODAY, reason: expect.stringContaining('regHours') }],
  });

  await client.syncNow();
  expect(client.getSyncState()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });
});

test('editing a rejected change uploads it again', async () => {
  const client = await createSignedInClient();
  const removeInterceptor = rejectToday(client.api);
  await saveDays(client, 1);
  removeInterceptor();
  await client.saveDay({ regHours: 6 });
  await flushPromises();
  expect(client.getSyncState()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });
});

test.each([
  ['payload_too_large', createErrorResponse(413, 'payload_too_large')],
  ['batch_too_large', createErrorResponse(413, 'batch_too_large')],
  ["a proxy's 413", { status: 413, body: '<html>Request Entity Too Large</html>' }],
  ['a timeout', 'timeout'],
])('splits a batch after %s', async (_name, outcome) => {
  const client = await createSignedInClient();
  client.api.interceptRoute('POST /sync', (runRoute, { body }) =>
    body.changes.length > 40 ? outcome : runRoute(),
  );
  await saveDays(client, 100);
  expect(client.api.findUser().rows.listChanges()).toHaveLength(100);
});

test('flags a single change that exceeds the body limit', async () => {
  const client = await createSignedInClient();
  client.api.interceptRoute('POST /sync', (runRoute, { body }) =>
    body.changes[0].key === TODAY ? createErrorResponse(413, 'payload_too_large') : runRoute(),
  );
  await saveDays(client, 4);
  expect(client.getSyncState()).toMatchObject({
    pendingCount: 1,
    rejectedChanges: [{ key: TODAY }],
  });
});

test.each([
  ['a captive portal page', '<html>Welcome</html>'],
  ['a response without results', { results: [], serverTime: '2026-11-19T00:00:00.000Z' }],
])('does not take %s as an acknowledgement', async (_name, body) => {
  const client = await createSignedInClient();
  client.api.interceptRoute('POST /sync', () => ({ status: 200, body }));
  await saveDays(client, 1);
  expect(client.getSyncState()).toMatchObject({ status: 'error', pendingCount: 1 });
});
