import Big from 'big.js';
import { expect, test } from 'vitest';
import {
  calculateGoalProgress,
  calculateRequiredOvertime,
  estimateAddedTakeHome,
  estimatePeriod,
  formatCurrency,
  isGoalForPeriod,
} from '../src';
import { createDay, createExtra, createRates, createSettings } from './support/factories';

function calculateProgress(type, target, dayFields = {}) {
  const day = createDay({ ot1Hours: 1.5, ot2Hours: 2, ...dayFields });
  return calculateGoalProgress(
    { type, target },
    estimatePeriod([day], createSettings({ fedTaxPct: '20' })),
  );
}

test.each([
  ['otHours', '10', 35, '6.5', '0'],
  ['otHours', '3.5', 100, '0', '0'],
  ['otHours', '1.5', 100, '0', '2'],
  ['gross', '1000', 71, '287.5', '0'],
  ['gross', '712.51', 99, '0.01', '0'],
  ['gross', '712.5', 100, '0', '0'],
  ['gross', '600', 100, '0', '112.5'],
])('%s target %s is at %i percent with %s to go and %s over', (type, target, ...expected) => {
  const { percent, remaining, excess } = calculateProgress(type, target);
  expect([percent, remaining.toFixed(), excess.toFixed()]).toEqual(expected);
});

test('a gross goal counts non-taxable pay', () => {
  expect(calculateProgress('gross', '1000', { extras: [createExtra()] }).achieved.toFixed()).toBe(
    '812.5',
  );
});

test.each([
  ['30.47', 100, '$0.00'],
  ['100', 30, '$69.53'],
])(
  'a gross of 30.465 counts as the displayed 30.47 against a target of %s',
  (target, ...expected) => {
    const { percent, remaining } = calculateProgress('gross', target, {
      regHours: 0,
      ot1Hours: 0.5,
      ot2Hours: 0,
      rateSnapshot: createRates('40.62'),
    });
    expect([percent, formatCurrency(remaining)]).toEqual(expected);
  },
);

test('a goal with less than half a cent to go is reached', () => {
  const dayFields = { ot1Hours: 0, ot2Hours: 0, rateSnapshot: createRates('124.9995') };
  expect(calculateProgress('gross', '1000', dayFields).percent).toBe(100);
});

test.each([
  ['2026-11-16', '2026-11-22', true],
  ['2026-11-16', '2026-11-30', false],
  ['2026-11-09', '2026-11-22', false],
  ['2026-11-16', undefined, true],
])('a goal from %s to %s belongs to November 16 to 22: %s', (periodStart, periodEnd, expected) => {
  expect(
    isGoalForPeriod({ periodStart, periodEnd }, { start: '2026-11-16', end: '2026-11-22' }),
  ).toBe(expected);
});

test('added overtime bears flat dues only in a period without a log', () => {
  const settings = createSettings({ fedTaxPct: '20', duesMode: 'flatPerPeriod', duesValue: '42' });
  expect(estimateAddedTakeHome([createDay()], settings, createRates(), 6.5).toFixed()).toBe('390');
  expect(estimateAddedTakeHome([], settings, createRates(), 6.5).toFixed()).toBe('348');
});

test.each([
  ['287.5', '50', 4],
  ['300', '50', 4],
  ['300.01', '50', 4.5],
  ['0', '50', 0],
  ['300', '0', null],
])('earning %s at a base rate of %s takes %s OT1 hours', (gross, baseRate, expected) => {
  expect(calculateRequiredOvertime(new Big(gross), createRates(baseRate))).toBe(expected);
});
