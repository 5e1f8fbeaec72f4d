import dayjs, { type Dayjs } from 'dayjs';
import { MAX_DATE, MIN_DATE } from './limits';

/** `YYYY-MM-DD` in the phone's time zone. String order is chronological order. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

/** The dates on which a day can be logged. */
export const SUPPORTED_DATE_RANGE: DateRange = { start: MIN_DATE, end: MAX_DATE };

/** Parses to local noon, because some daylight-saving transitions skip midnight. */
export function parseCalendarDate(date: CalendarDate): Dayjs {
  return dayjs(`${date}T12:00:00`);
}

/** Returns the date of `instant` in the local time zone. */
export function toCalendarDate(instant: Date | Dayjs | number): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(parseCalendarDate(date).add(dayCount, 'day'));
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return parseCalendarDate(end).diff(parseCalendarDate(start), 'day');
}

export function listDates({ start, end }: DateRange): CalendarDate[] {
  return Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) =>
    addDays(start, index),
  );
}

export function isDateInRange(date: CalendarDate, { start, end }: DateRange): boolean {
  return date >= start && date <= end;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(year: number): DateRange {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function getMonthRange(date: CalendarDate): DateRange {
  const day = parseCalendarDate(date);
  return { start: toCalendarDate(day.date(1)), end: toCalendarDate(day.date(day.daysInMonth())) };
}

/** Returns `date` itself when it is a Monday. */
export function getMostRecentMonday(date: CalendarDate): CalendarDate {
  return addDays(date, -((parseCalendarDate(date).day() + 6) % 7));
}
