import {
  getYear,
  type CalendarDate,
  type PayProfile,
  type PaySchedule,
  type RateSet,
} from '@kilowage/core';
import { deriveId } from './deterministicValues';

const BASE_CONTRACT_YEAR = 2026;
const BASE_RATE_CENTS = 5840;
const ANNUAL_RAISE_CENTS = 175;

export const DEMO_SCHEDULE: PaySchedule = { periodType: 'weekly', periodAnchor: '2024-01-01' };

export const STORM_RATE_SET: RateSet = {
  id: deriveId('rateSet/storm'),
  name: 'Storm',
  mode: 'addPercent',
  value: '10',
  ot1Mult: '1.5',
  ot2Mult: '2.5',
};

/** A contract year, and its raise, starts on June 1. */
export function getContractYear(date: CalendarDate): number {
  const year = getYear(date);
  return date >= `${year}-06-01` ? year : year - 1;
}

/** Returns the pay profile in force on `date`. */
export function createDemoProfile(date: CalendarDate): PayProfile {
  const raiseCount = getContractYear(date) - BASE_CONTRACT_YEAR;
  const rate = String((BASE_RATE_CENTS + raiseCount * ANNUAL_RAISE_CENTS) / 100);
  return {
    ...DEMO_SCHEDULE,
    regRate: rate,
    ot1Rate: rate,
    ot1Mult: '1.5',
    ot2Rate: rate,
    ot2Mult: '2',
    mileageRate: '0.725',
    rateSets: [STORM_RATE_SET],
    fedTaxPct: '14',
    stateTaxPct: '4.5',
    ficaPct: '7.65',
    otherWithholdPct: '0',
    duesMode: 'pctGross',
    duesValue: '2',
    namedDeductions: [
      { id: deriveId('deduction/401k'), name: '401(k)', mode: 'pctGross', value: '5' },
    ],
  };
}
