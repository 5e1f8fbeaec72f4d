import { formatDecimal, formatRate } from '@kilowage/core';
import type { BigSource } from 'big.js';

// These unit symbols are the same in every supported language.

export function formatHours(hours: BigSource): string {
  return `${formatDecimal(hours)} h`;
}

export function formatMiles(miles: BigSource): string {
  return `${formatDecimal(miles)} mi`;
}

export function formatHourlyRate(rate: BigSource): string {
  return `${formatRate(rate)}/h`;
}

export function formatPercent(percent: BigSource): string {
  return `${formatDecimal(percent)}%`;
}

export function formatMultiplier(multiplier: BigSource): string {
  return `${formatDecimal(multiplier)}×`;
}

export function joinDetails(details: readonly (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
