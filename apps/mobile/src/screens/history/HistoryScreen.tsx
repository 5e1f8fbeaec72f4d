import { getYear, isDateInRange } from '@kilowage/core';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { HourTiles } from '../../features/periods/HourTiles';
import { SyncRefreshControl } from '../../features/sync/SyncRefreshControl';
import { useToday } from '../../hooks/storeContexts';
import { useLoggedYears, useYearRecords } from '../../hooks/usePayRecords';
import { useLocale } from '../../locales/LocaleContext';
import { useRootNavigation } from '../../navigation/routes';
import { GrossChart } from './GrossChart';
import { PeriodRow } from './PeriodRow';
import { YearCard } from './YearCard';
import { YearPicker } from './YearPicker';

export function HistoryScreen(): ReactElement {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const today = useToday();
  const currentYear = getYear(today);
  // Null follows today into a new year.
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const year = selectedYear ?? currentYear;
  const query = useYearRecords(year);
  const yearsQuery = useLoggedYears();
  const loggedYears = yearsQuery.data ?? [];
  const records = yearsQuery.data && query.data;
  const rows = useMemo(() => [...(records?.periods ?? [])].reverse(), [records]);
  const [latestLoggedYear] = loggedYears;
  const years = [...new Set([currentYear, ...loggedYears])].sort((left, right) => right - left);
  const selectYear = (newYear: number): void =>
    setSelectedYear(newYear === currentYear ? null : newYear);

  return (
    <Screen
      isList
      header={
        <Header
          leading={<Icon name="bar-chart" tone="warning" size={26} />}
          title={t('tabs.History')}
          trailing={<YearPicker year={year} years={years} onChange={selectYear} />}
        />
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={({ period }) => period.start}
        renderItem={({ item, index }) => (
          <PeriodRow
            summary={item}
            year={records?.year ?? year}
            stubs={
              records?.stubs.filter(({ period }) => isDateInRange(period.end, item.period)) ?? []
            }
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          />
        )}
        refreshControl={<SyncRefreshControl />}
      >
        {!records && <LoadState {...(query.data ? yearsQuery : query)} />}
        {records && rows.length === 0 && (
          <MessageCard
            icon="bar-chart"
            tone="warning"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage', { year: records.year })}
          >
            {latestLoggedYear === undefined ? (
              <Button
                icon="add"
                label={t('dayEditor.newTitle')}
                onPress={() => navigate('DayEditor', { date: today })}
              />
            ) : (
              <Button
                label={t('history.showYear', { year: latestLoggedYear })}
                onPress={() => selectYear(latestLoggedYear)}
              />
            )}
          </MessageCard>
        )}
        {records && rows.length > 0 && (
          <>
            <YearCard
              year={records.year}
              total={records.total}
              isCurrentYear={records.year === currentYear}
            />
            <HourTiles estimate={records.total} />
            <GrossChart
              key={records.year}
              periods={records.periods}
              averageGross={records.averageGross}
            />
          </>
        )}
      </ScreenList>
    </Screen>
  );
}
