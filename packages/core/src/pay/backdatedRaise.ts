import type Big from 'big.js';
import { sumDecimals } from '../money';
import type { DayLog } from '../schemas/dayLog';
import type { PayProfile } from '../schemas/payProfile';
import { calculateDayGross } from './dayPay';
import { areHourlyRatesEqual, createRateSnapshot, isRateSetDeleted } from './rates';

export interface BackdatedRaisePlan {
  updatedDays: DayLog[];
  /** The change in gross; negative when the current rates are lower. */
  backPay: Big;
  /** Days left unchanged because they have a rate override. */
  overrideDayCount: number;
  /** Days left unchanged because their rate set no longer exists. */
  deletedSetDayCount: number;
}

/** Applies the profile's hourly rates to `days`. Mileage rates are left unchanged. */
export function planBackdatedRaise(
  profile: PayProfile,
  days: readonly DayLog[],
): BackdatedRaisePlan {
  const daysWithoutOverride = days.filter((day) => !day.rateSnapshot.hasRateOverride);
  const eligibleDays = daysWithoutOverride.filter(
    (day) => !isRateSetDeleted(profile, day.rateSnapshot),
  );
  const updates = eligibleDays.flatMap((day) => {
    const { mileageRate } = day.rateSnapshot;
    const rateSnapshot = { ...createRateSnapshot(profile, day.rateSnapshot), mileageRate };
    if (areHourlyRatesEqual(rateSnapshot, day.rateSnapshot)) return [];
    const updatedDay = { ...day, rateSnapshot };
    return [{ updatedDay, backPay: calculateDayGross(updatedDay).minus(calculateDayGross(day)) }];
  });
  return {
    updatedDays: updates.map(({ updatedDay }) => updatedDay),
    backPay: sumDecimals(updates.map(({ backPay }) => backPay)),
    overrideDayCount: days.length - daysWithoutOverride.length,
    deletedSetDayCount: daysWithoutOverride.length - eligibleDays.length,
  };
}
