import { expect, test } from 'vitest';
import { comparePayStub, estimatePeriod } from '../src';
import {
  createConsecutiveDays,
  createExtra,
  createPayStub,
  createRates,
  createSettings,
} from './support/factories';

const STORM_DAYS = createConsecutiveDays(4, {
  regHours: 10,
  ot1Hours: 6,
  ot2Hours: 5,
  rateSnapshot: createRates('58.4', { ot2Mult: '2.5' }),
});
const PER_DIEM_DAYS = createConsecutiveDays(5, { extras: [createExtra()] });

/** Returns the comparison with its decimals as strings. */
function compareDays(days, stubFields) {
  const estimate = estimatePeriod(days, createSettings({ fedTaxPct: '12' }));
  return JSON.parse(JSON.stringify(comparePayStub(createPayStub(stubFields), estimate)));
}

test('3 OT2 hours paid as OT1 are $175.20 short', () => {
  expect(
    compareDays(STORM_DAYS, { grossEarnings: '7183.20', regHours: 40, ot1Hours: 27, ot2Hours: 17 }),
  ).toMatchObject({
    status: 'short',
    difference: '-175.2',
    reclassifiedHours: { hours: '3', loggedKind: 'ot2', paidKind: 'ot1' },
  });
});

test.each([
  ['total hours differ', 40, 26, 17],
  ['three kinds differ', 41, 26, 17],
  ['one kind differs', 40, 24, 17],
])('no cause is named when %s', (_name, regHours, ot1Hours, ot2Hours) => {
  const { hoursLines, reclassifiedHours } = compareDays(STORM_DAYS, {
    grossEarnings: '7000',
    regHours,
    ot1Hours,
    ot2Hours,
  });
  expect(hoursLines.map(({ difference }) => Number(difference))).toEqual([
    regHours - 40,
    ot1Hours - 24,
    ot2Hours - 20,
  ]);
  expect(reclassifiedHours).toBeNull();
});

test('an overtime rate that payroll rounded still matches', () => {
  const days = createConsecutiveDays(4, {
    regHours: 10,
    ot1Hours: 4,
    rateSnapshot: createRates('12.89'),
  });
  expect(compareDays(days, { grossEarnings: '825.04' })).toMatchObject({
    status: 'matches',
    difference: '0',
    payLines: [{ logged: '824.96', paid: '825.04' }],
  });
});

test.each([
  ['1999.74', 'short'],
  ['1999.75', 'matches'],
  ['2000.25', 'matches'],
  ['2000.26', 'over'],
])('40 hours allow 25 cents: %s against 2000 is %s', (grossEarnings, expected) => {
  expect(compareDays(PER_DIEM_DAYS, { grossEarnings }).status).toBe(expected);
});

test('a missing per diem makes non-taxable pay $100.00 short', () => {
  expect(compareDays(PER_DIEM_DAYS, { grossEarnings: '2000', nonTaxable: '400' })).toMatchObject({
    status: 'short',
    difference: '-100',
    payLines: [{ status: 'matches' }, { field: 'nonTaxable', status: 'short' }],
  });
});

test('offsetting differences match in total and remain on their lines', () => {
  expect(compareDays(PER_DIEM_DAYS, { grossEarnings: '2500', nonTaxable: '0' })).toMatchObject({
    status: 'matches',
    payLines: [{ status: 'over' }, { status: 'short' }],
  });
});

test('a difference in withholding or net pay is not a shortage', () => {
  expect(
    compareDays(PER_DIEM_DAYS, { grossEarnings: '2000', fedTax: '300', netPay: '2200' }),
  ).toMatchObject({
    status: 'matches',
    withholdingLines: [{ field: 'fedTax', difference: '60' }],
    netLines: [{ difference: '-60' }],
  });
});

test('an empty field is not compared', () => {
  expect(compareDays(PER_DIEM_DAYS, { grossEarnings: '2000' })).toMatchObject({
    status: 'matches',
    payLines: [{ field: 'grossEarnings' }],
    hoursLines: [],
    withholdingLines: [],
    netLines: [],
  });
});
