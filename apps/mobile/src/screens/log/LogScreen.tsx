import { getPayPeriod, isDateInRange, type CalendarDate, type DayLog } from '@kilowage/core';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DeleteDayDialog } from '../../features/days/DeleteDayDialog';
import { SyncRefreshControl } from '../../features/sync/SyncRefreshControl';
import { useProfile, useToday } from '../../hooks/storeContexts';
import { usePeriodRecords } from '../../hooks/usePayRecords';
import { useLocale } from '../../locales/LocaleContext';
import { useRootNavigation } from '../../navigation/routes';
import { LogCalendar } from './LogCalendar';
import { PeriodPicker } from './PeriodPicker';
import { PeriodTotalsCard } from './PeriodTotalsCard';
import { SwipeableDayRow } from './SwipeableDayRow';

const LOG_VIEWS = ['list', 'calendar'] as const;

export function LogScreen(): ReactElement {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const today = useToday();
  const profile = useProfile();
  const [view, setView] = useState<(typeof LOG_VIEWS)[number]>('list');
  // Null follows today into each new period.
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const [dayToDelete, setDayToDelete] = useState<DayLog | null>(null);
  const date = selectedDate ?? today;
  const period = getPayPeriod(profile, date);
  const query = usePeriodRecords(period);
  const rows = useMemo(
    () => (view === 'list' ? [...(query.data?.days ?? [])].reverse() : []),
    [query.data, view],
  );
  const openEditor = useCallback(
    (editorDate: CalendarDate) => navigate('DayEditor', { date: editorDate }),
    [navigate],
  );
  const logNewDay = (): void => openEditor(isDateInRange(today, period) ? today : date);
  const selectDate = useCallback(
    (newDate: CalendarDate) => setSelectedDate(newDate === today ? null : newDate),
    [today],
  );
  const selectPeriod = (newDate: CalendarDate): void =>
    setSelectedDate(isDateInRange(today, getPayPeriod(profile, newDate)) ? null : newDate);

  return (
    <Screen
      isList
      header={
        <Header
          leading={<Icon name="calendar" tone="goal" size={26} />}
          title={t('tabs.Log')}
          trailing={<IconButton icon="add" label={t('log.addDay')} onPress={logNewDay} />}
        />
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => (
          <SwipeableDayRow day={item} onOpen={openEditor} onDelete={setDayToDelete} />
        )}
        refreshControl={<SyncRefreshControl />}
      >
        <SegmentedControl
          label={t('log.view')}
          options={LOG_VIEWS.map((value) => ({ value, label: t(`log.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {view === 'list' ? (
          <PeriodPicker date={date} period={period} onChange={selectPeriod} />
        ) : (
          <LogCalendar date={date} period={period} onChange={selectDate} onOpenDate={openEditor} />
        )}
        {query.data ? (
          <PeriodTotalsCard period={query.data.period} estimate={query.data.estimate} />
        ) : (
          <LoadState {...query} />
        )}
        {view === 'list' && query.data?.days.length === 0 && (
          <MessageCard
            icon="calendar"
            tone="goal"
            title={t('pay.noShifts')}
            message={t('log.emptyMessage')}
          >
            <Button icon="add" label={t('dayEditor.newTitle')} onPress={logNewDay} />
          </MessageCard>
        )}
      </ScreenList>
      {dayToDelete && <DeleteDayDialog day={dayToDelete} onClose={() => setDayToDelete(null)} />}
    </Screen>
  );
}
