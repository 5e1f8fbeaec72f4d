import {
  formatCurrency,
  formatDecimal,
  HOUR_KINDS,
  type HourKind,
  type PayEstimate,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import { spacing } from '../../theme/tokens';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

interface HourTilesProps {
  estimate: PayEstimate;
  /** Text after the name of a kind, such as its multiplier. */
  getKindDetail?(kind: HourKind): string;
}

export function HourTiles({ estimate, getKindDetail }: HourTilesProps): ReactElement {
  const { t } = useLocale();
  const paddingHorizontal = useIsNarrowWindow() ? spacing.sm : spacing.md;
  return (
    <Row align="stretch">
      {HOUR_KINDS.map((kind) => (
        <Card
          key={kind}
          tone={kind}
          testID={`${kind}-tile`}
          style={{ flex: 1, paddingVertical: 10, paddingHorizontal }}
        >
          <Text variant="caption" weight="semibold" tone={kind} isCompact>
            {`${t(`hourKinds.${kind}`)} ${getKindDetail?.(kind) ?? ''}`.trim()}
          </Text>
          <Figure value={formatDecimal(estimate.hoursByKind[kind])} unit="h" />
          <Figure
            variant="caption"
            tone="neutral"
            value={formatCurrency(estimate.payByKind[kind])}
          />
        </Card>
      ))}
    </Row>
  );
}
