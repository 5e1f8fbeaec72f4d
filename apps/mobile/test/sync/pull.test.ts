import { addDays } from '@kilowage/core';
import { expect, test } from 'vitest';
import { createProfileEdit } from '../../src/services/records/rowEdits';
import { createFakeApi } from '../fakeApi/createFakeApi';
import {
  createChange,
  createDayChange,
  createProfile,
  CREDENTIALS,
  TODAY,
} from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { createSignedInClient, createTestClient } from '../support/testClient';

/** A signed-in, disconnected client whose server holds three pages, the profile in the last. */
async function prepareFirstSync() {
  const api = createFakeApi({ pageSize: 2 });
  const { rows } = api.createUser();
  for (const index of [0, 1, 2, 3])
    rows.storeChange(createDayChange({ date: addDays(TODAY, index) }));
  rows.storeChange(createChange(createProfileEdit(createProfile())));
  const client = createTestClient({ api });
  client.reportConnectivity(false);
  await client.getSession().signIn(CREDENTIALS);
  return client;
}

test('reports the progress of each page', async () => {
  const client = await prepareFirstSync();
  const counts = new Set();
  client.getAccount().syncStore.subscribe(({ transferredCount }) => counts.add(transferredCount));
  client.reportConnectivity(true);
  await flushPromises();
  expect([...counts]).toEqual([0, 2, 4, 5]);
  expect(Date.parse(client.getSyncState().lastPulledAt)).toBe(client.api.clock.getTime());
});

test('never publishes a completed pull before its profile', async () => {
  const client = await prepareFirstSync();
  const profiles = new Set();
  client.getAccount().syncStore.subscribe(({ lastPulledAt }) => {
    if (lastPulledAt) profiles.add(client.getRecordState().profile);
  });
  client.reportConnectivity(true);
  await flushPromises();
  expect([...profiles]).toEqual([createProfile()]);
});

test('resumes an interrupted pull after the last stored page', async () => {
  const client = await prepareFirstSync();
  const { api } = client;
  const removeInterceptor = api.interceptRoute('GET /sync', (runRoute, { query }) =>
    query.since ? 'offline' : runRoute(),
  );
  client.reportConnectivity(true);
  await flushPromises();
  expect(await client.listRows()).toHaveLength(2);
  expect(client.getSyncState().lastPulledAt).toBeNull();

  removeInterceptor();
  api.requests.length = 0;
  await client.restartApp();
  await flushPromises();
  expect(api.listRequests('GET /sync')).toHaveLength(2);
  expect(await client.listRows()).toHaveLength(5);
});

test('does not advance the cursor past a page that failed to store', async () => {
  const client = await prepareFirstSync();
  const stopFailing = client.failStatements(/INTO entity_rows/);
  client.reportConnectivity(true);
  await flushPromises();
  expect(client.getSyncState()).toMatchObject({ status: 'error', lastPulledAt: null });
  stopFailing();
  await client.syncNow();
  expect(await client.listRows()).toHaveLength(5);
});

test('a push does not skip a row that was stored since the pull', async () => {
  const client = await createSignedInClient();
  client.api.interceptNextRequest('POST /sync', (runRoute) => {
    client.api.findUser().rows.storeChange(createDayChange({ date: '2026-01-05' }));
    return runRoute();
  });
  await client.saveDay();
  await client.syncNow();
  expect(await client.listRows()).toHaveLength(2);
});
