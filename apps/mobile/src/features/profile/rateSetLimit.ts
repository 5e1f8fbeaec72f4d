import {
  applyRateSet,
  DECIMAL_RULES,
  HOUR_KINDS,
  type HourKind,
  type HourlyRates,
  type RateSet,
} from '@kilowage/core';
import Big from 'big.js';

/** The first hour kind whose base rate one of `rateSets` takes above the maximum rate. */
export function findKindAboveRateLimit(
  mainRates: HourlyRates,
  rateSets: readonly Omit<RateSet, 'id'>[],
): HourKind | undefined {
  return HOUR_KINDS.find((kind) =>
    rateSets.some((rateSet) =>
      new Big(applyRateSet(mainRates, rateSet)[`${kind}Rate`]).gt(DECIMAL_RULES.rate.max),
    ),
  );
}
