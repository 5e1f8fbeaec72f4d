import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useLocale } from '../../locales/LocaleContext';
import { BackupError } from '../../services/backup/backupError';
import { describeBackupFailure } from './describeBackupFailure';

/** Says why a picked file cannot be restored. It is open from mounting until it is dismissed. */
export function RestoreErrorDialog({ error }: { error: unknown }): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const [isDismissed, setIsDismissed] = useState(false);
  const dismissDialog = (): void => setIsDismissed(true);
  if (isDismissed) return null;
  const cause =
    error instanceof BackupError
      ? describeBackupFailure(locale, error.failure)
      : t('restore.causes.readFailed');
  return (
    <Dialog
      icon="warning"
      tone="danger"
      title={t('restore.errorTitle')}
      message={t('restore.errorMessage', { cause })}
      onCancel={dismissDialog}
    >
      <Button variant="secondary" label={t('common.close')} onPress={dismissDialog} />
    </Dialog>
  );
}
