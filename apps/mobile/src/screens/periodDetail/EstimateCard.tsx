import { formatCurrency, formatDecimal, type PayEstimate } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';

export function EstimateCard({ estimate }: { estimate: PayEstimate }): ReactElement {
  const { t } = useLocale();
  return (
    <Card tone="success">
      <Text variant="label" tone="success">
        {t('pay.estimatedTakeHome')}
      </Text>
      <Figure variant="hero" value={formatCurrency(estimate.takeHome)} testID="detail-take-home" />
      <Caption>
        {t('breakdown.summary', {
          gross: formatCurrency(estimate.gross),
          hours: formatDecimal(estimate.totalHours),
          days: t('common.dayCount', { count: estimate.dayCount }),
        })}
      </Caption>
    </Card>
  );
}
