import { formatDecimal, type EntityName, type EntityRow } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import type { MessageKey, Translate } from '../../locales/messages';
import { joinDetails } from '../../locales/units';
import type { RestorePreview } from '../../services/backup/restorePlan';

const ENTITY_COUNT_KEYS: Record<EntityName, MessageKey> = {
  dayLog: 'restore.entityCounts.dayLog',
  goal: 'restore.entityCounts.goal',
  payStub: 'restore.entityCounts.payStub',
  payProfile: 'sync.profileRow',
};

function describeRowCounts(t: Translate, rows: readonly EntityRow[]): string {
  return joinDetails(
    Object.entries(ENTITY_COUNT_KEYS).map(([entity, messageKey]) => {
      const count = rows.filter((row) => row.entity === entity).length;
      return count > 0 && t(messageKey, { count, total: formatDecimal(count) });
    }),
  );
}

export function RestoreCounts({ preview }: { preview: RestorePreview }): ReactElement {
  const { t } = useLocale();
  const { newRows, identicalCount, differences } = preview;
  const tiles = [
    { category: 'new', tone: 'success', count: newRows.length },
    { category: 'identical', tone: 'neutral', count: identicalCount },
    { category: 'different', tone: 'warning', count: differences.length },
  ] as const;
  return (
    <>
      <Row align="stretch">
        {tiles.map(({ category, tone, count }) => (
          <Card key={category} tone={tone} padding="md" style={{ flex: 1 }}>
            <Text variant="small" weight="semibold" tone={tone} isCompact>
              {t(`restore.counts.${category}`)}
            </Text>
            <Figure value={formatDecimal(count)} testID={`restore-${category}-count`} />
          </Card>
        ))}
      </Row>
      {newRows.length > 0 && (
        <Text>{t('restore.additions', { rows: describeRowCounts(t, newRows) })}</Text>
      )}
    </>
  );
}
