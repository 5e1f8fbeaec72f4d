import type { ReactElement } from 'react';
import { PendingScreen } from '../../features/forms/PendingScreen';
import { useCurrentPeriod } from '../../hooks/storeContexts';
import { useInitialRecords } from '../../hooks/useRecordQuery';
import { useLocale } from '../../locales/LocaleContext';
import { loadPeriodRecords } from '../../services/records/recordQueries';
import { GoalForm } from './GoalForm';

export function GoalScreen(): ReactElement {
  const { t } = useLocale();
  const period = useCurrentPeriod();
  const query = useInitialRecords({
    key: `goalForm/${period.start}/${period.end}`,
    load: async (records) => ({
      records: await loadPeriodRecords(records, period),
      latestGoal: await records.findLatestGoal(period.end),
    }),
  });
  if (!query.data) return <PendingScreen title={t('goal.title')} query={query} />;
  return <GoalForm {...query.data} />;
}
