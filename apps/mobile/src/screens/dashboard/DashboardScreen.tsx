import { countDaysBetween, getMultiplier, type HourKind } from '@kilowage/core';
import { memo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { DateGrid } from '../../components/DateGrid';
import { MessageCard } from '../../components/MessageCard';
import { Header } from '../../components/Header';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { LoadState } from '../../components/LoadState';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { DayCell } from '../../features/days/DayCell';
import { GoalCard } from '../../features/goals/GoalCard';
import { HourTiles } from '../../features/periods/HourTiles';
import { SyncRefreshControl } from '../../features/sync/SyncRefreshControl';
import { useCurrentPeriod, useProfile, useToday } from '../../hooks/storeContexts';
import { useDateLabels } from '../../hooks/useDateLabels';
import { usePeriodRecords } from '../../hooks/usePayRecords';
import { useLocale } from '../../locales/LocaleContext';
import { formatMultiplier } from '../../locales/units';
import { useRootNavigation } from '../../navigation/routes';
import type { PeriodRecords } from '../../services/records/recordQueries';
import { DashboardAlerts } from './DashboardAlerts';
import { DashboardSuggestions } from './DashboardSuggestions';
import { TakeHomeCard } from './TakeHomeCard';

/** Memoized, because the screen also renders on each change of focus and of query status. */
const PeriodOverview = memo(function PeriodOverview({
  period,
  days,
  estimate,
  goal,
}: PeriodRecords): ReactElement {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const profile = useProfile();

  /** Empty when the period's hours of `kind` were logged at different multipliers. */
  function describeMultiplier(kind: HourKind): string {
    const rates = days.filter((day) => day[`${kind}Hours`] > 0).map((day) => day.rateSnapshot);
    const labels = new Set(
      (rates.length > 0 ? rates : [profile]).map((source) =>
        formatMultiplier(getMultiplier(source, kind)),
      ),
    );
    return kind === 'reg' || labels.size > 1 ? '' : [...labels].join();
  }

  return (
    <>
      <TakeHomeCard period={period} estimate={estimate} />
      {days.length > 0 && <HourTiles estimate={estimate} getKindDetail={describeMultiplier} />}
      <Card padding="sm" testID="day-strip">
        <DateGrid
          range={period}
          renderDate={(date) => (
            <DayCell
              hasWeekday
              date={date}
              day={days.find((day) => day.date === date)}
              onPress={() => navigate('DayEditor', { date })}
            />
          )}
        />
      </Card>
      {days.length === 0 && (
        <MessageCard
          icon="time"
          tone="accent"
          title={t('pay.noShifts')}
          message={t('dashboard.emptyMessage')}
        />
      )}
      {goal ? (
        <GoalCard goal={goal} estimate={estimate} onPress={() => navigate('Goal')} />
      ) : (
        <ListCard>
          <ListRow
            icon="flag"
            tone="goal"
            title={t('dashboard.setGoal')}
            subtitle={t('dashboard.setGoalHint')}
            onPress={() => navigate('Goal')}
          />
        </ListCard>
      )}
      <DashboardSuggestions currentPeriod={period} />
    </>
  );
});

export function DashboardScreen(): ReactElement {
  const { t } = useLocale();
  const { formatPeriod } = useDateLabels();
  const { navigate } = useRootNavigation();
  const today = useToday();
  const period = useCurrentPeriod();
  const query = usePeriodRecords(period);
  const count = countDaysBetween(today, period.end);
  const periodLabel = (
    <Column accessible align="flex-end">
      <Text variant="caption" weight="semibold" isCompact>
        {formatPeriod(period)}
      </Text>
      <Caption isCompact>
        {count > 0 ? t('dashboard.daysLeft', { count }) : t('dashboard.lastDay')}
      </Caption>
    </Column>
  );
  return (
    <Screen
      header={
        <Header leading={<Logo size={34} />} title={t('common.appName')} trailing={periodLabel} />
      }
      footer={
        <Button
          icon="add"
          label={t('dayEditor.newTitle')}
          onPress={() => navigate('DayEditor', { date: today })}
        />
      }
      isFooterPlain
      refreshControl={<SyncRefreshControl />}
    >
      <DashboardAlerts />
      {query.data ? <PeriodOverview {...query.data} /> : <LoadState {...query} />}
    </Screen>
  );
}
