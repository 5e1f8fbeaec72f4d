import { countDaysBetween, type CalendarDate, type DayLog } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocale } from '../../locales/LocaleContext';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';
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
  const icon = useIsNarrowWindow() ? undefined : 'copy-outline';
  if (!source) return null;
  const isWithinWeek = countDaysBetween(source.date, date) < 7;
  const label = t('dayEditor.sameAs', {
    day: formatDate(source.date, isWithinWeek ? 'weekdayShort' : 'monthDay'),
  });
  return <Button variant="tinted" icon={icon} label={label} onPress={() => onCopy(source)} />;
}
