import type { ReactElement, ReactNode } from 'react';
import { LoadState } from '../../components/LoadState';
import { MessageCard } from '../../components/MessageCard';
import { Sheet } from '../../components/Sheet';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { useLocale } from '../../locales/LocaleContext';
import {
  formatExportName,
  loadExportRecords,
  type ExportScope,
} from '../../services/export/exportRecords';
import { describeScope } from './describeScope';
import { ExportFormats } from './ExportFormats';

interface ExportSheetProps {
  scope: ExportScope;
  onClose(): void;
  /** A control that changes `scope`. */
  children?: ReactNode;
}

/** Sharing leaves it open: iOS cannot present the share sheet over a modal that is being dismissed. */
export function ExportSheet({ scope, onClose, children }: ExportSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { data: records, ...loadState } = useRecordQuery({
    key: `export/${formatExportName(scope)}`,
    load: (reader) => loadExportRecords(reader, scope),
  });
  const scopeLabel = describeScope(locale, records?.scope ?? scope);
  return (
    <Sheet title={t('export.title', { name: scopeLabel })} onClose={onClose}>
      {children}
      {!records && <LoadState {...loadState} />}
      {records && records.days.length > 0 && <ExportFormats records={records} />}
      {records?.days.length === 0 && (
        <MessageCard
          icon="time"
          tone="accent"
          title={t('export.emptyTitle')}
          message={t('export.emptyMessage', { name: scopeLabel })}
        />
      )}
    </Sheet>
  );
}
