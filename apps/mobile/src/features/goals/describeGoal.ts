import { formatCurrency, formatDecimal, type GoalProgress, type GoalType } from '@kilowage/core';
import type { BigSource } from 'big.js';
import type { Translate } from '../../locales/messages';
import { formatHours } from '../../locales/units';

export function formatGoalAmount(type: GoalType, amount: BigSource): string {
  return type === 'gross' ? formatCurrency(amount) : formatHours(amount);
}

/** `6.5 h to go`, `Goal reached` or `+2 h over`. */
export function describeGoalResult(
  t: Translate,
  { type, remaining, excess }: GoalProgress,
  hasEnded: boolean = false,
): string {
  if (remaining.gt(0)) {
    const amount = formatGoalAmount(type, remaining);
    return t(hasEnded ? 'goal.missed' : 'goal.remaining', { amount });
  }
  return excess.eq(0)
    ? t('goal.reached')
    : t('goal.excess', { amount: formatGoalAmount(type, excess) });
}

/** `9.5 of 16 OT hours`. */
export function describeGoalFraction(
  t: Translate,
  { type, achieved, target }: GoalProgress,
): string {
  const formatValue = type === 'gross' ? formatCurrency : formatDecimal;
  return t(`goal.fraction.${type}`, {
    achieved: formatValue(achieved),
    target: formatValue(target),
  });
}
