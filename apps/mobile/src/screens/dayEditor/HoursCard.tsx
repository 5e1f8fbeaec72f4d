import {
  formatCurrency,
  formatDecimal,
  formatRate,
  getHourlyRate,
  tryParseDecimalInput,
  type HourKind,
  type Rates,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ErrorText } from '../../components/ErrorText';
import { useFieldInput } from '../../components/form/useFieldInput';
import { Column, Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import { formatHourlyRate, formatHours } from '../../locales/units';
import { spacing } from '../../theme/tokens';
import type { DayForm } from './dayForm';

const REGULAR_PRESETS = ['0', '4', '8', '10', '12'].map((value) => ({
  value,
  label: formatHours(value),
}));

function describeRate(rates: Rates, kind: HourKind): string {
  const hourlyRate = formatHourlyRate(getHourlyRate(rates, kind));
  if (kind === 'reg') return hourlyRate;
  return `${formatRate(rates[`${kind}Rate`])} × ${formatDecimal(rates[`${kind}Mult`])} = ${hourlyRate}`;
}

export function HoursCard({
  control,
  kind,
}: Pick<DayForm, 'control'> & { kind: HourKind }): ReactElement {
  const { t } = useLocale();
  const { error, ref, value, onChangeText, onBlur } = useFieldInput({
    control,
    name: `${kind}Hours`,
  });
  const rates = useWatch({ control, name: 'rateSnapshot' });
  const hours = tryParseDecimalInput(value, 'hours');
  const kindName = t(`hourKinds.${kind}`);
  return (
    <Card
      tone={kind}
      padding="md"
      gap="sm"
      testID={`${kind}-hours-card`}
      style={{ paddingVertical: 10 }}
    >
      <Row gap="xs">
        <Column flex style={{ paddingLeft: spacing.xs }}>
          <Row wrap align="baseline" style={{ columnGap: 6, rowGap: 0 }}>
            <Text variant="heading" tone={kind}>
              {kindName}
            </Text>
            {hours !== null && hours !== '0' && (
              <Text variant="label">{formatCurrency(getHourlyRate(rates, kind).times(hours))}</Text>
            )}
          </Row>
          <Text variant="small" tone="neutral">
            {describeRate(rates, kind)}
          </Text>
        </Column>
        <Stepper
          ref={ref}
          value={value}
          onChangeText={onChangeText}
          onBlur={onBlur}
          kind="hours"
          tone={kind}
          label={t('common.kindHours', { kind: kindName })}
          isInvalid={Boolean(error)}
        />
      </Row>
      <ErrorText message={error} />
      {kind === 'reg' && (
        <ChipGroup
          isPresetRow
          label={t('common.presets')}
          options={REGULAR_PRESETS}
          value={hours}
          onChange={onChangeText}
        />
      )}
    </Card>
  );
}
