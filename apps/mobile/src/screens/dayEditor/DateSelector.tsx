import { getAdjacentDate } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { ErrorText } from '../../components/ErrorText';
import { Pager } from '../../components/Pager';
import { DatePicker } from '../../features/forms/DatePicker';
import { useToday } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLocale } from '../../locales/LocaleContext';
import type { DayEditorState } from './useDayEditor';

export function DateSelector({
  date,
  changeDate,
}: Pick<DayEditorState, 'date' | 'changeDate'>): ReactElement {
  const { t, formatDate } = useLocale();
  const { formatDay } = useDateLabels();
  const isToday = useToday() === date;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { runAction, errorMessage } = useAsyncAction(changeDate, 'errors.readMessage');
  const range = { start: date, end: date };
  return (
    <>
      <Pager
        title={isToday ? formatDate(date, 'today') : formatDay(date)}
        previous={{ label: t('dayEditor.previousDay'), value: getAdjacentDate(range, -1) }}
        next={{ label: t('dayEditor.nextDay'), value: getAdjacentDate(range, 1) }}
        onChange={runAction}
        onPressTitle={() => setIsPickerOpen(true)}
      />
      <ErrorText message={errorMessage} />
      {isPickerOpen && (
        <DatePicker
          title={t('common.chooseDate')}
          value={date}
          onSelect={runAction}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
