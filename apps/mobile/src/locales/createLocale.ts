import { getYear, parseCalendarDate, type CalendarDate, type DateRange } from '@kilowage/core';
import dayjs from 'dayjs';
import 'dayjs/locale/es';
import { I18n } from 'i18n-js';
import { en } from './en';
import { es } from './es';
import type { Messages, Translate } from './messages';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
export type DateStyle = keyof Messages['dateFormats'];

export interface Locale {
  language: Language;
  t: Translate;
  formatDate(date: CalendarDate, style: DateStyle): string;
  formatTime(timestamp: string): string;
  /** `Nov 16 – 22`. The year is added unless `range` touches `contextYear`. */
  formatRange(range: DateRange, contextYear?: number): string;
}

export function createLocale(language: Language): Locale {
  const i18n = new I18n({ en, es }, { locale: language });
  const t: Translate = (key, values) => i18n.t(key, values);
  const formatDate: Locale['formatDate'] = (date, style) =>
    parseCalendarDate(date)
      .locale(language)
      .format(t(`dateFormats.${style}`));

  return {
    language,
    t,
    formatDate,
    formatTime: (timestamp) => dayjs(timestamp).locale(language).format(t('dateFormats.time')),
    formatRange({ start, end }, contextYear) {
      const isOneMonth = start.slice(0, 7) === end.slice(0, 7);
      const range = [
        formatDate(start, isOneMonth ? 'rangeStart' : 'monthDay'),
        formatDate(end, isOneMonth ? 'rangeEnd' : 'monthDay'),
      ].join(' – ');
      const isInContextYear = [start, end].some((date) => getYear(date) === contextYear);
      return isInContextYear ? range : t('common.rangeWithYear', { range, year: getYear(end) });
    },
  };
}
