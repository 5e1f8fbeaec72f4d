import {
  createOptionalInputSchema,
  createPositiveInputSchema,
  createRequiredInputSchema,
  type OvertimeKind,
  type PayProfile,
  type Rates,
} from '@kilowage/core';
import Big from 'big.js';
import { z } from 'zod';
import { formatMoneyInput, omitZero } from '../../components/form/inputText';
import { useSchemaForm, type SchemaForm } from '../../components/form/useSchemaForm';
import { findKindAboveRateLimit } from './rateSetLimit';

/** An OT base rate that is null or empty follows the Regular rate. */
const overtimeRateSchema = createOptionalInputSchema('rate').nullable();

export const mileageRateInputSchema = createOptionalInputSchema('rate').refine(
  (rate) => rate !== '0',
  'must_be_positive',
);

export const multiplierInputShape = {
  ot1Mult: createRequiredInputSchema('multiplier'),
  ot2Mult: createRequiredInputSchema('multiplier'),
};

const ratesFormSchema = z
  .object({
    ...multiplierInputShape,
    regRate: createPositiveInputSchema('rate'),
    ot1Rate: overtimeRateSchema,
    ot2Rate: overtimeRateSchema,
    mileageRate: mileageRateInputSchema,
  })
  .transform((rates): Rates => ({
    ...rates,
    ot1Rate: rates.ot1Rate ?? rates.regRate,
    ot2Rate: rates.ot2Rate ?? rates.regRate,
  }));

export type RatesForm = SchemaForm<typeof ratesFormSchema>;

export function useRatesForm(rates: Rates & Pick<PayProfile, 'rateSets'>): RatesForm {
  const schema = ratesFormSchema.superRefine((newRates, context) => {
    const kind = findKindAboveRateLimit(newRates, rates.rateSets ?? []);
    if (kind)
      context.addIssue({ code: 'custom', message: 'rate_set_too_high', path: [`${kind}Rate`] });
  });
  const toOvertimeInput = (kind: OvertimeKind): string | null =>
    new Big(rates[`${kind}Rate`]).eq(rates.regRate) ? null : formatMoneyInput(rates[`${kind}Rate`]);
  return useSchemaForm(schema, {
    regRate: formatMoneyInput(omitZero(rates.regRate)),
    ot1Rate: toOvertimeInput('ot1'),
    ot2Rate: toOvertimeInput('ot2'),
    ot1Mult: rates.ot1Mult,
    ot2Mult: rates.ot2Mult,
    mileageRate: formatMoneyInput(omitZero(rates.mileageRate ?? '0')),
  });
}
