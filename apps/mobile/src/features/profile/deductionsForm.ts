import {
  createDependentInputParser,
  createZeroDefaultInputSchema,
  DEDUCTION_VALUE_KINDS,
  deductionSettingsSchema,
  DUES_MODES,
  type DecimalString,
  type DeductionSettings,
  type NamedDeduction,
} from '@kilowage/core';
import { z } from 'zod';
import { formatMoneyInput, omitZero } from '../../components/form/inputText';
import { useSchemaForm, type SchemaForm } from '../../components/form/useSchemaForm';

const percentSchema = createZeroDefaultInputSchema('percent');
const noDuesSchema = z.string().transform(() => '0');

export const deductionsFormSchema = z
  .object({
    fedTaxPct: percentSchema,
    stateTaxPct: percentSchema,
    ficaPct: percentSchema,
    otherWithholdPct: percentSchema,
    duesMode: z.enum(DUES_MODES),
    duesValue: z.string(),
    namedDeductions: z.array(z.custom<NamedDeduction>()).optional(),
  })
  .transform(
    createDependentInputParser('duesValue', ({ duesMode }) =>
      duesMode === 'none'
        ? noDuesSchema
        : createZeroDefaultInputSchema(DEDUCTION_VALUE_KINDS[duesMode]),
    ),
  )
  .pipe(deductionSettingsSchema);

export type DeductionsForm = SchemaForm<typeof deductionsFormSchema>;

export function formatDeductionInput(
  mode: DeductionSettings['duesMode'],
  value: DecimalString,
): string {
  return mode === 'pctGross' ? value : formatMoneyInput(value);
}

export function useDeductionsForm(settings: DeductionSettings): DeductionsForm {
  return useSchemaForm(deductionsFormSchema, {
    fedTaxPct: omitZero(settings.fedTaxPct),
    stateTaxPct: omitZero(settings.stateTaxPct),
    ficaPct: omitZero(settings.ficaPct),
    otherWithholdPct: omitZero(settings.otherWithholdPct),
    duesMode: settings.duesMode,
    duesValue: formatDeductionInput(settings.duesMode, omitZero(settings.duesValue)),
    namedDeductions: settings.namedDeductions ?? [],
  });
}
