import { formatDecimal } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { Column } from '../../components/Layout';
import { Spinner } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { useSignOut } from '../../features/sync/useSignOut';
import { describeSyncFailure } from '../../hooks/describeError';
import { useAccount, useSyncStore } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';

/** Shown after a sign-in until a pull has delivered a profile or shown that there is none. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useLocale();
  const { syncNow } = useAccount();
  const { status, failure, transferredCount } = useSyncStore((state) => state);
  const { requestSignOut, signOutDialog } = useSignOut();
  const progress =
    transferredCount > 0
      ? t('sync.firstSyncProgress', { total: formatDecimal(transferredCount) })
      : t('sync.firstSyncStart');
  return (
    <Screen>
      <Column flex justify="center">
        {status === 'offline' || status === 'error' ? (
          <MessageCard
            icon="cloud-offline"
            tone="warning"
            title={t('sync.firstSyncFailed')}
            message={describeSyncFailure(t, failure)}
          >
            <Button icon="refresh" label={t('common.tryAgain')} onPress={() => void syncNow()} />
            <Button variant="link" label={t('account.signOut')} onPress={requestSignOut} />
          </MessageCard>
        ) : (
          <MessageCard
            icon="cloud-download"
            tone="accent"
            title={t('sync.firstSyncTitle')}
            message={progress}
          >
            <Spinner />
          </MessageCard>
        )}
      </Column>
      {signOutDialog}
    </Screen>
  );
}
