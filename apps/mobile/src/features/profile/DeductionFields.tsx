import {
  DUES_MODES,
  STANDARD_FICA_PERCENT,
  WITHHOLDING_KINDS,
  type StubWithholdings,
  type WithholdingPercentages,
} from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { FormNumberField } from '../../components/form/FormTextField';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import { formatPercent } from '../../locales/units';
import type { DeductionsForm } from './deductionsForm';
import { DeductionValueField } from './DeductionValueField';
import { NamedDeductionList } from './NamedDeductionList';
import { StubCalculatorSheet } from './StubCalculatorSheet';
import { WithholdingGrid } from './WithholdingGrid';

interface DeductionFieldsProps {
  form: DeductionsForm;
  /** Opens the pay stub calculator with these amounts. */
  stub?: StubWithholdings;
}

export function DeductionFields({ form, stub }: DeductionFieldsProps): ReactElement {
  const { t } = useLocale();
  const { control } = form;
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(stub !== undefined);
  const { value: duesMode, onChange: setDuesMode } = useController({
    control,
    name: 'duesMode',
    rules: { deps: 'duesValue' },
  }).field;
  const isFicaEmpty = useWatch({ control, name: 'ficaPct' }).trim() === '';

  function fillPercentages(percentages: Partial<WithholdingPercentages>): void {
    for (const kind of WITHHOLDING_KINDS) {
      const percent = percentages[`${kind}Pct`];
      if (percent !== undefined)
        form.setValue(`${kind}Pct`, percent, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <Card tone="accent" gap="md">
        <Text variant="heading" tone="accent">
          {t('deductions.withholding')}
        </Text>
        <WithholdingGrid
          renderField={(kind) => (
            <FormNumberField
              control={control}
              name={`${kind}Pct`}
              label={t(`deductionKinds.${kind}`)}
              suffix="%"
            />
          )}
        />
        {isFicaEmpty && (
          <Button
            variant="tinted"
            icon="flash"
            label={t('deductions.useStandardFica', {
              percent: formatPercent(STANDARD_FICA_PERCENT),
            })}
            onPress={() => fillPercentages({ ficaPct: STANDARD_FICA_PERCENT })}
          />
        )}
        <Button
          variant="tinted"
          icon="calculator"
          label={t('deductions.openCalculator')}
          onPress={() => setIsCalculatorOpen(true)}
        />
      </Card>
      <Card tone="extras" gap="md">
        <Text variant="heading" tone="extras">
          {t('deductionKinds.dues')}
        </Text>
        <ChipGroup
          label={t('deductionKinds.dues')}
          options={DUES_MODES.map((value) => ({ value, label: t(`deductions.modes.${value}`) }))}
          value={duesMode}
          onChange={setDuesMode}
        />
        {duesMode !== 'none' && (
          <DeductionValueField
            control={control}
            name="duesValue"
            mode={duesMode}
            label={t('deductions.duesValue')}
            isLabelHidden
          />
        )}
      </Card>
      <NamedDeductionList control={control} />
      {isCalculatorOpen && (
        <StubCalculatorSheet
          stub={stub}
          onCalculate={fillPercentages}
          onClose={() => setIsCalculatorOpen(false)}
        />
      )}
    </>
  );
}
