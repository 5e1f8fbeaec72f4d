import { describe, expect, test } from 'vitest';
import {
  applyRateSet,
  calculateDayGross,
  createRateSnapshot,
  formatCurrency,
  isRateSetDeleted,
  isSnapshotOutdated,
} from '../src';
import { createDay, createProfile, createRates, createRateSet } from './support/factories';

describe('rate snapshot', () => {
  test('holds the six rate fields and nothing else of the profile', () => {
    expect(createRateSnapshot(createProfile())).toStrictEqual(createRates());
  });

  test('a reset clears the override and keeps unknown fields', () => {
    const previous = createRates('70', { hasRateOverride: true, unknownField: 1 });
    expect(createRateSnapshot(createProfile(), previous)).toStrictEqual(
      createRates('50', { unknownField: 1 }),
    );
  });

  test('keeps its mileage rate when the profile has none', () => {
    expect(
      createRateSnapshot(createProfile({ mileageRate: null }), createRates()).mileageRate,
    ).toBe('0.725');
  });

  test.each(Object.keys(createRates()))('is outdated when %s differs', (field) => {
    expect(isSnapshotOutdated(createProfile({ [field]: '3' }), createRates())).toBe(true);
  });

  test.each([
    ['equal rates in another notation', createRates('50.00', { ot2Mult: '2.0' })],
    ['a rate override', createRates('70', { hasRateOverride: true })],
    ['an unset mileage rate', createRates('50', { mileageRate: null })],
  ])('is not outdated with %s', (_name, snapshot) => {
    expect(isSnapshotOutdated(createProfile(), snapshot)).toBe(false);
  });
});

describe('rate set', () => {
  const rateSet = createRateSet();
  const profile = createProfile({ ...createRates('41'), rateSets: [rateSet] });
  const rateSnapshot = createRateSnapshot(profile, { rateSetId: rateSet.id });

  test('is resolved into the snapshot with its id and name', () => {
    expect(rateSnapshot).toEqual(
      createRates('48.093', { rateSetId: rateSet.id, rateSetName: 'Nights' }),
    );
    expect(formatCurrency(calculateDayGross(createDay({ ot1Hours: 2, rateSnapshot })))).toBe(
      '$529.02',
    );
  });

  test('determines the current rates of its days until it is deleted', () => {
    const raisedProfile = { ...profile, ...createRates('43') };
    const profileWithoutSet = { ...raisedProfile, rateSets: [] };
    expect(isSnapshotOutdated(profile, rateSnapshot)).toBe(false);
    expect(isSnapshotOutdated(raisedProfile, rateSnapshot)).toBe(true);
    expect(isRateSetDeleted(profileWithoutSet, rateSnapshot)).toBe(true);
    expect(isSnapshotOutdated(profileWithoutSet, rateSnapshot)).toBe(false);
  });

  test.each([
    ['addPercent', '10', ['55', '44', '66']],
    ['addPerHour', '2.5', ['52.5', '42.5', '62.5']],
    ['fixedRate', '70', ['70', '70', '70']],
  ])(
    '%s %s derives each base rate and supplies the multipliers',
    (mode, value, [regRate, ot1Rate, ot2Rate]) => {
      const multipliers = { ot1Mult: '2', ot2Mult: '3' };
      const mainRates = createRates('50', { ot1Rate: '40', ot2Rate: '60' });
      expect(applyRateSet(mainRates, { mode, value, ...multipliers })).toEqual({
        regRate,
        ot1Rate,
        ot2Rate,
        ...multipliers,
      });
    },
  );

  test.each([
    ['80.7625', '17.3', '94.7344'],
    ['40.0015', '10', '44.0017'],
  ])('%s plus %s percent rounds half up to %s', (mainRate, value, expected) => {
    expect(applyRateSet(createRates(mainRate), createRateSet({ value })).regRate).toBe(expected);
  });
});
