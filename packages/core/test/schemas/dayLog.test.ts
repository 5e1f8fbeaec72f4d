import { expect, test } from 'vitest';
import { dayLogDataSchema } from '../../src';
import { createDayData, createExtra, createMileageExtra, createRates } from '../support/factories';
import { listIssues } from '../support/listIssues';

test.each([
  ['24 hours', { ot1Hours: 8, ot2Hours: 8 }],
  ['only a note', { regHours: 0, note: 'Rained out' }],
  ['only an extra', { regHours: 0, extras: [createExtra()] }],
  ['500 emoji in the note', { note: '🔌'.repeat(500) }],
  ['a NUL and a lone surrogate in the note', { note: '\0\ud800' }],
  [
    '20 extras at the limits',
    { extras: Array(20).fill(createExtra({ amount: '100000', label: 'a'.repeat(60) })) },
  ],
  ['5,000 miles', { extras: [createMileageExtra('5000')] }],
  ['no mileage rate and no miles', { rateSnapshot: createRates('1000', { mileageRate: null }) }],
])('accepts a day with %s', (_name, fields) => {
  expect(dayLogDataSchema.parse(createDayData(fields))).toEqual(createDayData(fields));
});

test.each([
  ['ot1Hours half_hour_step:hours', { ot1Hours: 1.25 }],
  ['ot1Hours below_minimum:hours', { ot1Hours: -1 }],
  ['totalHours day_total_too_high', { ot1Hours: 8, ot2Hours: 8.5 }],
  ['totalHours empty_day', { regHours: 0 }],
  ['totalHours empty_day', { regHours: 0, note: ' \n' }],
  ['note note_too_long', { note: 'a'.repeat(501) }],
  ['extras too_many_extras', { extras: Array(21).fill(createExtra()) }],
  ['extras.0.label label_too_long', { extras: [createExtra({ label: 'a'.repeat(61) })] }],
  ['extras.0.amount above_maximum:amount', { extras: [createExtra({ amount: '100000.01' })] }],
  ['extras.0.amount too_many_decimals:amount', { extras: [createExtra({ amount: '1.001' })] }],
  ['extras.0.amount required', { extras: [createExtra({ amount: null })] }],
  ['extras.0.miles above_maximum:miles', { extras: [createMileageExtra('5000.1')] }],
  ['extras.0.miles too_many_decimals:miles', { extras: [createMileageExtra('1.25')] }],
  ['extras.0.miles required', { extras: [createMileageExtra(null)] }],
  [
    'rateSnapshot.mileageRate mileage_rate_required',
    { extras: [createMileageExtra('10')], rateSnapshot: createRates('50', { mileageRate: null }) },
  ],
  [
    'rateSnapshot.regRate above_maximum:rate',
    { rateSnapshot: createRates('50', { regRate: '1000.0001' }) },
  ],
])('reports %s', (expected, fields) => {
  expect(listIssues(dayLogDataSchema, createDayData(fields))).toEqual([expected]);
});

test('absent optional fields become null', () => {
  const input = createDayData({
    note: undefined,
    extras: [createExtra({ miles: undefined, label: undefined })],
  });
  expect(dayLogDataSchema.parse(input)).toEqual(createDayData({ extras: [createExtra()] }));
});
