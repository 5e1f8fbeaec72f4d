import { formatCurrency, type PayEstimate } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import { formatHours } from '../../locales/units';
import { useRootNavigation } from '../../navigation/routes';

interface YearCardProps {
  year: number;
  total: PayEstimate;
  isCurrentYear: boolean;
}

export function YearCard({ year, total, isCurrentYear }: YearCardProps): ReactElement {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  return (
    <Card
      tone="warning"
      gap="sm"
      testID="year-card"
      onPress={() => navigate('YearDetail', { year })}
    >
      <Column>
        <Row gap="xs">
          <Text flex variant="label" tone="warning">
            {isCurrentYear ? t('history.yearToDate') : t('history.fullYear', { year })}
          </Text>
          <Text variant="caption" weight="semibold">
            {formatHours(total.totalHours)}
          </Text>
          <Icon name="chevron-forward" size={16} />
        </Row>
        <Figure variant="hero" value={formatCurrency(total.gross)} testID="year-gross" />
      </Column>
      <Row>
        <Statistic label={t('pay.taxable')} value={formatCurrency(total.taxableGross)} />
        <Statistic label={t('pay.nonTaxable')} value={formatCurrency(total.nonTaxable)} />
      </Row>
      <Row>
        <Statistic
          label={t('pay.deductionsShort')}
          value={formatCurrency(total.deductions.neg())}
        />
        <Statistic label={t('pay.takeHomeShort')} value={formatCurrency(total.takeHome)} />
      </Row>
    </Card>
  );
}
