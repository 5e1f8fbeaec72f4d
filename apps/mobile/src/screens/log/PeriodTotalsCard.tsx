import { formatCurrency, formatDecimal, type DateRange, type PayEstimate } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Statistic } from '../../components/Statistic';
import { useLocale } from '../../locales/LocaleContext';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function PeriodTotalsCard({
  period,
  estimate,
}: {
  period: DateRange;
  estimate: PayEstimate;
}): ReactElement {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  return (
    <Card
      tone="success"
      testID="period-totals"
      style={{ paddingVertical: spacing.md, paddingRight: spacing.md }}
      onPress={() => navigate('PeriodDetail', { period })}
    >
      <Row gap="xs">
        <Statistic
          isFocusable={false}
          label={t('pay.hours')}
          value={formatDecimal(estimate.totalHours)}
          widthRatio={0.6}
        />
        <Statistic
          isFocusable={false}
          label={t('pay.grossShort')}
          value={formatCurrency(estimate.gross)}
        />
        <Statistic
          isFocusable={false}
          label={t('pay.takeHomeShort')}
          value={formatCurrency(estimate.takeHome)}
        />
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}
