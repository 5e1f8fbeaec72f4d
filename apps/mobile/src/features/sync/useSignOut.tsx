import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAccount, useSessionStore } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';

interface SignOutFlow {
  /** Syncs, then asks for confirmation with the number of changes that remain. */
  requestSignOut(): void;
  isSyncing: boolean;
  signOutDialog: ReactNode;
}

export function useSignOut(): SignOutFlow {
  const { t } = useLocale();
  const { syncNow, syncStore } = useAccount();
  const [pendingCount, setPendingCount] = useState<number | null>(null);
  const signOutAction = useAsyncAction(useSessionStore(({ signOut }) => signOut));
  const syncAction = useAsyncAction(async () => {
    if (syncStore.getState().pendingCount > 0) await syncNow();
    setPendingCount(syncStore.getState().pendingCount);
  });
  return {
    requestSignOut: syncAction.runAction,
    isSyncing: syncAction.isPending,
    signOutDialog: pendingCount !== null && (
      <ConfirmDialog
        icon="log-out"
        title={t('account.signOutTitle')}
        message={
          pendingCount > 0
            ? t('account.signOutUnsynced', { count: pendingCount })
            : t('account.signOutSynced')
        }
        confirmLabel={t('account.signOut')}
        isBusy={signOutAction.isPending}
        error={signOutAction.errorMessage}
        onConfirm={signOutAction.runAction}
        onCancel={() => setPendingCount(null)}
      />
    ),
  };
}
