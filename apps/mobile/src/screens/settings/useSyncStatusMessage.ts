import { toCalendarDate } from '@kilowage/core';
import type { MessageProps } from '../../components/MessageCard';
import { useSyncStore, useToday } from '../../hooks/storeContexts';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLocale } from '../../locales/LocaleContext';
import { joinDetails } from '../../locales/units';
import type { SyncStatus } from '../../services/sync/syncEngine';

const STATUS_BADGES: Readonly<Record<SyncStatus, Pick<MessageProps, 'icon' | 'tone'>>> = {
  idle: { icon: 'cloud-done', tone: 'success' },
  syncing: { icon: 'sync', tone: 'accent' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  error: { icon: 'alert-circle', tone: 'danger' },
};

export function useSyncStatusMessage(): MessageProps {
  const { t, formatTime } = useLocale();
  const { formatDay } = useDateLabels();
  const today = useToday();
  const { status, lastPulledAt, pendingCount } = useSyncStore((state) => state);

  function describeLastSync(timestamp: string): string {
    const date = toCalendarDate(new Date(timestamp));
    return t(date === today ? 'sync.lastSyncToday' : 'sync.lastSync', {
      date: formatDay(date),
      time: formatTime(timestamp),
    });
  }

  return {
    ...STATUS_BADGES[status],
    title: t('sync.statusTitle', { status: t(`sync.statuses.${status}`) }),
    message: joinDetails([
      lastPulledAt ? describeLastSync(lastPulledAt) : t('sync.neverSynced'),
      pendingCount > 0 && t('sync.pendingCount', { count: pendingCount }),
    ]),
  };
}
