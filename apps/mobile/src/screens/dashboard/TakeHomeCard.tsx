import {
  formatCurrency,
  listDeductionRules,
  type DateRange,
  type PayEstimate,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Column, SplitRow } from '../../components/Layout';
import { LegendLabel } from '../../components/LegendLabel';
import { StackedBar } from '../../components/StackedBar';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/storeContexts';
import { useLocale } from '../../locales/LocaleContext';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

/** Lets a link's touch target extend into the card's padding. */
const linkRowStyle = { marginVertical: -spacing.md, marginRight: -spacing.xs };

function GrossSplit({ estimate }: { estimate: PayEstimate }): ReactElement {
  const { t } = useLocale();
  const { gross, taxableGross, nonTaxable, deductions } = estimate;
  const parts = [
    {
      label: t('pay.taxable'),
      tone: 'success',
      amount: taxableGross,
      share: taxableGross.minus(deductions),
    },
    { label: t('pay.nonTaxable'), tone: 'extras', amount: nonTaxable, share: nonTaxable },
    { label: t('pay.deductions'), tone: 'neutral', amount: deductions.neg(), share: deductions },
  ] as const;
  return (
    <Column gap="xs">
      <Column style={{ marginVertical: 6 }}>
        <StackedBar
          height={10}
          segments={parts.map(({ tone, share }) => ({ tone, value: share.toNumber() }))}
        />
      </Column>
      <SplitRow accessible>
        <Text variant="label">{t('pay.estimatedGross')}</Text>
        <Text variant="label" isTabular testID="period-gross">
          {formatCurrency(gross)}
        </Text>
      </SplitRow>
      {parts.map(({ label, tone, amount }) => (
        <SplitRow key={tone} accessible>
          <LegendLabel label={label} tone={tone} />
          <Text variant="caption" weight="semibold" isTabular>
            {formatCurrency(amount)}
          </Text>
        </SplitRow>
      ))}
    </Column>
  );
}

export function TakeHomeCard({
  period,
  estimate,
}: {
  period: DateRange;
  estimate: PayEstimate;
}): ReactElement {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const hasDeductions = listDeductionRules(useProfile()).length > 0;
  const isNarrowWindow = useIsNarrowWindow();
  const hasDays = estimate.dayCount > 0;
  return (
    <Card tone="success" testID="take-home-card">
      <SplitRow>
        <Text variant="label" tone="success">
          {t('pay.estimatedTakeHome')}
        </Text>
        {hasDays && (
          <Column style={linkRowStyle}>
            <Button
              variant="link"
              tone="success"
              trailingIcon={isNarrowWindow ? undefined : 'chevron-forward'}
              label={t('dashboard.breakdown')}
              onPress={() => navigate('PeriodDetail', { period })}
            />
          </Column>
        )}
      </SplitRow>
      <Column style={{ pointerEvents: 'none' }}>
        <Figure
          variant="hero"
          value={formatCurrency(estimate.takeHome)}
          testID="period-take-home"
        />
      </Column>
      {hasDays && <GrossSplit estimate={estimate} />}
      {!hasDeductions && (
        <SplitRow style={[linkRowStyle, { marginTop: 0 }]}>
          <Caption>{t('dashboard.noTaxes')}</Caption>
          <Button
            variant="link"
            label={t('dashboard.addTaxes')}
            onPress={() => navigate('Deductions')}
          />
        </SplitRow>
      )}
    </Card>
  );
}
