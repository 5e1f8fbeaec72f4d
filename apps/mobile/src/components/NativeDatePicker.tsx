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
  const getDates = useEffectEvent(() => ({
    ...getDateBounds(props),
    value: parseCalendarDate(props.value).toDate(),
  }));
  const reportResult = useEffectEvent((date?: Date) =>
    date ? props.onSelect(toCalendarDate(date)) : props.onCancel(),
  );
  // The imperative API opens the dialog once; the component would reopen it on every render.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode: 'date',
      onValueChange: (_event, date) => reportResult(date),
      onDismiss: () => reportResult(),
      onError: () => reportResult(),
    });
    // `dismiss` rejects when the activity is gone, and the dialog with it.
    return () => void DateTimePickerAndroid.dismiss('date').catch(() => undefined);
  }, []);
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
        // Its intrinsic width exceeds a screen that is 320 points wide.
        style={{ alignSelf: 'center', maxWidth: '100%' }}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
