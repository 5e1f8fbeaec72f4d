import Big from 'big.js';
import type { DecimalString } from '../decimalRules';
import { HOUR_KINDS, type HourKind } from '../hourKinds';
import { calculatePercentOf } from '../money';
import type { PayProfile } from '../schemas/payProfile';
import type { Rates, RateSet, RateSnapshot } from '../schemas/rates';

export type HourlyRates = Omit<Rates, 'mileageRate'>;
export type RateSetRule = Pick<RateSet, 'mode' | 'value' | 'ot1Mult' | 'ot2Mult'>;

export function getMultiplier(rates: HourlyRates, kind: HourKind): DecimalString {
  return kind === 'reg' ? '1' : rates[`${kind}Mult`];
}

/** The base rate of `kind` times its multiplier. */
export function getHourlyRate(rates: HourlyRates, kind: HourKind): Big {
  return new Big(rates[`${kind}Rate`]).times(getMultiplier(rates, kind));
}

export function hasRegularRate(rates: HourlyRates): boolean {
  return new Big(rates.regRate).gt(0);
}

export function areHourlyRatesEqual(left: HourlyRates, right: HourlyRates): boolean {
  return HOUR_KINDS.every(
    (kind) =>
      new Big(left[`${kind}Rate`]).eq(right[`${kind}Rate`]) &&
      new Big(getMultiplier(left, kind)).eq(getMultiplier(right, kind)),
  );
}

function deriveBaseRate(mainRate: DecimalString, { mode, value }: RateSetRule): DecimalString {
  if (mode === 'fixedRate') return value;
  const premium = mode === 'addPercent' ? calculatePercentOf(mainRate, value) : value;
  return new Big(mainRate).plus(premium).round(4, Big.roundHalfUp).toFixed();
}

export function applyRateSet(mainRates: HourlyRates, rateSet: RateSetRule): HourlyRates {
  return {
    regRate: deriveBaseRate(mainRates.regRate, rateSet),
    ot1Rate: deriveBaseRate(mainRates.ot1Rate, rateSet),
    ot2Rate: deriveBaseRate(mainRates.ot2Rate, rateSet),
    ot1Mult: rateSet.ot1Mult,
    ot2Mult: rateSet.ot2Mult,
  };
}

function findRateSet(
  profile: PayProfile,
  rateSetId: RateSnapshot['rateSetId'],
): RateSet | undefined {
  return profile.rateSets?.find(({ id }) => id === rateSetId);
}

export function isRateSetDeleted(profile: PayProfile, { rateSetId }: RateSnapshot): boolean {
  return Boolean(rateSetId) && !findRateSet(profile, rateSetId);
}

/**
 * Resolves the current rates of `previous.rateSetId`, or the main rates when there is no such set.
 * Unknown fields of `previous` are kept, and so is its mileage rate when the profile has none.
 */
export function createRateSnapshot(
  profile: PayProfile,
  previous: Partial<RateSnapshot> = {},
): RateSnapshot {
  const { rateSetId, rateSetName, hasRateOverride, ...retainedFields } = previous;
  const { regRate, ot1Rate, ot1Mult, ot2Rate, ot2Mult } = profile;
  const rateSet = findRateSet(profile, rateSetId);
  return {
    ...retainedFields,
    ...(rateSet
      ? { ...applyRateSet(profile, rateSet), rateSetId: rateSet.id, rateSetName: rateSet.name }
      : { regRate, ot1Rate, ot1Mult, ot2Rate, ot2Mult }),
    mileageRate: profile.mileageRate ?? previous.mileageRate ?? null,
  };
}

/** A null mileage rate is no difference: it is filled in when miles are added. */
export function areRatesEqual(left: Rates, right: Rates): boolean {
  const isMileageRateEqual =
    left.mileageRate === null ||
    right.mileageRate === null ||
    new Big(left.mileageRate).eq(right.mileageRate);
  return isMileageRateEqual && areHourlyRatesEqual(left, right);
}

/** Whether "Apply current rates" is offered for a day with `snapshot`. */
export function isSnapshotOutdated(profile: PayProfile, snapshot: RateSnapshot): boolean {
  return (
    hasRegularRate(profile) &&
    !snapshot.hasRateOverride &&
    !isRateSetDeleted(profile, snapshot) &&
    !areRatesEqual(snapshot, createRateSnapshot(profile, snapshot))
  );
}
