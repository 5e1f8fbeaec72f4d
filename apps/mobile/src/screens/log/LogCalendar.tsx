import {
  getAdjacentDate,
  getMonthRange,
  getMostRecentMonday,
  getTotalHours,
  isDateInRange,
  type CalendarDate,
} from '@kilowage/core';
import { useCallback, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { LoadState } from '../../components/LoadState';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Pager } from '../../components/Pager';
import { SectionLabel } from '../../components/SectionLabel';
import { DayCell } from '../../features/days/DayCell';
import { DatePicker } from '../../features/forms/DatePicker';
import { useProfile, useToday } from '../../hooks/storeContexts';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { useLocale } from '../../locales/LocaleContext';
import { formatHours, joinDetails } from '../../locales/units';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import type { PeriodSelection } from './PeriodPicker';

export function LogCalendar({
  date,
  period,
  onChange,
  onOpenDate,
}: PeriodSelection & { onOpenDate(date: CalendarDate): void }): ReactElement {
  const { t, formatDate } = useLocale();
  const { formatPeriod } = useDateLabels();
  const highlightColor = useTheme().tones.goal.tint;
  const { periodType } = useProfile();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const month = getMonthRange(date);
  const query = useRecordQuery({
    key: `month/${month.start}`,
    load: (records) => records.listDays(month),
  });
  const days = query.data ?? [];
  const totalHours = days.reduce((total, day) => total + getTotalHours(day), 0);

  function getHighlightStyle(cellDate: CalendarDate): ViewStyle | undefined {
    if (!isDateInRange(cellDate, period)) return undefined;
    const startRadius = cellDate === period.start ? radius.control : 0;
    const endRadius = cellDate === period.end ? radius.control : 0;
    return {
      backgroundColor: highlightColor,
      borderTopLeftRadius: startRadius,
      borderBottomLeftRadius: startRadius,
      borderTopRightRadius: endRadius,
      borderBottomRightRadius: endRadius,
    };
  }

  const openDate = useCallback(
    (cellDate: CalendarDate) => {
      onChange(cellDate);
      onOpenDate(cellDate);
    },
    [onChange, onOpenDate],
  );

  if (!query.data) return <LoadState {...query} />;
  return (
    <>
      <Pager
        title={formatDate(date, 'monthYear')}
        subtitle={joinDetails([
          t('common.dayCount', { count: days.length }),
          formatHours(totalHours),
        ])}
        previous={{ label: t('common.previousMonth'), value: getAdjacentDate(month, -1) }}
        next={{ label: t('common.nextMonth'), value: getAdjacentDate(month, 1) }}
        onChange={(newDate) =>
          onChange(isDateInRange(today, getMonthRange(newDate)) ? today : newDate)
        }
        onPressTitle={() => setIsPickerOpen(true)}
      />
      <Card padding="sm" testID="log-calendar">
        <MonthCalendar
          month={date}
          weekStart={periodType === 'semimonthly' ? getMostRecentMonday(date) : period.start}
          renderDay={(cellDate) => (
            <View style={getHighlightStyle(cellDate)}>
              <DayCell
                date={cellDate}
                day={days.find((day) => day.date === cellDate)}
                onPress={openDate}
              />
            </View>
          )}
        />
      </Card>
      <SectionLabel label={formatPeriod(period)} />
      {isPickerOpen && (
        <DatePicker
          title={t('common.chooseDate')}
          value={date}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
