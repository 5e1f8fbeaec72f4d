import { addDays } from '@kilowage/core';
import { expect, test, vi } from 'vitest';
import { createDay, createExtra, createProfile, TODAY } from '../../../test/support/fixtures';
import { createClientPair, createSignedInClient } from '../../../test/support/testClient';
import { planDayDeletion } from '../records/dayEdits';
import { createDayEdit, createProfileEdit } from '../records/rowEdits';
import { createBackupFile } from './backupFormat';
import { readBackup } from './readBackup';
import { countRestoredRows, planRestore, previewRestore } from './restorePlan';

const createDayRow = (overrides?) => createDayEdit(createDay(overrides));
const loadPreview = (client, rows) =>
  client.getAccount().readRecords((records) => previewRestore(records, rows));

async function restoreRows(client, rows, winner?) {
  const preview = await loadPreview(client, rows);
  await client.getAccount().commitEdits(planRestore(preview, winner ?? preview.defaultWinner));
  return preview;
}

async function backUpRows(client) {
  const rows = await client.getAccount().readRecords((records) => records.listAllRows());
  const { content } = createBackupFile(rows, client.services.clock.getTime());
  return (
    await readBackup({ sizeBytes: content.length, readBytes: async () => Buffer.from(content) })
  ).rows;
}

test.each([
  { winner: 'phone', expectedHours: 8, expectedCount: 1 },
  { winner: 'backup', expectedHours: 4, expectedCount: 2 },
])(
  'adds new rows and keeps the $winner version of a different one',
  async ({ winner, expectedHours, expectedCount }) => {
    const client = await createSignedInClient();
    for (const date of ['2026-11-16', '2026-11-17', TODAY]) await client.saveDay({ date });
    const rows = [{ date: '2026-11-17' }, { date: '2026-11-18' }, { regHours: 4 }].map(
      createDayRow,
    );
    const preview = await restoreRows(client, rows, winner);

    expect(preview).toMatchObject({
      newRows: [rows[1]],
      identicalCount: 1,
      differences: [{ backup: rows[2] }],
      defaultWinner: 'phone',
    });
    expect(countRestoredRows(preview, winner)).toBe(expectedCount);
    expect((await backUpRows(client)).map(({ data }) => data.regHours)).toEqual([
      8,
      8,
      8,
      expectedHours,
    ]);
  },
);

test('replaces the profile of a new account by default, and changes nothing the second time', async () => {
  const client = await createSignedInClient();
  await client.completeOnboarding();
  const rows = [createProfileEdit(createProfile({ fedTaxPct: '14' })), createDayRow()];
  await restoreRows(client, rows);
  expect(await backUpRows(client)).toEqual(rows);

  const versions = await client.listRows();
  expect((await restoreRows(client, rows, 'backup')).identicalCount).toBe(2);
  expect(await client.listRows()).toEqual(versions);
});

test('restores a deleted day with its unknown fields, on every device', async () => {
  const { first, second } = await createClientPair();
  const day = await first.saveDay({ crew: 'B', extras: [createExtra({ receipt: { number: 7 } })] });
  const rows = await backUpRows(first);
  await first.getAccount().commitEdits(planDayDeletion(day));
  await first.syncNow();
  await restoreRows(first, rows);
  await first.syncNow();
  await second.syncNow();
  expect(await second.findDay()).toEqual(day);
});

test('an unknown field that only the phone has is no difference', async () => {
  const client = await createSignedInClient();
  await client.saveDay({ crew: 'B' });
  expect((await loadPreview(client, [createDayRow()])).identicalCount).toBe(1);
});

test('loses no version that arrived after the preview', async () => {
  const client = await createSignedInClient();
  await client.saveDay();
  const preview = await loadPreview(
    client,
    [{ date: '2026-11-18' }, { regHours: 4 }].map(createDayRow),
  );
  await client.saveDay({ date: '2026-11-18', regHours: 5 });
  await client.saveDay({ regHours: 6 });
  await client.getAccount().commitEdits(planRestore(preview, 'backup'));

  expect((await backUpRows(client)).map(({ data }) => data.regHours)).toEqual([5, 4]);
  expect(client.getSyncState().conflicts).toMatchObject([{ key: TODAY, data: { regHours: 6 } }]);
});

test('a failed write restores nothing', async () => {
  const client = await createSignedInClient();
  client.failStatements(/INTO change_queue/);
  await expect(restoreRows(client, [createDayRow()])).rejects.toThrow('disk I/O error');
  expect(await client.listRows()).toEqual([]);
});

test('restores 3,650 days with as many write statements as one day', async () => {
  async function countWrites(dayCount) {
    const client = await createSignedInClient();
    client.api.isOffline = true;
    const rows = Array.from({ length: dayCount }, (_, index) =>
      createDayRow({ date: addDays('2016-01-01', index) }),
    );
    const runSpy = vi.spyOn(client.connection, 'runAsync');
    await restoreRows(client, rows);
    expect(await backUpRows(client)).toEqual(rows);
    return runSpy.mock.calls.length;
  }
  expect(await countWrites(3_650)).toBe(await countWrites(1));
});
