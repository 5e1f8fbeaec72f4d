import Big from 'big.js';
import type { DecimalString } from '../decimalRules';
import { EXTRA_TYPES, type ExtraType } from '../extraTypes';
import { HOUR_KINDS, type HourKind } from '../hourKinds';
import { calculatePercentOf } from '../money';
import {
  WITHHOLDING_KINDS,
  type DeductionMode,
  type DeductionSettings,
  type WithholdingKind,
} from '../schemas/deductions';
import { calculateExtraAmount, type PayableDay } from './dayPay';
import { getHourlyRate } from './rates';

interface PayLineBase {
  /** Lines with equal keys merge into one. */
  key: string;
  quantity: Big;
  amount: Big;
}

/** `quantity` is hours. */
export interface HoursLine extends PayLineBase {
  category: 'hours';
  kind: HourKind;
  rate: Big;
}

/** `quantity` is miles when `mileageRate` is set, otherwise the number of extras. */
export interface ExtraLine extends PayLineBase {
  category: 'extra';
  kind: ExtraType;
  taxable: boolean;
  mileageRate: DecimalString | null;
}

export interface DeductionRule {
  kind: WithholdingKind | 'dues' | 'named';
  name: string | null;
  mode: DeductionMode;
  value: DecimalString;
}

/** `quantity` is what `mode` applies to: taxable gross, hours or pay periods. */
export interface DeductionLine extends PayLineBase, DeductionRule {
  category: 'deduction';
}

export type PayLine = HoursLine | ExtraLine | DeductionLine;

const KIND_ORDER: readonly PayLine['kind'][] = [
  ...HOUR_KINDS,
  ...EXTRA_TYPES,
  ...WITHHOLDING_KINDS,
  'dues',
  'named',
];

/** Sums the lines that share a key, and sorts them as on a pay stub. */
export function mergePayLines<Line extends PayLine>(lines: readonly Line[]): Line[] {
  const linesByKey = new Map<string, Line>();
  for (const line of lines) {
    const mergedLine = linesByKey.get(line.key);
    if (mergedLine) {
      mergedLine.quantity = mergedLine.quantity.plus(line.quantity);
      mergedLine.amount = mergedLine.amount.plus(line.amount);
    } else {
      linesByKey.set(line.key, { ...line });
    }
  }
  const mergedLines = [...linesByKey.values()];
  return KIND_ORDER.flatMap((kind) => mergedLines.filter((line) => line.kind === kind));
}

export function createHoursLines(day: PayableDay): HoursLine[] {
  return HOUR_KINDS.filter((kind) => day[`${kind}Hours`] > 0).map((kind) => {
    const rate = getHourlyRate(day.rateSnapshot, kind);
    const quantity = new Big(day[`${kind}Hours`]);
    const key = `${kind}/${rate.toFixed()}`;
    return { category: 'hours', key, kind, rate, quantity, amount: rate.times(quantity) };
  });
}

export function createExtraLines({ extras, rateSnapshot }: PayableDay): ExtraLine[] {
  return extras.map((extra) => {
    const { type: kind, taxable } = extra;
    const mileageRate = kind === 'mileage' ? rateSnapshot.mileageRate : null;
    return {
      category: 'extra',
      key: `${kind}/${taxable}/${mileageRate && new Big(mileageRate).toFixed()}`,
      kind,
      taxable,
      mileageRate,
      quantity: new Big(kind === 'mileage' ? (extra.miles ?? 0) : 1),
      amount: calculateExtraAmount(extra, mileageRate),
    };
  });
}

/** Lists withholdings, dues and named deductions in one form, leaving out those that are zero. */
export function listDeductionRules(settings: DeductionSettings): DeductionRule[] {
  const rules = WITHHOLDING_KINDS.map((kind): DeductionRule => ({
    kind,
    name: null,
    mode: 'pctGross',
    value: settings[`${kind}Pct`],
  }));
  if (settings.duesMode !== 'none') {
    rules.push({ kind: 'dues', name: null, mode: settings.duesMode, value: settings.duesValue });
  }
  for (const { name, mode, value } of settings.namedDeductions ?? []) {
    rules.push({ kind: 'named', name, mode, value });
  }
  return rules
    .map((rule) => ({ ...rule, value: new Big(rule.value).toFixed() }))
    .filter(({ value }) => value !== '0');
}

export function createDeductionLines(
  settings: DeductionSettings,
  quantities: Readonly<Record<DeductionMode, Big>>,
): DeductionLine[] {
  return listDeductionRules(settings)
    .filter(({ mode }) => quantities[mode].gt(0))
    .map((rule, index, rules) => {
      const { kind, name, mode, value } = rule;
      const quantity = quantities[mode];
      // Two deductions can share a name; each keeps its own line.
      const occurrence = rules
        .slice(0, index)
        .filter((other) => name && other.name === name).length;
      return {
        ...rule,
        category: 'deduction',
        key: `${kind}/${mode}/${value}/${occurrence}/${name}`,
        quantity,
        amount: mode === 'pctGross' ? calculatePercentOf(quantity, value) : quantity.times(value),
      };
    });
}
