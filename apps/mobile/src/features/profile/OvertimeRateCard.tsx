import { tryParseDecimalInput, type OvertimeKind } from '@kilowage/core';
import Big from 'big.js';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { useFieldInput } from '../../components/form/useFieldInput';
import { InputBox } from '../../components/InputBox';
import { Column, Row, SplitRow } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import { formatHourlyRate } from '../../locales/units';
import { MultiplierField } from './MultiplierField';
import type { RatesForm } from './ratesForm';

/** The width of the stepper above the field. */
const BASE_RATE_WIDTH = 164;

export function OvertimeRateCard({
  form,
  kind,
}: {
  form: RatesForm;
  kind: OvertimeKind;
}): ReactElement {
  const { t } = useLocale();
  const { control } = form;
  const name = `${kind}Rate` as const;
  const { error, ...input } = useFieldInput({ control, name });
  const [regularText, overrideText, multiplierText] = useWatch({
    control,
    name: ['regRate', name, `${kind}Mult`],
  });
  const regularRate = tryParseDecimalInput(regularText, 'rate');
  const baseRate = overrideText?.trim() ? tryParseDecimalInput(overrideText, 'rate') : regularRate;
  const multiplier = tryParseDecimalInput(multiplierText, 'multiplier');
  const followsRegular = !overrideText?.trim() || (baseRate !== null && baseRate === regularRate);
  return (
    <Card tone={kind} gap="sm">
      <SplitRow>
        <Text variant="heading" tone={kind}>
          {t(`hourKinds.${kind}`)}
        </Text>
        {baseRate !== null && multiplier !== null && (
          <Text variant="heading" isTabular>
            {formatHourlyRate(new Big(baseRate).times(multiplier))}
          </Text>
        )}
      </SplitRow>
      <MultiplierField
        control={control}
        name={`${kind}Mult`}
        kind={kind}
        title={t('rates.multiplier')}
      />
      <Row>
        <Column flex>
          <Text>{t('rates.baseRate')}</Text>
          <Caption>{t(followsRegular ? 'rates.followsRegular' : 'rates.ownBaseRate')}</Caption>
        </Column>
        <Column style={{ width: BASE_RATE_WIDTH }}>
          <InputBox
            {...input}
            variant="number"
            prefix="$"
            suffix="/h"
            label={t('rates.kindBaseRate', { kind: t(`hourKinds.${kind}`) })}
            value={overrideText ?? regularText}
            isInvalid={Boolean(error)}
            onBlur={() => followsRegular && form.setValue(name, null, { shouldDirty: true })}
          />
        </Column>
      </Row>
      <ErrorText message={error} />
    </Card>
  );
}
