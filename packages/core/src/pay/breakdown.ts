import type Big from 'big.js';
import { roundToCents, sumDecimals, ZERO } from '../money';
import { sumLineAmounts, type PayEstimate } from './estimate';
import type { PayLine } from './payLines';

/** `deductionCap` returns the part of the deductions that exceeds taxable gross. */
export interface AdjustmentLine {
  category: 'adjustment';
  key: 'rounding' | 'deductionCap';
  amount: Big;
}

/** `amount` is signed: a deduction is negative. */
export type BreakdownLine = PayLine | AdjustmentLine;

export interface BreakdownSection {
  totalKey: 'taxableGross' | 'takeHome';
  lines: BreakdownLine[];
  total: Big;
}

function createAdjustmentLines(key: AdjustmentLine['key'], amount: Big): AdjustmentLine[] {
  return amount.eq(0) ? [] : [{ category: 'adjustment', key, amount }];
}

function appendRoundingLine(
  openingAmount: Big,
  lines: BreakdownLine[],
  total: Big,
): BreakdownLine[] {
  const amounts = [openingAmount, ...lines.map(({ amount }) => amount)];
  const difference = roundToCents(total).minus(sumDecimals(amounts.map(roundToCents)));
  return [...lines, ...createAdjustmentLines('rounding', difference)];
}

/**
 * Lays `estimate` out like a pay stub. As displayed, the first section's lines add up to taxable
 * gross, and taxable gross plus the second section's lines is take-home.
 */
export function createBreakdown(estimate: PayEstimate): BreakdownSection[] {
  const { hoursLines, extraLines, deductionLines, taxableGross, deductions, takeHome } = estimate;
  const taxableLines = [...hoursLines, ...extraLines.filter(({ taxable }) => taxable)];
  const takeHomeLines = [
    ...deductionLines.map((line) => ({ ...line, amount: line.amount.neg() })),
    ...createAdjustmentLines('deductionCap', sumLineAmounts(deductionLines).minus(deductions)),
    ...extraLines.filter(({ taxable }) => !taxable),
  ];
  return [
    {
      totalKey: 'taxableGross',
      total: taxableGross,
      lines: appendRoundingLine(ZERO, taxableLines, taxableGross),
    },
    {
      totalKey: 'takeHome',
      total: takeHome,
      lines: appendRoundingLine(taxableGross, takeHomeLines, takeHome),
    },
  ];
}
