import type { CalendarDate } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/Layout';
import { useShowToast } from '../../components/Toast';
import { DeleteDayDialog } from '../../features/days/DeleteDayDialog';
import { DatePicker } from '../../features/forms/DatePicker';
import { useAccount } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLocale } from '../../locales/LocaleContext';
import { RepeatSheet } from './RepeatSheet';
import type { DayEditorState } from './useDayEditor';

/** Repeat, move and delete. */
export function DayActions({ editor }: { editor: DayEditorState }): ReactElement {
  const { t } = useLocale();
  const { formatDay } = useDateLabels();
  const { readRecords } = useAccount();
  const showToast = useShowToast();
  const [overlay, setOverlay] = useState<'repeat' | 'move' | 'delete' | null>(null);
  const [occupiedDate, setOccupiedDate] = useState<CalendarDate | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const openRepeatSheet = editor.form.handleSubmit(() => setOverlay('repeat'));

  const moveAction = useAsyncAction(async (date: CalendarDate) => {
    if (date === editor.date) return;
    const isOccupied = (await readRecords((records) => records.findDay(date))) !== null;
    setOccupiedDate(isOccupied ? date : null);
    if (!isOccupied && (await editor.saveDay({ date })))
      showToast({ message: t('dayEditor.moved', { date: formatDay(date) }) });
  });

  return (
    <>
      <Button
        variant="tinted"
        icon="repeat"
        label={t('repeat.open')}
        onPress={() => void openRepeatSheet()}
      />
      <ErrorText
        message={
          moveAction.errorMessage ??
          (occupiedDate && t('dayEditor.dateOccupied', { date: formatDay(occupiedDate) }))
        }
      />
      {editor.savedDay && (
        <Row wrap>
          <Button
            flex
            variant="tinted"
            tone="goal"
            icon="calendar-outline"
            label={t('dayEditor.move')}
            onPress={() => setOverlay('move')}
          />
          <Button
            flex
            variant="tinted"
            tone="danger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setOverlay('delete')}
          />
        </Row>
      )}
      {overlay === 'repeat' && (
        <RepeatSheet date={editor.date} saveDay={editor.saveDay} onClose={closeOverlay} />
      )}
      {overlay === 'move' && (
        <DatePicker
          title={t('dayEditor.move')}
          value={editor.date}
          onSelect={moveAction.runAction}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && editor.savedDay && (
        <DeleteDayDialog
          day={editor.savedDay}
          onDeleted={editor.leaveScreen}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
