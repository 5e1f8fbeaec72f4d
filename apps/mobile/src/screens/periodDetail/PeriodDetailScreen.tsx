import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { MessageCard } from '../../components/MessageCard';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { DayRow } from '../../features/days/DayRow';
import { ExportButton } from '../../features/export/ExportButton';
import { PendingScreen } from '../../features/forms/PendingScreen';
import { GoalCard } from '../../features/goals/GoalCard';
import { useToday } from '../../hooks/storeContexts';
import { useDateLabels } from '../../hooks/useDateLabels';
import { usePeriodRecords } from '../../hooks/usePayRecords';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { BreakdownCards } from './BreakdownCards';
import { EstimateCard } from './EstimateCard';
import { StubLinks } from './StubLinks';

export function PeriodDetailScreen({
  route,
  navigation,
}: ScreenProps<'PeriodDetail'>): ReactElement {
  const { t } = useLocale();
  const { period } = route.params;
  const title = useDateLabels().formatPeriod(period);
  const hasEnded = period.end < useToday();
  const query = usePeriodRecords(period);
  if (!query.data) return <PendingScreen title={title} query={query} />;
  const { days, estimate, goal, stubs } = query.data;
  return (
    <Screen
      isList
      header={
        <BackHeader
          title={title}
          trailing={days.length > 0 && <ExportButton scope={{ period }} />}
        />
      }
    >
      <ScreenList
        data={[...days].reverse()}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => (
          <Column style={{ marginBottom: spacing.sm }}>
            <DayRow
              day={item}
              onPress={() => navigation.navigate('DayEditor', { date: item.date })}
            />
          </Column>
        )}
      >
        <EstimateCard estimate={estimate} />
        <StubLinks period={period} stubs={stubs} />
        {days.length > 0 ? (
          <BreakdownCards estimate={estimate} />
        ) : (
          <MessageCard
            icon="time"
            tone="accent"
            title={t('pay.noShifts')}
            message={t('log.emptyMessage')}
          />
        )}
        {goal && <GoalCard goal={goal} estimate={estimate} hasEnded={hasEnded} />}
        {days.length > 0 && <SectionLabel label={t('breakdown.days')} />}
      </ScreenList>
    </Screen>
  );
}
