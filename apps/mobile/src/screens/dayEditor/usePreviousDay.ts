import type { CalendarDate, DayLog } from '@kilowage/core';
import { useRecordQuery } from '../../hooks/useRecordQuery';

/** The nearest logged day before `date`. */
export function usePreviousDay(date: CalendarDate): DayLog | undefined {
  return useRecordQuery({
    key: `dayBefore/${date}`,
    load: (records) => records.listDaysBefore(date, 1),
  }).data?.[0];
}
