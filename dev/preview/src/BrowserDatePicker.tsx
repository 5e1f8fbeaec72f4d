import {
  getAdjacentDate,
  getMonthRange,
  getMostRecentMonday,
  isDateInRange,
  type CalendarDate,
} from '@kilowage/core';
import { MonthCalendar } from '@kilowage/mobile/src/components/MonthCalendar';
import { Pager } from '@kilowage/mobile/src/components/Pager';
import { Sheet } from '@kilowage/mobile/src/components/Sheet';
import { useLocale } from '@kilowage/mobile/src/locales/LocaleContext';
import type { DatePickerProps } from '@kilowage/mobile/src/services/platform/types';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DatePickerCell } from './DatePickerCell';

/** Fits six weeks, so that the month arrows keep their position in every month. */
const CALENDAR_HEIGHT = 304;

export function BrowserDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t, formatDate } = useLocale();
  const [month, setMonth] = useState(value);
  const selectableRange = { start: minDate, end: maxDate };

  function getAdjacentMonth(direction: -1 | 1): CalendarDate | null {
    const date = getAdjacentDate(getMonthRange(month), direction);
    return date && isDateInRange(date, selectableRange) ? date : null;
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <Pager
        title={formatDate(month, 'monthYear')}
        previous={{ label: t('common.previousMonth'), value: getAdjacentMonth(-1) }}
        next={{ label: t('common.nextMonth'), value: getAdjacentMonth(1) }}
        onChange={setMonth}
      />
      <View style={{ minHeight: CALENDAR_HEIGHT }}>
        <MonthCalendar
          month={month}
          weekStart={getMostRecentMonday(month)}
          renderDay={(date) => (
            <DatePickerCell
              date={date}
              isSelected={date === value}
              isDisabled={!isDateInRange(date, selectableRange)}
              onPress={() => onSelect(date)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}
