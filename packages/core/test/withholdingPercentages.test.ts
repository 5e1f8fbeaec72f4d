import { expect, test } from 'vitest';
import { areWithholdingsWithinGross, calculateWithholdingPercentages } from '../src';
import { createPayStub } from './support/factories';

test.each([
  [
    { grossEarnings: '2000', fedTax: '240', fica: '153' },
    { fedTaxPct: '12', ficaPct: '7.65' },
  ],
  [
    { grossEarnings: '3000', fedTax: '200', stateTax: '0' },
    { fedTaxPct: '6.667', stateTaxPct: '0' },
  ],
  [{ grossEarnings: '2000', otherWithhold: '20.01' }, { otherWithholdPct: '1.001' }],
  [{ grossEarnings: '0', nonTaxable: '100', fedTax: '0' }, {}],
])('the stub %j gives %j', (fields, expected) => {
  expect(calculateWithholdingPercentages(createPayStub(fields))).toStrictEqual(expected);
});

test.each([
  ['40', true],
  ['40.01', false],
])('withholdings of 60 and %s are within a gross of 100: %s', (fica, expected) => {
  expect(
    areWithholdingsWithinGross(createPayStub({ grossEarnings: '100', fedTax: '60', fica })),
  ).toBe(expected);
});
