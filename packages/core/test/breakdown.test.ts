import { expect, test } from 'vitest';
import { createBreakdown, estimatePeriod, formatCurrency, sumEstimates } from '../src';
import {
  createConsecutiveDays,
  createDay,
  createExtra,
  createMileageExtra,
  createNamedDeduction,
  createRates,
  createSettings,
} from './support/factories';

function formatSections(estimate) {
  return createBreakdown(estimate).map(({ lines }) =>
    lines.map(({ kind, key, amount }) => `${kind ?? key} ${formatCurrency(amount)}`),
  );
}

test('there is one line per hour kind and rate, extra type and taxability, and deduction', () => {
  const days = [
    createDay({ ot1Hours: 2, extras: [createMileageExtra('40'), createExtra()] }),
    createDay({ rateSnapshot: createRates('50.00'), extras: [createExtra()] }),
    createDay({ rateSnapshot: createRates('52'), extras: [createExtra({ taxable: true })] }),
  ];
  const settings = createSettings({ fedTaxPct: '10', duesMode: 'perHour', duesValue: '1' });
  expect(formatSections(estimatePeriod(days, settings))).toEqual([
    ['reg $800.00', 'reg $416.00', 'ot1 $150.00', 'perDiem $100.00'],
    ['fedTax −$146.60', 'dues −$26.00', 'perDiem $200.00', 'mileage $29.00'],
  ]);
});

test('a rounding line holds the difference between displayed lines and their total', () => {
  const day = createDay({
    regHours: 0,
    ot1Hours: 0.5,
    ot2Hours: 0.5,
    rateSnapshot: createRates('40.62', { ot2Mult: '2.5' }),
  });
  expect(formatSections(estimatePeriod([day], createSettings()))).toEqual([
    ['ot1 $30.47', 'ot2 $50.78', 'rounding −$0.01'],
    [],
  ]);
});

test('a cap line returns the deductions above taxable gross', () => {
  const settings = createSettings({ duesMode: 'flatPerPeriod', duesValue: '450' });
  expect(
    formatSections(estimatePeriod([createDay({ extras: [createExtra()] })], settings)),
  ).toEqual([['reg $400.00'], ['dues −$450.00', 'deductionCap $50.00', 'perDiem $100.00']]);
});

test('an empty period has no lines', () => {
  const settings = createSettings({ fedTaxPct: '20', duesMode: 'flatPerPeriod', duesValue: '42' });
  expect(formatSections(estimatePeriod([], settings))).toEqual([[], []]);
});

test('summing periods keeps identical deductions apart and does not mutate its input', () => {
  const deduction = createNamedDeduction('Fund', 'flatPerPeriod', '5');
  const estimate = estimatePeriod(
    createConsecutiveDays(2),
    createSettings({ namedDeductions: [deduction, deduction] }),
  );
  expect(formatSections(sumEstimates([estimate, estimate]))).toEqual([
    ['reg $1,600.00'],
    ['named −$10.00', 'named −$10.00'],
  ]);
  expect(formatSections(estimate)).toEqual([['reg $800.00'], ['named −$5.00', 'named −$5.00']]);
});
