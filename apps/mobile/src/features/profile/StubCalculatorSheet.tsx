import {
  areWithholdingsWithinGross,
  calculateWithholdingPercentages,
  createPositiveInputSchema,
  type StubWithholdings,
  type WithholdingPercentages,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { CrossFieldError } from '../../components/form/CrossFieldError';
import { FormMoneyField } from '../../components/form/FormTextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useLocale } from '../../locales/LocaleContext';
import { formatPercent } from '../../locales/units';
import { FormSheet } from '../forms/FormSheet';
import { toStubAmountInputs, withholdingInputShape } from '../payStubs/stubAmountsForm';
import { WithholdingGrid } from './WithholdingGrid';

const calculatorSchema = z
  .object({ ...withholdingInputShape, grossEarnings: createPositiveInputSchema('periodAmount') })
  .refine(areWithholdingsWithinGross, {
    error: 'withholdings_exceed_gross',
    path: ['totalWithholdings'],
  })
  .transform(calculateWithholdingPercentages);

interface StubCalculatorSheetProps {
  stub?: StubWithholdings;
  onCalculate(percentages: Partial<WithholdingPercentages>): void;
  onClose(): void;
}

export function StubCalculatorSheet({
  stub,
  onCalculate,
  onClose,
}: StubCalculatorSheetProps): ReactElement {
  const { t } = useLocale();
  const form = useSchemaForm(calculatorSchema, toStubAmountInputs(stub));
  const { control } = form;
  const percentages = calculatorSchema.safeParse(useWatch({ control })).data;
  return (
    <FormSheet
      title={t('deductions.calculatorTitle')}
      form={form}
      submitLabel={t('deductions.calculatorSubmit')}
      formError={
        <CrossFieldError
          control={control}
          schema={calculatorSchema}
          issuePath="totalWithholdings"
        />
      }
      onSubmit={onCalculate}
      onClose={onClose}
    >
      <FormMoneyField
        control={control}
        name="grossEarnings"
        label={t('payStub.fields.grossEarnings')}
        hint={t('payStub.grossHint')}
      />
      <WithholdingGrid
        renderField={(kind) => {
          const percent = percentages?.[`${kind}Pct`];
          return (
            <FormMoneyField
              control={control}
              name={kind}
              label={t(`deductionKinds.${kind}`)}
              hint={percent && `= ${formatPercent(percent)}`}
            />
          );
        }}
      />
    </FormSheet>
  );
}
