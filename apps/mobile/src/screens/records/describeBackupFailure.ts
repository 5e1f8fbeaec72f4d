import { describeRowKey } from '../../features/sync/describeRow';
import type { Locale } from '../../locales/createLocale';
import { describeValidationError } from '../../locales/describeValidationError';
import { joinDetails } from '../../locales/units';
import type { BackupFailure } from '../../services/backup/backupError';
import { MAX_BACKUP_MEGABYTES } from '../../services/backup/backupFormat';

export function describeBackupFailure(locale: Locale, failure: BackupFailure): string {
  const { t } = locale;
  switch (failure.kind) {
    case 'damagedRow':
      return t('restore.causes.damagedRow', {
        number: failure.rowNumber,
        location: joinDetails([failure.key, failure.fieldPath]) || t('restore.unreadableRow'),
        reason: describeValidationError(t, failure.issueMessage),
      });
    case 'duplicateRow':
      return t('restore.causes.duplicateRow', {
        number: failure.rowNumber,
        name: describeRowKey(locale, failure.rowKey),
      });
    default:
      return t(`restore.causes.${failure.kind}`, { limit: MAX_BACKUP_MEGABYTES });
  }
}
