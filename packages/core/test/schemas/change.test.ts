import { expect, test } from 'vitest';
import { changeEnvelopeSchema, changeSchema, entityRowSchema } from '../../src';
import {
  createChange,
  createDayData,
  createId,
  createPayStub,
  createProfile,
  createRates,
} from '../support/factories';
import { listIssues } from '../support/listIssues';

const STUB_ROW = {
  entity: 'payStub',
  key: '2026-11-02/2026-11-08',
  data: createPayStub({ grossEarnings: '2000', regHours: 39.75 }),
};

function createGoalRow(fields = {}) {
  return { entity: 'goal', data: { id: createId(), type: 'otHours', target: '10', ...fields } };
}

test.each([
  ['the first supported date', { key: '2000-01-01' }],
  ['the last supported date', { key: '2099-12-31' }],
  ['a tombstone', { deleted: true, data: null }],
  ['a goal without periodEnd', createGoalRow()],
  ['a stub for the earliest period', { ...STUB_ROW, key: '1999-12-19/2000-01-01' }],
  ['a stub for the latest period', { ...STUB_ROW, key: '2099-12-31/2100-01-13' }],
])('accepts %s', (_name, fields) => {
  expect(changeSchema.parse(createChange(fields))).toEqual(createChange(fields));
});

test.each([
  ['key date_out_of_range', { key: '1999-12-31' }],
  ['key date_out_of_range', { key: '2100-01-01' }],
  ['key date_out_of_range', { ...createGoalRow(), key: '0000-01-01' }],
  ['key invalid_date', { key: '2026-02-30' }],
  ['key invalid_date', { key: '2026-3-9' }],
  ['key invalid_date', { ...STUB_ROW, key: '2026-11-02' }],
  ['key invalid_date', { ...STUB_ROW, key: '2026-11-08/2026-11-02' }],
  ['key invalid_date', { ...STUB_ROW, key: '2026-11-01/2026-12-02' }],
  ['key invalid_date', { ...STUB_ROW, key: '2026-11-02/2026-11-08/' }],
  ['updatedAt invalid_timestamp', { updatedAt: '2026-11-19T23:42:07Z' }],
  ['updatedAt invalid_timestamp', { updatedAt: '2026-11-19T23:42:07.120+01:00' }],
  ['updatedAt invalid_timestamp', { updatedAt: '0000-01-01T00:00:00.000Z' }],
  ['data.target must_be_positive', createGoalRow({ target: '0.0' })],
  ['data.target half_hour_step:goalHours', createGoalRow({ target: '1.25' })],
  ['data.target not_a_number', createGoalRow({ target: 'abc' })],
])('reports %s (row %#)', (expected, fields) => {
  expect(listIssues(changeSchema, createChange(fields))).toEqual([expected]);
});

test.each([
  ['a tombstone with data', { deleted: true }],
  ['a live row without data', { data: null }],
  ['hours as a string', { data: createDayData({ regHours: '8' }) }],
  ['a rate as a number', { data: createDayData({ rateSnapshot: createRates(50) }) }],
  ['a profile under another key', { entity: 'payProfile', data: createProfile() }],
])('rejects %s', (_name, fields) => {
  expect(changeSchema.safeParse(createChange(fields)).success).toBe(false);
});

test('changeId is lowercased, so that its order is the same on every client', () => {
  expect(changeSchema.parse(createChange({ changeId: createId('AB') })).changeId).toBe(
    createId('ab'),
  );
});

test('unknown fields outside data are dropped', () => {
  expect(changeSchema.parse(createChange({ userId: createId() }))).toEqual(createChange());
});

test('a __proto__ key does not replace the prototype of data', () => {
  const data = createDayData(JSON.parse('{"__proto__":{"inherited":true}}'));
  expect(Object.getPrototypeOf(changeSchema.parse(createChange({ data })).data)).toBe(
    Object.prototype,
  );
});

test('an unknown entity passes the envelope schema only', () => {
  const change = createChange({ entity: 'unknownEntity' });
  expect(changeEnvelopeSchema.parse(change)).toEqual(change);
  expect(changeSchema.safeParse(change).success).toBe(false);
});

test('an entity row needs data but no version', () => {
  expect(entityRowSchema.parse(STUB_ROW)).toEqual(STUB_ROW);
  expect(entityRowSchema.safeParse({ ...STUB_ROW, data: null }).success).toBe(false);
});
