import { MAX_DATE, MIN_DATE, type CalendarDate } from '@kilowage/core';
import type { ReactElement } from 'react';
import { useAppStores } from '../../hooks/storeContexts';

interface DatePickerProps {
  title: string;
  value: CalendarDate;
  onSelect(date: CalendarDate): void;
  /** Called on cancellation, and before `onSelect`. */
  onClose(): void;
}

/** The platform's date picker. It is open while mounted. */
export function DatePicker({ onSelect, onClose, ...props }: DatePickerProps): ReactElement {
  const { DatePicker: PlatformDatePicker } = useAppStores().services;
  return (
    <PlatformDatePicker
      {...props}
      minDate={MIN_DATE}
      maxDate={MAX_DATE}
      onCancel={onClose}
      onSelect={(date) => {
        onClose();
        onSelect(date);
      }}
    />
  );
}
