import { expect, test } from 'vitest';
import {
  calculateDayGross,
  estimatePartialPeriod,
  estimatePeriod,
  formatCurrency,
  hasFlatDeductions,
} from '../src';
import {
  createConsecutiveDays,
  createDay,
  createExtra,
  createMileageExtra,
  createNamedDeduction,
  createRates,
  createSettings,
} from './support/factories';

test('a day is rounded only for display', () => {
  const gross = calculateDayGross(
    createDay({ regHours: 0, ot1Hours: 0.5, rateSnapshot: createRates('40.62') }),
  );
  expect(gross.toFixed()).toBe('30.465');
  expect(formatCurrency(gross)).toBe('$30.47');
});

test('gross splits into taxable and non-taxable pay, and into hour kinds and extras', () => {
  const extras = [
    createMileageExtra('37.5'),
    createExtra({ type: 'mealTicket', amount: '25', taxable: true }),
  ];
  const estimate = estimatePeriod(
    [createDay({ ot1Hours: 1.5, ot2Hours: 2, extras })],
    createSettings(),
  );
  expect(JSON.parse(JSON.stringify(estimate))).toMatchObject({
    gross: '764.6875',
    taxableGross: '737.5',
    nonTaxable: '27.1875',
    extrasPay: '52.1875',
    payByKind: { reg: '400', ot1: '112.5', ot2: '200' },
    hoursByKind: { reg: 8, ot1: 1.5, ot2: 2 },
    totalHours: 11.5,
    dayCount: 1,
  });
});

test('miles without a mileage rate are an error, not $0', () => {
  const day = createDay({
    extras: [createMileageExtra('10')],
    rateSnapshot: createRates('50', { mileageRate: null }),
  });
  expect(() => calculateDayGross(day)).toThrow(RangeError);
  expect(() => estimatePeriod([day], createSettings())).toThrow(RangeError);
});

test('tax, dues and named deductions all come out of one check', () => {
  const settings = createSettings({
    fedTaxPct: '20',
    duesMode: 'pctGross',
    duesValue: '4.5',
    namedDeductions: [
      createNamedDeduction('Vacation fund', 'pctGross', '3'),
      createNamedDeduction('Building fund', 'perHour', '0.05'),
    ],
  });
  expect(formatCurrency(estimatePeriod(createConsecutiveDays(5), settings).takeHome)).toBe(
    '$1,448.00',
  );
});

test.each([
  ['pctGross', '22'],
  ['perHour', '40'],
  ['flatPerPeriod', '2'],
])('a %s value of 2 deducts %s as dues or as a named deduction', (mode, expected) => {
  const days = createConsecutiveDays(2, { ot1Hours: 2, extras: [createExtra()] });
  for (const fields of [
    { duesMode: mode, duesValue: '2' },
    { namedDeductions: [createNamedDeduction('Fund', mode, '2')] },
  ]) {
    expect(estimatePeriod(days, createSettings(fields)).deductions.toFixed()).toBe(expected);
    expect(hasFlatDeductions(createSettings(fields))).toBe(mode === 'flatPerPeriod');
  }
});

test('the preview of a day leaves out flat deductions only', () => {
  const settings = createSettings({
    fedTaxPct: '20',
    duesMode: 'flatPerPeriod',
    duesValue: '42',
    namedDeductions: [
      createNamedDeduction('Tools', 'flatPerPeriod', '10'),
      createNamedDeduction('Fund', 'perHour', '0.05'),
    ],
  });
  expect(estimatePartialPeriod([createDay()], settings).takeHome.toFixed()).toBe('319.6');
  expect(estimatePeriod([createDay()], settings).takeHome.toFixed()).toBe('267.6');
});
