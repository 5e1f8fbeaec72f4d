import { getYear, type CalendarDate, type DateRange } from '@kilowage/core';
import { useLocale } from '../locales/LocaleContext';
import { useToday } from './storeContexts';

export interface DateLabels {
  formatDay(date: CalendarDate): string;
  formatPeriod(period: DateRange): string;
}

/** Labels that name the year only when it is not the current one. */
export function useDateLabels(): DateLabels {
  const { formatDate, formatRange } = useLocale();
  const currentYear = getYear(useToday());
  return {
    formatDay: (date) => formatDate(date, getYear(date) === currentYear ? 'day' : 'dayWithYear'),
    formatPeriod: (period) => formatRange(period, currentYear),
  };
}
