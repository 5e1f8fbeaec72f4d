import { useState, type ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { ErrorText } from '../../components/ErrorText';
import { ListCard } from '../../components/ListCard';
import { SectionLabel } from '../../components/SectionLabel';
import { FileActionRow } from '../../features/export/FileActionRow';
import { useAccount, useAppStores } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';
import { createBackupFile } from '../../services/backup/backupFormat';
import { readBackup } from '../../services/backup/readBackup';
import { previewRestore } from '../../services/backup/restorePlan';
import { RestoreErrorDialog } from './RestoreErrorDialog';
import { RestoreSheet, type OpenedBackup } from './RestoreSheet';

export function BackupSection(): ReactElement {
  const { t } = useLocale();
  const { files, clock } = useAppStores().services;
  const { readRecords } = useAccount();
  const [openedBackup, setOpenedBackup] = useState<OpenedBackup | null>(null);

  const saveAction = useAsyncAction(async () => {
    const rows = await readRecords((records) => records.listAllRows());
    await files.shareTextFile(createBackupFile(rows, clock.getTime()));
  }, 'export.failed');

  const openAction = useAsyncAction(async () => {
    const file = await files.pickFile();
    if (!file) return;
    const { createdAt, rows } = await readBackup(file);
    const preview = await readRecords((records) => previewRestore(records, rows));
    setOpenedBackup({ createdAt, preview });
  });

  return (
    <>
      <SectionLabel label={t('backup.title')} />
      <ListCard>
        <FileActionRow
          icon="archive"
          tone="success"
          title={t('backup.save')}
          subtitle={t('backup.saveHint')}
          isBusy={saveAction.isPending}
          onPress={saveAction.runAction}
        />
        <FileActionRow
          icon="arrow-undo"
          tone="warning"
          title={t('restore.title')}
          subtitle={t('restore.hint')}
          isBusy={openAction.isPending}
          onPress={openAction.runAction}
        />
      </ListCard>
      <ErrorText message={saveAction.errorMessage} />
      <Caption align="center">{t('backup.footnote')}</Caption>
      {Boolean(openAction.error) && <RestoreErrorDialog error={openAction.error} />}
      {openedBackup && <RestoreSheet {...openedBackup} onClose={() => setOpenedBackup(null)} />}
    </>
  );
}
