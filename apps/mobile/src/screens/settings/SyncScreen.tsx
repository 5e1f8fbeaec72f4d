import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { MessageCard } from '../../components/MessageCard';
import { ErrorText } from '../../components/ErrorText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { ConflictCard } from '../../features/sync/ConflictCard';
import { describeRowKey } from '../../features/sync/describeRow';
import { describeSyncFailure } from '../../hooks/describeError';
import { useAccount, useSyncStore } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatRowId } from '../../services/database/rowCodec';
import { useSyncStatusMessage } from './useSyncStatusMessage';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { syncNow } = useAccount();
  const { status, failure, conflicts, rejectedChanges } = useSyncStore((state) => state);
  return (
    <Screen
      header={<BackHeader title={t('sync.title')} />}
      footer={
        <Button
          icon="sync"
          label={t('sync.syncNow')}
          isBusy={status === 'syncing'}
          onPress={() => void syncNow()}
        />
      }
    >
      <MessageCard {...useSyncStatusMessage()}>
        {status === 'error' && <ErrorText message={describeSyncFailure(t, failure)} />}
      </MessageCard>
      {conflicts.map((conflict) => (
        <ConflictCard key={conflict.changeId} conflict={conflict} />
      ))}
      {rejectedChanges.length > 0 && (
        <>
          <SectionLabel label={t('sync.rejectedTitle', { count: rejectedChanges.length })} />
          <ListCard>
            {rejectedChanges.map((change) => (
              <ListRow
                key={formatRowId(change)}
                icon="alert-circle"
                tone="danger"
                title={describeRowKey(locale, change)}
                subtitle={change.reason}
                onPress={
                  change.entity === 'dayLog'
                    ? () => navigation.navigate('DayEditor', { date: change.key })
                    : undefined
                }
              />
            ))}
          </ListCard>
        </>
      )}
      <Caption align="center">{t('sync.footnote')}</Caption>
    </Screen>
  );
}
