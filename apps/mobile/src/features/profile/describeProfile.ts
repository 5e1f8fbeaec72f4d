import {
  addDays,
  formatCurrency,
  formatRate,
  hasRegularRate,
  listDeductionRules,
  OVERTIME_KINDS,
  sumWithholdingPercentages,
  type DeductionRule,
  type DeductionSettings,
  type HourlyRates,
  type PaySchedule,
} from '@kilowage/core';
import type { Locale } from '../../locales/createLocale';
import type { Translate } from '../../locales/messages';
import {
  formatHourlyRate,
  formatMultiplier,
  formatPercent,
  joinDetails,
} from '../../locales/units';

const DEDUCTION_VALUE_FORMATTERS = {
  pctGross: formatPercent,
  perHour: formatHourlyRate,
  flatPerPeriod: formatCurrency,
};

export function describeRates(t: Translate, rates: HourlyRates): string {
  if (!hasRegularRate(rates)) return t('common.notSet');
  return joinDetails([
    formatHourlyRate(rates.regRate),
    ...OVERTIME_KINDS.map(
      (kind) => `${t(`hourKinds.${kind}`)}\u00A0${formatMultiplier(rates[`${kind}Mult`])}`,
    ),
  ]);
}

export function describeDeductionValue(
  t: Translate,
  { mode, value }: Pick<DeductionRule, 'mode' | 'value'>,
): string {
  return t(`deductions.valueByMode.${mode}`, {
    value: mode === 'pctGross' ? formatPercent(value) : formatRate(value),
  });
}

export function describeDeductions(t: Translate, settings: DeductionSettings): string {
  const taxPercent = sumWithholdingPercentages(settings);
  const dues = listDeductionRules(settings).find(({ kind }) => kind === 'dues');
  const count = settings.namedDeductions?.length ?? 0;
  const summary = joinDetails([
    taxPercent.gt(0) && t('deductions.taxSummary', { value: formatPercent(taxPercent) }),
    dues &&
      t('deductions.duesSummary', { value: DEDUCTION_VALUE_FORMATTERS[dues.mode](dues.value) }),
    count > 0 && t('deductions.namedSummary', { count }),
  ]);
  return summary || t('common.notSet');
}

export function describeSchedule(
  { t, formatDate }: Locale,
  { periodType, periodAnchor }: PaySchedule,
): string {
  return t(`schedule.summary.${periodType}`, {
    firstDay: formatDate(periodAnchor, 'weekday'),
    lastDay: formatDate(addDays(periodAnchor, -1), 'weekday'),
  });
}
