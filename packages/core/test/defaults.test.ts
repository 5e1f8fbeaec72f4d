import { expect, test } from 'vitest';
import {
  createDefaultProfile,
  EXTRA_TYPE_RULES,
  EXTRA_TYPES,
  hasRegularRate,
  listDeductionRules,
  MAX_DATE,
  MIN_DATE,
  payProfileSchema,
  STANDARD_FICA_PERCENT,
} from '../src';

const profile = createDefaultProfile('2026-11-19');

test('periods are weekly from the most recent Monday', () => {
  expect(profile).toMatchObject({ periodType: 'weekly', periodAnchor: '2026-11-16' });
});

test('the multipliers are 1.5 and 2, with no Regular rate and no mileage rate', () => {
  expect(profile).toMatchObject({ ot1Mult: '1.5', ot2Mult: '2', mileageRate: null });
  expect(hasRegularRate(profile)).toBe(false);
  expect(hasRegularRate({ ...profile, regRate: '0.0001' })).toBe(true);
});

test('nothing is deducted, and the suggested FICA is 7.65 percent', () => {
  expect(listDeductionRules(profile)).toEqual([]);
  expect(STANDARD_FICA_PERCENT).toBe('7.65');
});

test.each([MIN_DATE, MAX_DATE])('the default profile of %s is storable', (today) => {
  expect(payProfileSchema.safeParse(createDefaultProfile(today)).success).toBe(true);
});

test('only meal tickets and misc extras start as taxable', () => {
  expect(EXTRA_TYPES.filter((type) => EXTRA_TYPE_RULES[type].isTaxableByDefault)).toEqual([
    'mealTicket',
    'misc',
  ]);
});
