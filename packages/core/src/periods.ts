import {
  addDays,
  countDaysBetween,
  getMonthRange,
  isDateInRange,
  SUPPORTED_DATE_RANGE,
  type CalendarDate,
  type DateRange,
} from './dates';
import type { PaySchedule } from './schemas/payProfile';

const PERIOD_DAY_COUNTS = { weekly: 7, biweekly: 14 } as const;

export function getPayPeriod(
  { periodType, periodAnchor }: PaySchedule,
  date: CalendarDate,
): DateRange {
  if (periodType === 'semimonthly') {
    const month = getMonthRange(date);
    const fifteenth = addDays(month.start, 14);
    return date <= fifteenth
      ? { start: month.start, end: fifteenth }
      : { start: addDays(fifteenth, 1), end: month.end };
  }
  const dayCount = PERIOD_DAY_COUNTS[periodType];
  const periodIndex = Math.floor(countDaysBetween(periodAnchor, date) / dayCount);
  const start = addDays(periodAnchor, periodIndex * dayCount);
  return { start, end: addDays(start, dayCount - 1) };
}

/** Returns the date just before or after `range`, or null outside the supported dates. */
export function getAdjacentDate(range: DateRange, direction: 1 | -1): CalendarDate | null {
  const date = addDays(direction > 0 ? range.end : range.start, direction);
  return isDateInRange(date, SUPPORTED_DATE_RANGE) ? date : null;
}

export interface PeriodGroup<Day> {
  period: DateRange;
  days: Day[];
}

/** Returns the periods that contain at least one of `days`; periods and days are oldest first. */
export function groupDaysByPeriod<Day extends { date: CalendarDate }>(
  schedule: PaySchedule,
  days: readonly Day[],
): PeriodGroup<Day>[] {
  const groups: PeriodGroup<Day>[] = [];
  for (const day of [...days].sort((left, right) => (left.date < right.date ? -1 : 1))) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && day.date <= lastGroup.period.end) lastGroup.days.push(day);
    else groups.push({ period: getPayPeriod(schedule, day.date), days: [day] });
  }
  return groups;
}
