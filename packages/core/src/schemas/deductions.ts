import type Big from 'big.js';
import { z } from 'zod';
import type { DecimalKind } from '../decimalRules';
import { MAX_NAMED_DEDUCTIONS } from '../limits';
import { sumDecimals } from '../money';
import { createExtensibleObjectSchema } from './extensibleObject';
import { createModeValueCheck } from './modeValue';
import { createDecimalSchema, createIssueParams, idSchema, nameSchema } from './primitives';

/** A withholding's percentage is the profile field `${kind}Pct`; its dollars are the stub field `kind`. */
export const WITHHOLDING_KINDS = ['fedTax', 'stateTax', 'fica', 'otherWithhold'] as const;
export type WithholdingKind = (typeof WITHHOLDING_KINDS)[number];
export type WithholdingPercentages = Record<`${WithholdingKind}Pct`, string>;

export const DEDUCTION_MODES = ['pctGross', 'perHour', 'flatPerPeriod'] as const;
export type DeductionMode = (typeof DEDUCTION_MODES)[number];

export const DUES_MODES = ['none', ...DEDUCTION_MODES] as const;
export type DuesMode = (typeof DUES_MODES)[number];

export const DEDUCTION_VALUE_KINDS: Readonly<Record<DuesMode, DecimalKind>> = {
  none: 'amount',
  pctGross: 'percent',
  perHour: 'rate',
  flatPerPeriod: 'amount',
};

const namedDeductionSchema = createExtensibleObjectSchema({
  id: idSchema,
  name: nameSchema,
  mode: z.enum(DEDUCTION_MODES),
  value: z.string(),
}).superRefine(createModeValueCheck('value', ({ mode }) => DEDUCTION_VALUE_KINDS[mode]));
export type NamedDeduction = z.infer<typeof namedDeductionSchema>;

const percentSchema = createDecimalSchema('percent');

const deductionFieldsSchema = createExtensibleObjectSchema({
  fedTaxPct: percentSchema,
  stateTaxPct: percentSchema,
  ficaPct: percentSchema,
  otherWithholdPct: percentSchema,
  duesMode: z.enum(DUES_MODES),
  duesValue: z.string(),
  namedDeductions: z
    .array(namedDeductionSchema)
    .max(MAX_NAMED_DEDUCTIONS, createIssueParams('too_many_deductions'))
    .optional(),
});
export type DeductionSettings = z.infer<typeof deductionFieldsSchema>;

export function sumWithholdingPercentages(percentages: WithholdingPercentages): Big {
  return sumDecimals(WITHHOLDING_KINDS.map((kind) => percentages[`${kind}Pct`]));
}

/** The sum of the four withholdings and every percent-of-gross deduction. */
function sumDeductionPercentages(settings: DeductionSettings): Big {
  const dues = { mode: settings.duesMode, value: settings.duesValue };
  const percentages = [dues, ...(settings.namedDeductions ?? [])]
    .filter(({ mode }) => mode === 'pctGross')
    .map(({ value }) => value);
  return sumWithholdingPercentages(settings).plus(sumDecimals(percentages));
}

export const deductionSettingsSchema = deductionFieldsSchema
  .superRefine(createModeValueCheck('duesValue', ({ duesMode }) => DEDUCTION_VALUE_KINDS[duesMode]))
  .refine((settings) => sumDeductionPercentages(settings).lte(100), {
    ...createIssueParams('deductions_exceed_gross'),
    path: ['totalPct'],
  });
