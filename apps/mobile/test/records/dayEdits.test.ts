import { SUPPORTED_DATE_RANGE } from '@kilowage/core';
import { beforeEach, expect, test } from 'vitest';
import { planDayDeletion, planDaySave } from '../../src/services/records/dayEdits';
import { createDayEdit } from '../../src/services/records/rowEdits';
import { createDay, createExtra, TODAY } from '../support/fixtures';
import { createSignedInClient } from '../support/testClient';

const TOMORROW = '2026-11-20';
let client, day, commitEdits;

beforeEach(async () => {
  client = await createSignedInClient();
  ({ commitEdits } = client.getAccount());
  day = await client.saveDay({ extras: [createExtra()] });
  await client.syncNow();
  client.setConnected(false);
});

test('a save and its queue entry survive a restart', async () => {
  const editedDay = await client.saveDay({ ot1Hours: 1.5 });
  await client.restartApp();
  expect(await client.findDay()).toEqual(editedDay);
  expect(client.getSyncState().pendingCount).toBe(1);
});

test.each([{}, { hasRateOverride: undefined }])(
  'an unchanged save writes nothing (%o)',
  async (fields) => {
    const expectedRows = await client.listRows();
    const unchangedDay = { ...day, rateSnapshot: { ...day.rateSnapshot, ...fields } };
    await commitEdits(planDaySave({ day: unchangedDay, openedDay: day }));
    await commitEdits(() => [createDayEdit(unchangedDay)]);
    expect(await client.listRows()).toEqual(expectedRows);
  },
);

test('an unchanged save keeps a version that arrived while the editor was open', async () => {
  const newerDay = await client.saveDay({ regHours: 12 });
  await commitEdits(planDaySave({ day, openedDay: day }));
  expect(await client.findDay()).toEqual(newerDay);
});

test('a double save writes one version', async () => {
  const plan = planDaySave({ day: { ...day, regHours: 4 }, openedDay: day });
  await Promise.all([commitEdits(plan), commitEdits(plan)]);
  const [{ updatedAt }] = await client.listRows();
  expect(Date.parse(updatedAt)).toBe(client.api.clock.getTime() + 1);
});

test('the last edit of a key in a plan wins', async () => {
  await commitEdits(() => [createDayEdit({ ...day, regHours: 4 }), createDayEdit(day)]);
  expect(await client.findDay()).toEqual(day);
});

test('an invalid edit fails its whole plan', async () => {
  const edits = [createDay({ date: TOMORROW }), createDay({ regHours: 25 })].map(createDayEdit);
  await expect(commitEdits(() => edits)).rejects.toThrow('regHours');
  expect(await client.findDay(TOMORROW)).toBeNull();
});

test('a move writes a tombstone and a new row', async () => {
  await commitEdits(planDaySave({ day: { ...day, date: TOMORROW }, openedDay: day }));
  await client.restartApp();
  expect(await client.listRows()).toMatchObject([
    { key: TODAY, deleted: true, data: null },
    { key: TOMORROW, data: { id: day.id, extras: day.extras } },
  ]);
  expect(client.getSyncState()).toMatchObject({ pendingCount: 2, conflicts: [] });
});

test('a move onto a logged date keeps the replaced day restorable', async () => {
  await client.saveDay({ date: TOMORROW, regHours: 12 });
  await commitEdits(planDaySave({ day: { ...day, date: TOMORROW }, openedDay: day }));
  await client.restartApp();
  expect(client.getSyncState().conflicts).toMatchObject([
    { key: TOMORROW, data: { regHours: 12 } },
  ]);
});

test('a repeat copies with new UUIDs and never overwrites a logged date', async () => {
  const loggedDay = await client.saveDay({ date: TOMORROW, regHours: 12 });
  const repeatDates = [TODAY, TOMORROW, '2026-11-21', '2026-11-22'];
  await commitEdits(planDaySave({ day, openedDay: day, repeatDates }));
  const days = await client
    .getAccount()
    .readRecords((records) => records.listDays(SUPPORTED_DATE_RANGE));
  const copy = { regHours: 8, extras: [{ amount: '100' }] };
  expect(days).toMatchObject([day, loggedDay, copy, copy]);
  expect(new Set(days.flatMap((row) => [row, ...row.extras]).map(({ id }) => id)).size).toBe(7);
});

test('undo restores a day whose deletion has already synced', async () => {
  client.setConnected(true);
  await commitEdits(planDayDeletion(day));
  await client.syncNow();
  expect(await client.findDay()).toBeNull();
  await commitEdits(planDaySave({ day, openedDay: null }));
  await client.syncNow();
  expect(await client.findDay()).toEqual(day);
  expect(client.api.findUser().rows.listChanges()).toEqual(await client.listRows());
  expect(client.getSyncState().conflicts).toEqual([]);
});

test('deleting a day that is already gone writes nothing', async () => {
  await commitEdits(planDayDeletion(day));
  const expectedRows = await client.listRows();
  await commitEdits(planDayDeletion(day));
  expect(await client.listRows()).toEqual(expectedRows);
});
