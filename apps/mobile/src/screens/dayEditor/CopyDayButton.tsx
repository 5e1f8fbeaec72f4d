import { countDaysBetween, type CalendarDate, type DayLog } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocale } from '../../locales/LocaleContext';
import { usePreviousDay } from './usePreviousDay';

export function CopyDayButton({
  date,
  onCopy,
}: {
  date: CalendarDate;
  onCopy(source: DayLog): void;
}): ReactElement | null {
  const { t, formatDate } = useLocale();
  const source = usePreviousDay(date);
  if (!source) return null;
  const isWithinWeek = countDaysBetween(source.date, date) < 7;
  const label = t('dayEditor.sameAs', {
    day: formatDate(source.date, isWithinWeek ? 'weekdayShort' : 'monthDay'),
  });
  return (
    <Button variant="tinted" icon="copy-outline" label={label} onPress={() => onCopy(source)} />
  );
}
