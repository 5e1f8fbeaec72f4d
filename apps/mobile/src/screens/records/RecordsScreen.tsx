import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../locales/LocaleContext';
import { BackupSection } from './BackupSection';
import { ExportSection } from './ExportSection';

export function RecordsScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen header={<BackHeader title={t('settings.records')} />}>
      <ExportSection />
      <BackupSection />
    </Screen>
  );
}
