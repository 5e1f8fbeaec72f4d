import {
  getPayPeriod,
  isDateInRange,
  listDates,
  parseCalendarDate,
  SUPPORTED_DATE_RANGE,
  type CalendarDate,
} from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { ChipGroup } from '../../components/ChipGroup';
import { DateGrid } from '../../components/DateGrid';
import { LoadState } from '../../components/LoadState';
import { Sheet } from '../../components/Sheet';
import { useShowToast } from '../../components/Toast';
import { ActionButton } from '../../features/forms/ActionButton';
import { useProfile } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePeriodRecords } from '../../hooks/usePayRecords';
import { useLocale } from '../../locales/LocaleContext';
import { RepeatDateCell } from './RepeatDateCell';
import type { DayEditorState } from './useDayEditor';

const SHORTCUTS = ['weekdays', 'everyDay'] as const;

function isWeekday(date: CalendarDate): boolean {
  return parseCalendarDate(date).day() % 6 !== 0;
}

export function RepeatSheet({
  date,
  saveDay,
  onClose,
}: Pick<DayEditorState, 'date' | 'saveDay'> & { onClose(): void }): ReactElement {
  const { t } = useLocale();
  const showToast = useShowToast();
  const period = getPayPeriod(useProfile(), date);
  const query = usePeriodRecords(period);
  const [selectedDates, setSelectedDates] = useState<CalendarDate[]>([]);
  const isLogged = (candidate: CalendarDate): boolean =>
    query.data?.days.some((day) => day.date === candidate) ?? true;
  const openDates = listDates(period).filter(
    (candidate) =>
      candidate !== date && !isLogged(candidate) && isDateInRange(candidate, SUPPORTED_DATE_RANGE),
  );
  const repeatDates = openDates.filter((candidate) => selectedDates.includes(candidate));
  const datesByShortcut = { weekdays: openDates.filter(isWeekday), everyDay: openDates };
  const count = repeatDates.length + 1;

  const saveAction = useAsyncAction(async () => {
    if (await saveDay({ repeatDates })) showToast({ message: t('repeat.saved', { count }) });
    onClose();
  });

  function toggleDate(toggledDate: CalendarDate): void {
    setSelectedDates(
      repeatDates.includes(toggledDate)
        ? repeatDates.filter((other) => other !== toggledDate)
        : [...repeatDates, toggledDate],
    );
  }

  return (
    <Sheet
      title={t('repeat.open')}
      onClose={onClose}
      footer={<ActionButton action={saveAction} label={t('repeat.submit', { count })} />}
    >
      <ChipGroup
        isPresetRow
        label={t('common.presets')}
        options={SHORTCUTS.map((value) => ({ value, label: t(`repeat.${value}`) }))}
        value={
          SHORTCUTS.find(
            (shortcut) => count > 1 && datesByShortcut[shortcut].join() === repeatDates.join(),
          ) ?? null
        }
        onChange={(shortcut) =>
          setSelectedDates(
            listDates(period).filter(
              (candidate) => shortcut === 'everyDay' || isWeekday(candidate),
            ),
          )
        }
      />
      {query.data ? (
        <DateGrid
          range={period}
          renderDate={(cellDate) => (
            <RepeatDateCell
              date={cellDate}
              isSelected={cellDate === date || repeatDates.includes(cellDate)}
              isLogged={cellDate !== date && isLogged(cellDate)}
              isDisabled={!openDates.includes(cellDate)}
              onToggle={toggleDate}
            />
          )}
        />
      ) : (
        <LoadState {...query} />
      )}
      <Caption>{t('repeat.hint')}</Caption>
    </Sheet>
  );
}
