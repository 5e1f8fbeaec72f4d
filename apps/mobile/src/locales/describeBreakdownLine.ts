import {
  formatCurrency,
  formatRate,
  type BreakdownLine,
  type DeductionLine,
  type ExtraLine,
} from '@kilowage/core';
import type { Translate } from './messages';
import { formatHours, formatMiles, formatPercent } from './units';

export interface BreakdownLineText {
  label: string;
  /** How the amount is calculated. */
  detail: string;
}

function describeExtraDetail(t: Translate, { taxable, mileageRate, quantity }: ExtraLine): string {
  const quantityText =
    mileageRate === null
      ? t('breakdown.entryCount', { count: quantity.toNumber() })
      : `${formatMiles(quantity)} × ${formatRate(mileageRate)}`;
  return `${t(taxable ? 'breakdown.taxable' : 'breakdown.nonTaxable')}, ${quantityText}`;
}

function describeDeductionDetail(t: Translate, { mode, value, quantity }: DeductionLine): string {
  switch (mode) {
    case 'pctGross':
      return t('breakdown.percentOf', {
        percent: formatPercent(value),
        amount: formatCurrency(quantity),
      });
    case 'perHour':
      return `${formatHours(quantity)} × ${formatRate(value)}`;
    case 'flatPerPeriod':
      return `${t('breakdown.periodCount', { count: quantity.toNumber() })} × ${formatCurrency(value)}`;
  }
}

export function describeBreakdownLine(t: Translate, line: BreakdownLine): BreakdownLineText {
  switch (line.category) {
    case 'hours':
      return {
        label: t(`hourKinds.${line.kind}`),
        detail: `${formatHours(line.quantity)} × ${formatRate(line.rate)}`,
      };
    case 'extra':
      return { label: t(`extraTypes.${line.kind}`), detail: describeExtraDetail(t, line) };
    case 'deduction':
      return {
        label: line.kind === 'named' ? (line.name ?? '') : t(`deductionKinds.${line.kind}`),
        detail: describeDeductionDetail(t, line),
      };
    case 'adjustment':
      return { label: t(`breakdown.${line.key}`), detail: t(`breakdown.${line.key}Detail`) };
  }
}
