import {
  addDays,
  comparePayStub,
  estimatePeriod,
  getDeductionSettings,
  getYear,
  getYearPeriodsRange,
  isDateInRange,
  isGoalForPeriod,
  MAX_STUB_DAY_COUNT,
  summarizeYear,
  type DateRange,
  type DayLog,
  type Goal,
  type PayEstimate,
  type PayProfile,
  type PayStub,
  type StubComparison,
  type YearSummary,
} from '@kilowage/core';
import type { RecordReader } from '../database/recordReader';
import { getProfile } from './profileEdits';

export interface CheckedStub {
  /** The stub's own dates, which a schedule change leaves as they are. */
  period: DateRange;
  stub: PayStub;
  comparison: StubComparison;
}

interface RangeRecords {
  /** Oldest first. */
  days: DayLog[];
  /** The stubs that end in the range. */
  stubs: CheckedStub[];
}

export interface PeriodRecords extends RangeRecords {
  period: DateRange;
  estimate: PayEstimate;
  goal: Goal | null;
}

export interface YearRecords extends RangeRecords, YearSummary {
  year: number;
}

function estimateRange(
  profile: PayProfile,
  days: readonly DayLog[],
  range: DateRange,
): PayEstimate {
  const daysInRange = days.filter(({ date }) => isDateInRange(date, range));
  return estimatePeriod(daysInRange, getDeductionSettings(profile, range));
}

async function loadRangeRecords(
  records: RecordReader,
  profile: PayProfile,
  range: DateRange,
): Promise<RangeRecords> {
  const candidateStubs = await records.listPayStubs({
    ...range,
    start: addDays(range.start, -MAX_STUB_DAY_COUNT),
  });
  const stubs = candidateStubs.filter(({ periodEnd }) => isDateInRange(periodEnd, range));
  const firstStubStart = stubs[0]?.periodStart ?? range.start;
  const days = await records.listDays({
    ...range,
    start: firstStubStart < range.start ? firstStubStart : range.start,
  });
  return {
    days: days.filter(({ date }) => date >= range.start),
    stubs: stubs.map((stub) => {
      const period = { start: stub.periodStart, end: stub.periodEnd };
      return {
        period,
        stub,
        comparison: comparePayStub(stub, estimateRange(profile, days, period)),
      };
    }),
  };
}

export async function loadPeriodRecords(
  records: RecordReader,
  period: DateRange,
): Promise<PeriodRecords> {
  const profile = await getProfile(records);
  const { days, stubs } = await loadRangeRecords(records, profile, period);
  const latestGoal = await records.findLatestGoal(period.start);
  const goal = latestGoal && isGoalForPeriod(latestGoal, period) ? latestGoal : null;
  return { period, days, stubs, goal, estimate: estimateRange(profile, days, period) };
}

export async function loadYearRecords(records: RecordReader, year: number): Promise<YearRecords> {
  const profile = await getProfile(records);
  const { days, stubs } = await loadRangeRecords(
    records,
    profile,
    getYearPeriodsRange(profile, year),
  );
  return {
    ...summarizeYear(profile, year, days),
    year,
    stubs,
    days: days.filter(({ date }) => getYear(date) === year),
  };
}
