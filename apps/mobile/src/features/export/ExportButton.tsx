import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../locales/LocaleContext';
import type { ExportScope } from '../../services/export/exportRecords';
import { ExportSheet } from './ExportSheet';

export function ExportButton({ scope }: { scope: ExportScope }): ReactElement {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('export.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet scope={scope} onClose={() => setIsOpen(false)} />}
    </>
  );
}
