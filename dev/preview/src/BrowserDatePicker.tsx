import type { DatePickerProps } from '@kilowage/mobile/src/services/platform/types';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { Calendar } from 'react-native-calendars';

export function BrowserDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <Modal aria-label={title} onRequestClose={onCancel}>
      <Calendar
        current={value}
        minDate={minDate}
        maxDate={maxDate}
        markedDates={{ [value]: { selected: true } }}
        onDayPress={(day) => onSelect(day.dateString)}
      />
    </Modal>
  );
}
