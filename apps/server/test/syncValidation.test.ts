import { randomUUID } from 'node:crypto';
import { generateDemoChanges } from '@kilowage/dev/demoData';
import { beforeEach, expect, it } from 'vitest';
import { MAX_CHANGE_BYTES, MAX_PROFILE_CHANGE_BYTES } from '../src/limits';
import { createUser, expectError, listResultStatuses } from './support/api';
import { createDayChange, createDayChanges, createDayData } from './support/changes';
import { startSuiteServer } from './support/servers';

const { baseUrl } = await startSuiteServer();
let session;

beforeEach(async () => {
  session = await createUser(baseUrl);
});

/** Pushes a day whose unknown field holds `json`, which JSON.stringify cannot produce. */
function pushRawField(json: string) {
  const change = createDayChange({ data: createDayData({ extension: 'PLACEHOLDER' }) });
  return session.postText(
    '/sync',
    JSON.stringify({ changes: [change] }).replace('"PLACEHOLDER"', json),
  );
}

function padChange(change, byteCount: number) {
  const data = { ...change.data, padding: '' };
  data.padding = 'x'.repeat(byteCount - JSON.stringify({ ...change, data }).length);
  return { ...change, data };
}

it.each([
  ['data.ot1Hours: half_hour_step', createDayChange({ data: createDayData({ ot1Hours: 1.25 }) })],
  [
    'data.totalHours: day_total_too_high',
    createDayChange({ data: createDayData({ regHours: 24 }) }),
  ],
  ['key: invalid_date', createDayChange({ key: '2026-02-30' })],
  ['updatedAt: invalid_timestamp', createDayChange({ updatedAt: '2026-11-19T23:42:07Z' })],
  ['data: data must be null', createDayChange({ deleted: true })],
  ['entity: ', createDayChange({ entity: 'timesheet' })],
  ['change: ', null],
  ['change: larger than 32768 bytes', padChange(createDayChange(), MAX_CHANGE_BYTES + 1)],
])('rejects one change with "%s" and applies the others', async (message, invalidChange) => {
  const [first, last] = createDayChanges(2);
  expect((await session.pushChanges([first, invalidChange, last])).body.results).toEqual([
    { status: 'applied' },
    {
      status: 'rejected',
      error: { code: 'invalid_change', message: expect.stringContaining(message) },
    },
    { status: 'applied' },
  ]);
  expect((await session.pullAllPages()).changes).toEqual([first, last]);
});

it.each([
  ['a NUL', 'pole\u000012'],
  ['lone surrogates', '\udc00 storm \ud83d'],
  ['quotes, backslashes and an emoji', `"O'Neil" \\u0000 \\ \n \u{1F329}`],
])('returns a note with %s unchanged', async (_description, note) => {
  const change = createDayChange({ data: createDayData({ note }) });
  await session.pushChanges([change]);
  expect((await session.pullAllPages()).changes).toEqual([change]);
});

it('keeps unknown fields at every level of data', async () => {
  const data = createDayData({ crew: { size: 4, tags: ['night'] } });
  Object.assign(data.rateSnapshot, { shiftDifferential: '1.25' });
  Object.assign(data.extras[0], { receiptId: 7 });
  const change = createDayChange({ data });
  await session.pushChanges([change]);
  expect((await session.pullAllPages()).changes).toEqual([change]);
});

it('rejects a deeply nested unknown field', async () => {
  const { body } = await pushRawField('['.repeat(15_000) + ']'.repeat(15_000));
  expect(body.results[0].error.message).toBe('change: nested deeper than 32 levels');
});

it('removes a __proto__ key instead of refusing the batch', async () => {
  await pushRawField('{"__proto__":{"isAdmin":true},"size":4}');
  const { changes } = await session.pullAllPages();
  expect(JSON.stringify(changes[0].data.extension)).toBe('{"size":4}');
});

it('accepts a day in which every field has its longest encoding', async () => {
  const label = '\u0001'.repeat(60);
  const decimal = '000000001000.000000000000';
  const extras = Array.from({ length: 20 }, () => ({
    id: randomUUID(),
    type: 'mealTicket',
    amount: decimal,
    miles: decimal,
    taxable: false,
    label,
  }));
  const data = createDayData({ note: '\u0001'.repeat(500), extras });
  Object.assign(data.rateSnapshot, {
    rateSetId: randomUUID(),
    rateSetName: label,
    hasRateOverride: false,
  });
  expect(listResultStatuses(await session.pushChanges([createDayChange({ data })]))).toEqual([
    'applied',
  ]);
});

it('accepts 500 changes of the maximum size in one request', async () => {
  const [profile] = generateDemoChanges('2026-11-19');
  const days = createDayChanges(499).map((change) => padChange(change, MAX_CHANGE_BYTES));
  const response = await session.pushChanges([
    padChange(profile, MAX_PROFILE_CHANGE_BYTES),
    ...days,
  ]);
  expect(listResultStatuses(response)).toEqual(Array(500).fill('applied'));
});

it('refuses a batch of 501 changes and stores none', async () => {
  expectError(await session.pushChanges(createDayChanges(501)), 413, 'batch_too_large');
  expect((await session.pullAllPages()).changes).toEqual([]);
});
