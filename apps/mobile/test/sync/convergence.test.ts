import { addDays } from '@kilowage/core';
import { expect, test } from 'vitest';
import { planDayDeletion } from '../../src/services/records/dayEdits';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createDayChange, CREDENTIALS, TODAY } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { createClientPair, createSignedInClient } from '../support/testClient';
import { createTestClock } from '../support/testClock';

const DAY_MS = 86_400_000;

test('two offline clients that log one date converge on the later version', async () => {
  const { api, first, second } = await createClientPair();
  api.isOffline = true;
  await first.saveDay({ regHours: 8 });
  api.clock.advanceTime(1);
  const laterDay = await second.saveDay({ regHours: 10 });
  api.isOffline = false;
  await second.syncNow();
  await first.syncNow();
  expect(await first.findDay()).toEqual(laterDay);
  expect(await first.listRows()).toHaveLength(1);
  expect(await second.listRows()).toEqual(api.findUser().rows.listChanges());
});

test('changeId decides between equal timestamps', async () => {
  const { api, first, second } = await createClientPair();
  api.isOffline = true;
  await first.saveDay({ regHours: 8 });
  await second.saveDay({ regHours: 10 });
  const [[left], [right]] = [await first.listRows(), await second.listRows()];
  expect(left.updatedAt).toBe(right.updatedAt);
  api.isOffline = false;
  for (const client of [first, second, first]) await client.syncNow();
  const expectedRows = [left.changeId > right.changeId ? left : right];
  expect([await first.listRows(), await second.listRows()]).toEqual([expectedRows, expectedRows]);
});

test('uploads the tombstone of a day that the server never had', async () => {
  const client = await createSignedInClient();
  client.setConnected(false);
  await client.getAccount().commitEdits(planDayDeletion(await client.saveDay()));
  client.setConnected(true);
  await client.syncNow();
  expect(client.api.findUser().rows.listChanges()).toMatchObject([{ deleted: true, data: null }]);
  expect(client.getSyncState()).toMatchObject({ status: 'idle', pendingCount: 0 });
});

test.each([365, -365])('uses server time on a clock %i days off, after a restart', async (days) => {
  const api = createFakeApi();
  const clock = createTestClock(api.clock.getTime() + days * DAY_MS);
  const client = await createSignedInClient({ api, clock });
  client.setConnected(false);
  await client.restartApp();
  await client.saveDay();
  expect(Date.parse((await client.listRows())[0].updatedAt)).toBe(api.clock.getTime());
});

test('measures the clock offset again at each pull', async () => {
  const clock = createTestClock();
  const client = await createSignedInClient({ clock });
  clock.setTime(clock.getTime() + 365 * DAY_MS);
  await client.syncNow();
  await client.saveDay();
  expect(Date.parse((await client.listRows())[0].updatedAt)).toBe(client.api.clock.getTime());
});

test('an edit supersedes a version dated in the future', async () => {
  const client = await createSignedInClient();
  const { rows } = client.api.findUser();
  rows.storeChange(createDayChange({}, '2030-01-01T00:00:00.000Z'));
  await client.syncNow();
  await client.saveDay({ regHours: 4 });
  await client.syncNow();
  expect(rows.listChanges()).toMatchObject([
    { updatedAt: '2030-01-01T00:00:00.001Z', data: { regHours: 4 } },
  ]);
});

test('a week-old offline edit reaches a client that has synced since', async () => {
  const { api, first, second } = await createClientPair();
  first.setConnected(false);
  const offlineDay = await first.saveDay();
  api.clock.advanceTime(7 * DAY_MS);
  await second.saveDay({ date: addDays(TODAY, 7) });
  await second.syncNow();
  first.setConnected(true);
  await first.syncNow();
  await second.syncNow();
  expect(await second.findDay()).toEqual(offlineDay);
});

test('a sign-in pulls everything and re-uploads what a backup lacked, unaltered', async () => {
  const client = await createSignedInClient();
  const { api } = client;
  const { rows } = api.findUser();
  await client.saveDay();
  const backup = await client.listRows();
  await client.saveDay({ regHours: 12 });
  await client
    .getAccount()
    .commitEdits(planDayDeletion(await client.saveDay({ date: '2026-01-05' })));
  await client.syncNow();
  const expectedRows = await client.listRows();

  rows.clearRows();
  backup.forEach(rows.storeChange);
  api.revokeAllSessions();
  api.clock.advanceTime(DAY_MS);
  await client.syncNow();
  await flushPromises();
  api.requests.length = 0;
  await client.getSession().signIn(CREDENTIALS);
  await client.syncNow();

  expect(api.listRequests('GET /sync')[0].query).toEqual({});
  expect(rows.listChanges()).toEqual(expectedRows);
  expect(client.getSyncState()).toMatchObject({ pendingCount: 0, conflicts: [] });
});
