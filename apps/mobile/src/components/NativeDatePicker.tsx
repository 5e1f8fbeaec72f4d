import { parseCalendarDate, toCalendarDate } from '@kilowage/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../locales/LocaleContext';
import type { DatePickerProps } from '../services/platform/types';
import { useTheme } from '../theme/ThemeContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

function getDateBounds({ minDate, maxDate }: DatePickerProps): {
  minimumDate: Date;
  maximumDate: Date;
} {
  return {
    minimumDate: parseCalendarDate(minDate).startOf('day').toDate(),
    maximumDate: parseCalendarDate(maxDate).endOf('day').toDate(),
  };
}

function AndroidDatePicker(props: DatePickerProps): null {
  // The imperative API opens the dialog once; the component would reopen it on every render.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getDateBounds(props),
      mode: 'date',
      value: parseCalendarDate(props.value).toDate(),
      onValueChange: (_event, date) => props.onSelect(toCalendarDate(date)),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { t, language } = useLocale();
  const { isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(props.value);
  // The inline picker also reports a change while the worker turns its month and year wheels.
  const doneButton = (
    <Button label={t('common.done')} onPress={() => props.onSelect(selectedDate)} />
  );
  return (
    <Sheet title={props.title} footer={doneButton} onClose={props.onCancel}>
      <DateTimePicker
        {...getDateBounds(props)}
        mode="date"
        display="inline"
        locale={language}
        themeVariant={isDark ? 'dark' : 'light'}
        value={parseCalendarDate(selectedDate).toDate()}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
