import { hasRegularRate } from '@kilowage/core';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ConflictCard } from '../../features/sync/ConflictCard';
import { useProfile, useSyncStore } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import { useRootNavigation } from '../../navigation/routes';

/** What needs the worker's attention, shown above the figures. */
export function DashboardAlerts(): ReactElement {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const profile = useProfile();
  const conflict = useSyncStore(({ conflicts }) => conflicts[0]);
  const rejectedCount = useSyncStore(({ rejectedChanges }) => rejectedChanges.length);
  return (
    <>
      {conflict && <ConflictCard key={conflict.changeId} conflict={conflict} />}
      {rejectedCount > 0 && (
        <ListCard tone="danger">
          <ListRow
            icon="cloud-offline"
            tone="danger"
            title={t('sync.rejectedTitle', { count: rejectedCount })}
            subtitle={t('sync.rejectedHint')}
            onPress={() => navigate('Sync')}
          />
        </ListCard>
      )}
      {!hasRegularRate(profile) && (
        <ListCard tone="warning">
          <ListRow
            icon="cash"
            tone="warning"
            title={t('dashboard.addRate')}
            subtitle={t('dashboard.addRateHint')}
            onPress={() => navigate('Rates')}
          />
        </ListCard>
      )}
    </>
  );
}
