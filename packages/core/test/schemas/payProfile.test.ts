import { expect, test } from 'vitest';
import { payProfileSchema } from '../../src';
import {
  createNamedDeduction,
  createProfile,
  createRateSet,
  createSettings,
} from '../support/factories';
import { listIssues } from '../support/listIssues';

const HOURLY_DEDUCTION = createNamedDeduction('Fund', 'perHour', '100.0525');
const FULL_DEDUCTIONS = {
  fedTaxPct: '40',
  stateTaxPct: '20',
  ficaPct: '10',
  otherWithholdPct: '10',
  duesMode: 'pctGross',
  duesValue: '10',
  namedDeductions: [createNamedDeduction('Fund', 'pctGross', '10')],
};

test.each([
  ['percentages that sum to 100', FULL_DEDUCTIONS],
  ['flat dues above $100', { duesMode: 'flatPerPeriod', duesValue: '250' }],
  ['10 named deductions', { namedDeductions: Array(10).fill(HOURLY_DEDUCTION) }],
  ['10 rate sets', { rateSets: Array(10).fill(createRateSet()) }],
])('accepts %s', (_name, fields) => {
  expect(payProfileSchema.parse(createProfile(fields))).toEqual(createProfile(fields));
});

test.each([
  ['totalPct deductions_exceed_gross', { ...FULL_DEDUCTIONS, ficaPct: '10.001' }],
  [
    'earlierDeductions.0.totalPct deductions_exceed_gross',
    {
      earlierDeductions: [
        createSettings({ fedTaxPct: '60', stateTaxPct: '41', effectiveFrom: '2000-01-01' }),
      ],
    },
  ],
  ['fedTaxPct too_many_decimals:percent', { fedTaxPct: '1.0001' }],
  ['fedTaxPct not_a_number', { fedTaxPct: 'abc' }],
  ['duesValue not_a_number', { duesMode: 'pctGross', duesValue: '' }],
  ['duesValue too_many_decimals:amount', { duesMode: 'flatPerPeriod', duesValue: '0.055' }],
  ['namedDeductions too_many_deductions', { namedDeductions: Array(11).fill(HOURLY_DEDUCTION) }],
  [
    'namedDeductions.0.value above_maximum:percent',
    { namedDeductions: [createNamedDeduction('Fund', 'pctGross', '101')] },
  ],
  ['regRate too_many_decimals:rate', { regRate: '80.76251' }],
  ['ot1Mult multiplier_step:multiplier', { ot1Mult: '1.33' }],
  ['ot2Mult above_maximum:multiplier', { ot2Mult: '5.05' }],
  ['rateSets too_many_rate_sets', { rateSets: Array(11).fill(createRateSet()) }],
  ['rateSets.0.name required', { rateSets: [createRateSet({ name: ' ' })] }],
  ['periodAnchor invalid_date', { periodAnchor: '2027-02-29' }],
  ['periodAnchor date_out_of_range', { periodAnchor: '0026-11-02' }],
  ['effectiveFrom date_out_of_range', { effectiveFrom: '9999-12-31' }],
])('reports %s', (expected, fields) => {
  expect(listIssues(payProfileSchema, createProfile(fields))).toEqual([expected]);
});
