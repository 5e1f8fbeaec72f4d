import type { ReactElement } from 'react';
import { PendingScreen } from '../../features/forms/PendingScreen';
import { useCurrentPeriod } from '../../hooks/storeContexts';
import { usePeriodRecords } from '../../hooks/usePayRecords';
import { useInitialRecords } from '../../hooks/useRecordQuery';
import { useLocale } from '../../locales/LocaleContext';
import { GoalForm } from './GoalForm';

export function GoalScreen(): ReactElement {
  const { t } = useLocale();
  const period = useCurrentPeriod();
  const periodQuery = usePeriodRecords(period);
  const goalQuery = useInitialRecords({
    key: `latestGoal/${period.end}`,
    load: async (records) => ({ latestGoal: await records.findLatestGoal(period.end) }),
  });
  if (!periodQuery.data || !goalQuery.data)
    return (
      <PendingScreen title={t('goal.title')} query={periodQuery.data ? goalQuery : periodQuery} />
    );
  return <GoalForm records={periodQuery.data} latestGoal={goalQuery.data.latestGoal} />;
}
