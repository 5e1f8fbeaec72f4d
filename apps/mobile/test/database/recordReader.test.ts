import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { createRecordReader } from '../../src/services/database/recordReader';
import {
  createDayEdit,
  createGoalEdit,
  createPayStubEdit,
  createTombstone,
} from '../../src/services/records/rowEdits';
import { createDay } from '../support/fixtures';
import { createSignedInClient } from '../support/testClient';

const LOGGED_DATES = ['2099-12-31', '2026-11-22', '2026-11-16', '2026-01-01', '2000-01-01'];
const DELETED_DATES = ['2026-11-18', '2024-06-01'];
const PERIODS = [
  { periodStart: '2026-11-09', periodEnd: '2026-11-15' },
  { periodStart: '2026-11-16', periodEnd: '2026-11-22' },
];
const listDates = (days) => days.map(({ date }) => date);
let records;

beforeAll(async () => {
  const client = await createSignedInClient();
  const createEdit = (date) => createDayEdit(createDay({ date }));
  await client
    .getAccount()
    .commitEdits(() => [
      ...LOGGED_DATES.map(createEdit),
      ...DELETED_DATES.map(createEdit).map(createTombstone),
      ...PERIODS.flatMap((period) => [
        createGoalEdit({ ...period, id: randomUUID(), type: 'otHours', target: '10' }),
        createPayStubEdit({ ...period, id: randomUUID(), grossEarnings: '2000' }),
      ]),
    ]);
  records = createRecordReader(client.connection, client.getAccount().userId);
}, 60_000);

test('listDays includes both ends and omits tombstones', async () => {
  const days = await records.listDays({ start: '2026-11-16', end: '2026-11-22' });
  expect(listDates(days)).toEqual(['2026-11-16', '2026-11-22']);
});

test('listDaysBefore excludes its date and lists the newest first', async () => {
  const days = await records.listDaysBefore('2026-11-22', 2);
  expect(listDates(days)).toEqual(['2026-11-16', '2026-01-01']);
});

test('listLoggedYears omits a year that holds only tombstones', async () => {
  expect(await records.listLoggedYears()).toEqual([2099, 2026, 2000]);
});

test('findLatestGoal ignores later goals', async () => {
  expect(await records.findLatestGoal('2026-11-08')).toBeNull();
  expect(await records.findLatestGoal('2026-11-15')).toMatchObject(PERIODS[0]);
  expect(await records.findLatestGoal('2026-11-16')).toMatchObject(PERIODS[1]);
});

test('listPayStubs selects by periodStart', async () => {
  const payStubs = await records.listPayStubs({ start: '2026-11-10', end: '2026-11-16' });
  expect(payStubs).toMatchObject([PERIODS[1]]);
});
