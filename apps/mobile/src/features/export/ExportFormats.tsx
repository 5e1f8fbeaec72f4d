import { formatCurrency, formatDecimal } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { Statistic } from '../../components/Statistic';
import { useAccount, useAppStores, useToday } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';
import { createCsv } from '../../services/export/createCsv';
import { formatExportName, type ExportRecords } from '../../services/export/exportRecords';
import { FileActionRow } from './FileActionRow';
import { renderStatement } from './statement/renderStatement';

const FORMAT_OPTIONS = [
  { format: 'pdf', icon: 'document-text', tone: 'accent' },
  { format: 'csv', icon: 'grid', tone: 'success' },
] as const;
type ExportFormat = (typeof FORMAT_OPTIONS)[number]['format'];

/** What an export of `records` holds, and a row that shares it in each format. */
export function ExportFormats({ records }: { records: ExportRecords }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { files } = useAppStores().services;
  const { email } = useAccount();
  const today = useToday();
  const [activeFormat, setActiveFormat] = useState<ExportFormat>();
  const { dayCount, totalHours, gross } = records.estimate;
  const shareAction = useAsyncAction(async (format: ExportFormat) => {
    setActiveFormat(format);
    const fileName = `${formatExportName(records.scope)}.${format}`;
    return format === 'pdf'
      ? files.sharePdf({ fileName, html: renderStatement(locale, { ...records, email, today }) })
      : files.shareTextFile({
          fileName,
          mimeType: 'text/csv',
          content: createCsv(t, records.days),
        });
  }, 'export.failed');

  return (
    <>
      <Card>
        <Row>
          <Statistic label={t('breakdown.days')} value={formatDecimal(dayCount)} />
          <Statistic label={t('pay.hours')} value={formatDecimal(totalHours)} widthRatio={1.4} />
          <Statistic label={t('pay.grossShort')} value={formatCurrency(gross)} widthRatio={2} />
        </Row>
      </Card>
      {FORMAT_OPTIONS.map(({ format, icon, tone }) => (
        <ListCard key={format} tone={tone}>
          <FileActionRow
            icon={icon}
            tone={tone}
            title={t(`export.formats.${format}`)}
            subtitle={t(`export.formatHints.${format}`)}
            isBusy={shareAction.isPending && format === activeFormat}
            onPress={() => shareAction.runAction(format)}
          />
        </ListCard>
      ))}
      <ErrorText message={shareAction.errorMessage} />
      <Caption align="center">{t('export.footnote')}</Caption>
    </>
  );
}
