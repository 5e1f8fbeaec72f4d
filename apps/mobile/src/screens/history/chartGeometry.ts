import { formatDecimal } from '@kilowage/core';

export const PLOT_HEIGHT = 128;
/** The width of one bar's touch target. */
export const MIN_SLOT_WIDTH = 26;
export const MAX_SLOT_WIDTH = 72;

const AXIS_STEPS = [1, 2, 3, 4, 5, 6, 8, 10];

/** The smallest round amount that is at least `maxValue`. */
export function calculateAxisMaximum(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(maxValue, 10)));
  return magnitude * (AXIS_STEPS.find((step) => step * magnitude >= maxValue) ?? 10);
}

/** `$500`, `$2.5k` or `$1M`. */
export function formatAxisLabel(value: number): string {
  if (value >= 1_000_000) return `$${formatDecimal(value / 1_000_000)}M`;
  return value >= 1000 ? `$${formatDecimal(value / 1000)}k` : `$${formatDecimal(value)}`;
}
