import Big from 'big.js';
import { mapHourKinds, type HourKind } from '../hourKinds';
import { sumDecimals, ZERO } from '../money';
import type { DeductionSettings } from '../schemas/deductions';
import type { PayableDay } from './dayPay';
import {
  createDeductionLines,
  createExtraLines,
  createHoursLines,
  listDeductionRules,
  mergePayLines,
  type DeductionLine,
  type ExtraLine,
  type HoursLine,
} from './payLines';

interface Earnings {
  hoursLines: HoursLine[];
  extraLines: ExtraLine[];
  hoursByKind: Record<HourKind, number>;
  payByKind: Record<HourKind, Big>;
  totalHours: number;
  extrasPay: Big;
  taxableGross: Big;
  nonTaxable: Big;
  gross: Big;
}

/** Every amount is exact, and `gross - deductions = takeHome`. */
export interface PayEstimate extends Earnings {
  dayCount: number;
  deductionLines: DeductionLine[];
  /** The sum of `deductionLines`, capped at the taxable gross of each period. */
  deductions: Big;
  takeHome: Big;
}

export function sumLineAmounts(lines: readonly { amount: Big }[]): Big {
  return sumDecimals(lines.map(({ amount }) => amount));
}

function summarizeEarnings(unmergedHours: HoursLine[], unmergedExtras: ExtraLine[]): Earnings {
  const hoursLines = mergePayLines(unmergedHours);
  const extraLines = mergePayLines(unmergedExtras);
  const linesByKind = mapHourKinds((kind) => hoursLines.filter((line) => line.kind === kind));
  const sumHours = (lines: HoursLine[]): number =>
    sumDecimals(lines.map(({ quantity }) => quantity)).toNumber();
  const extrasPay = sumLineAmounts(extraLines);
  const gross = sumLineAmounts(hoursLines).plus(extrasPay);
  const nonTaxable = sumLineAmounts(extraLines.filter(({ taxable }) => !taxable));
  return {
    hoursLines,
    extraLines,
    hoursByKind: mapHourKinds((kind) => sumHours(linesByKind[kind])),
    payByKind: mapHourKinds((kind) => sumLineAmounts(linesByKind[kind])),
    totalHours: sumHours(hoursLines),
    extrasPay,
    taxableGross: gross.minus(nonTaxable),
    nonTaxable,
    gross,
  };
}

function estimateDays(
  days: readonly PayableDay[],
  settings: DeductionSettings,
  periodCount: Big,
): PayEstimate {
  const earnings = summarizeEarnings(
    days.flatMap(createHoursLines),
    days.flatMap(createExtraLines),
  );
  const deductionLines = createDeductionLines(settings, {
    pctGross: earnings.taxableGross,
    perHour: new Big(earnings.totalHours),
    flatPerPeriod: periodCount,
  });
  const uncappedDeductions = sumLineAmounts(deductionLines);
  const deductions = uncappedDeductions.gt(earnings.taxableGross)
    ? earnings.taxableGross
    : uncappedDeductions;
  const takeHome = earnings.gross.minus(deductions);
  return { ...earnings, dayCount: days.length, deductionLines, deductions, takeHome };
}

/** Estimates the check for `days`, which are all the logged days of one pay period. */
export function estimatePeriod(
  days: readonly PayableDay[],
  settings: DeductionSettings,
): PayEstimate {
  return estimateDays(days, settings, new Big(days.length > 0 ? 1 : 0));
}

/** Estimates a subset of a period's days, without the period's flat deductions. */
export function estimatePartialPeriod(
  days: readonly PayableDay[],
  settings: DeductionSettings,
): PayEstimate {
  return estimateDays(days, settings, ZERO);
}

export function hasFlatDeductions(settings: DeductionSettings): boolean {
  return listDeductionRules(settings).some(({ mode }) => mode === 'flatPerPeriod');
}

export function sumEstimates(estimates: readonly PayEstimate[]): PayEstimate {
  return {
    ...summarizeEarnings(
      estimates.flatMap(({ hoursLines }) => hoursLines),
      estimates.flatMap(({ extraLines }) => extraLines),
    ),
    dayCount: estimates.reduce((total, { dayCount }) => total + dayCount, 0),
    deductionLines: mergePayLines(estimates.flatMap(({ deductionLines }) => deductionLines)),
    deductions: sumDecimals(estimates.map(({ deductions }) => deductions)),
    takeHome: sumDecimals(estimates.map(({ takeHome }) => takeHome)),
  };
}
