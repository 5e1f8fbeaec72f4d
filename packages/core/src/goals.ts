import Big from 'big.js';
import type { DateRange } from './dates';
import { HOUR_STEP } from './limits';
import { roundToCents, ZERO } from './money';
import type { PayableDay } from './pay/dayPay';
import { estimatePeriod, type PayEstimate } from './pay/estimate';
import { getHourlyRate } from './pay/rates';
import type { DeductionSettings } from './schemas/deductions';
import type { Goal, GoalType } from './schemas/goal';
import type { Rates } from './schemas/rates';

export interface GoalProgress {
  type: GoalType;
  target: Big;
  achieved: Big;
  /** Rounded down and capped at 100, so 100 means reached. */
  percent: number;
  remaining: Big;
  excess: Big;
}

export function isGoalForPeriod(goal: Goal, { start, end }: DateRange): boolean {
  return goal.periodStart === start && (goal.periodEnd ?? end) === end;
}

export function calculateGoalProgress(
  goal: Pick<Goal, 'type' | 'target'>,
  estimate: PayEstimate,
): GoalProgress {
  const { type } = goal;
  const target = new Big(goal.target);
  const { ot1, ot2 } = estimate.hoursByKind;
  // The target is in cents, so it is compared with gross as displayed.
  const achieved = type === 'gross' ? roundToCents(estimate.gross) : new Big(ot1 + ot2);
  const isReached = achieved.gte(target);
  return {
    type,
    target,
    achieved,
    percent: isReached ? 100 : achieved.times(100).div(target).round(0, Big.roundDown).toNumber(),
    remaining: isReached ? ZERO : target.minus(achieved),
    excess: isReached ? achieved.minus(target) : ZERO,
  };
}

/** The take-home that `ot1Hours` more hours at `rates` add to a period that holds `days`. */
export function estimateAddedTakeHome(
  days: readonly PayableDay[],
  settings: DeductionSettings,
  rates: Rates,
  ot1Hours: number,
): Big {
  const addedDay = { regHours: 0, ot1Hours, ot2Hours: 0, rateSnapshot: rates, extras: [] };
  return estimatePeriod([...days, addedDay], settings).takeHome.minus(
    estimatePeriod(days, settings).takeHome,
  );
}

/** The OT1 hours, rounded up to a half hour, that earn `gross`; null when the OT1 rate is 0. */
export function calculateRequiredOvertime(gross: Big, rates: Rates): number | null {
  const payPerStep = getHourlyRate(rates, 'ot1').times(HOUR_STEP);
  if (payPerStep.eq(0)) return null;
  return gross.div(payPerStep).round(0, Big.roundUp).times(HOUR_STEP).toNumber();
}
