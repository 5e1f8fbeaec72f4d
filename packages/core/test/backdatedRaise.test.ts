import { expect, test } from 'vitest';
import { formatCurrency, planBackdatedRaise } from '../src';
import {
  createConsecutiveDays,
  createDay,
  createId,
  createMileageExtra,
  createProfile,
  createRates,
  createRateSet,
} from './support/factories';

const rateSet = createRateSet({ value: '10' });
const profile = createProfile({ ...createRates('52'), mileageRate: '0.8', rateSets: [rateSet] });

test('a raise from $50 to $52 over five days is $110.00, and planning it changes no day', () => {
  const days = createConsecutiveDays(5, { ot1Hours: 2 });
  const { updatedDays, backPay } = planBackdatedRaise(profile, days);
  expect(updatedDays).toEqual(
    createConsecutiveDays(5, { ot1Hours: 2, rateSnapshot: createRates('52') }),
  );
  expect(formatCurrency(backPay)).toBe('$110.00');
  expect(days).toEqual(createConsecutiveDays(5, { ot1Hours: 2 }));
  expect(planBackdatedRaise(profile, updatedDays).updatedDays).toEqual([]);
});

test('a changed mileage rate adds no back pay', () => {
  const day = createDay({ extras: [createMileageExtra('100')] });
  expect(formatCurrency(planBackdatedRaise(profile, [day]).backPay)).toBe('$16.00');
});

test('days with an override or a deleted set are counted and left unchanged', () => {
  const days = [
    ...createConsecutiveDays(2, { rateSnapshot: createRates('70', { hasRateOverride: true }) }),
    createDay({ rateSnapshot: createRates('60', { rateSetId: createId(99) }) }),
  ];
  expect(planBackdatedRaise(profile, days)).toMatchObject({
    updatedDays: [],
    overrideDayCount: 2,
    deletedSetDayCount: 1,
  });
});

test('a day is raised through its own rate set', () => {
  const day = createDay({ rateSnapshot: createRates('55', { rateSetId: rateSet.id }) });
  expect(planBackdatedRaise(profile, [day]).updatedDays[0].rateSnapshot).toMatchObject({
    regRate: '57.2',
    rateSetId: rateSet.id,
  });
});

test('a lower rate gives negative back pay', () => {
  const day = createDay({ rateSnapshot: createRates('53') });
  expect(formatCurrency(planBackdatedRaise(profile, [day]).backPay)).toBe('−$8.00');
});
