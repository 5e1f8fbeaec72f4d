import type Big from 'big.js';
import { getYear, getYearRange, type CalendarDate, type DateRange } from './dates';
import { ZERO } from './money';
import type { PayableDay } from './pay/dayPay';
import { getDeductionSettings, type DeductionHistory } from './pay/deductionVersions';
import {
  estimatePartialPeriod,
  estimatePeriod,
  sumEstimates,
  type PayEstimate,
} from './pay/estimate';
import { getPayPeriod, groupDaysByPeriod } from './periods';
import type { PaySchedule } from './schemas/payProfile';

export interface PeriodSummary {
  period: DateRange;
  /** The whole period. */
  estimate: PayEstimate;
  /** The part that counts toward the year; the same object unless days lie in another year. */
  yearEstimate: PayEstimate;
}

export interface YearSummary {
  total: PayEstimate;
  /** The periods with a log in the year, oldest first. */
  periods: PeriodSummary[];
  averageGross: Big;
}

/** The year extended to whole pay periods: the days that `summarizeYear` needs. */
export function getYearPeriodsRange(schedule: PaySchedule, year: number): DateRange {
  const { start, end } = getYearRange(year);
  return { start: getPayPeriod(schedule, start).start, end: getPayPeriod(schedule, end).end };
}

export function summarizeYear(
  profile: PaySchedule & DeductionHistory,
  year: number,
  allDays: readonly (PayableDay & { date: CalendarDate })[],
): YearSummary {
  const periods = groupDaysByPeriod(profile, allDays).flatMap(
    ({ period, days }): PeriodSummary[] => {
      const daysInYear = days.filter(({ date }) => getYear(date) === year);
      if (daysInYear.length === 0) return [];
      const settings = getDeductionSettings(profile, period);
      const estimate = estimatePeriod(days, settings);
      if (daysInYear.length === days.length) return [{ period, estimate, yearEstimate: estimate }];

      // Flat deductions fall in the year of the period's last logged day.
      const hasLaterDay = days.some(({ date }) => getYear(date) > year);
      const estimateYearPart = hasLaterDay ? estimatePartialPeriod : estimatePeriod;
      return [{ period, estimate, yearEstimate: estimateYearPart(daysInYear, settings) }];
    },
  );
  const total = sumEstimates(periods.map(({ yearEstimate }) => yearEstimate));
  return {
    total,
    periods,
    averageGross: periods.length > 0 ? total.gross.div(periods.length) : ZERO,
  };
}
