import {
  calculateDayGross,
  calculateExtraAmount,
  formatCurrency,
  formatDecimal,
  formatRate,
  HOUR_KINDS,
  type DayLogData,
  type Extra,
  type HourKind,
  type HoursByKind,
  type Rates,
} from '@kilowage/core';
import type { Translate } from '../../locales/messages';
import { formatMiles, joinDetails } from '../../locales/units';

const MAX_NAMED_EXTRAS = 2;

/** One label such as `1.5 OT1` for each kind that has hours. */
export function listHourLabels(
  t: Translate,
  hours: HoursByKind,
): { kind: HourKind; label: string }[] {
  return HOUR_KINDS.filter((kind) => hours[`${kind}Hours`] > 0).map((kind) => ({
    kind,
    label: `${formatDecimal(hours[`${kind}Hours`])} ${t(`hourKindsShort.${kind}`)}`,
  }));
}

/** `$100.00`, or `40 mi × $0.725 = $29.00`. */
export function describeExtraAmount(extra: Extra, { mileageRate }: Rates): string {
  const amount = formatCurrency(calculateExtraAmount(extra, mileageRate));
  if (extra.type !== 'mileage') return amount;
  return `${formatMiles(extra.miles ?? 0)} × ${formatRate(mileageRate ?? 0)} = ${amount}`;
}

export function describeExtras(t: Translate, extras: readonly Extra[]): string {
  const names = extras.map(({ type, miles, label }) =>
    type === 'mileage' ? formatMiles(miles ?? 0) : (label ?? t(`extraTypes.${type}`)),
  );
  const isListable = names.length <= MAX_NAMED_EXTRAS && new Set(names).size === names.length;
  return isListable ? names.join(', ') : t('common.extraCount', { count: extras.length });
}

/** Summarizes a day in one line. */
export function describeDay(t: Translate, day: DayLogData): string {
  return joinDetails([
    ...listHourLabels(t, day).map(({ label }) => label),
    describeExtras(t, day.extras),
    formatCurrency(calculateDayGross(day)),
    day.note,
  ]);
}
