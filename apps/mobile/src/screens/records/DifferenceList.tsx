import { formatDecimal } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { describeRowData, describeRowKey } from '../../features/sync/describeRow';
import { useLocale } from '../../locales/LocaleContext';
import { joinDetails } from '../../locales/units';
import {
  RESTORE_SIDES,
  type RestoreSide,
  type RowDifference,
} from '../../services/backup/restorePlan';
import { formatRowId } from '../../services/database/rowCodec';
import { spacing } from '../../theme/tokens';

const PAGE_SIZE = 20;

function DifferenceRow({
  difference,
  winner,
}: {
  difference: RowDifference;
  winner: RestoreSide;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const summaries = RESTORE_SIDES.map((side) =>
    describeRowData(locale, difference[side], difference[side].data),
  );
  return (
    <Column accessible gap="xs" testID="restore-difference" style={{ paddingVertical: spacing.md }}>
      <Text variant="label">{describeRowKey(locale, difference.backup)}</Text>
      {RESTORE_SIDES.map((side, index) => {
        const isKept = side === winner;
        const tone = isKept ? 'success' : 'neutral';
        return (
          <Row key={side} align="flex-start">
            <Icon name={isKept ? 'checkmark' : 'close'} tone={tone} size={18} />
            <Column flex>
              <Caption weight="semibold" tone={tone}>
                {joinDetails([t(`restore.sides.${side}`), isKept && t('restore.kept')])}
              </Caption>
              <Caption numberOfLines={4}>{summaries[index]}</Caption>
            </Column>
          </Row>
        );
      })}
      {summaries[0] === summaries[1] && <Caption>{t('restore.hiddenDifference')}</Caption>}
    </Column>
  );
}

export function DifferenceList({
  differences,
  winner,
}: {
  differences: readonly RowDifference[];
  winner: RestoreSide;
}): ReactElement {
  const { t } = useLocale();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = differences.length - visibleCount;
  return (
    <ListCard>
      {differences.slice(0, visibleCount).map((difference) => (
        <DifferenceRow
          key={formatRowId(difference.backup)}
          difference={difference}
          winner={winner}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('restore.showMore', { total: formatDecimal(hiddenCount) })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
