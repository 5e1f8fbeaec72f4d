import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import { useRootNavigation } from '../../navigation/routes';
import { useSyncStatusMessage } from './useSyncStatusMessage';

export function SyncStatusRow(): ReactElement {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const { syncNow } = useAccount();
  const { message, ...status } = useSyncStatusMessage();
  return (
    <ListRow
      {...status}
      subtitle={message}
      onPress={() => navigate('Sync')}
      accessory={<Button variant="link" label={t('sync.syncNow')} onPress={() => void syncNow()} />}
    />
  );
}
