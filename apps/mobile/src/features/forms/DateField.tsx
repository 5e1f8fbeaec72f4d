import type { CalendarDate } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../locales/LocaleContext';
import { DatePicker } from './DatePicker';

interface DateFieldProps {
  label: string;
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const { formatDate } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar"
          tone="goal"
          title={formatDate(value, 'dayWithYear')}
          subtitle={label}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
