import {
  createOptionalTextInputSchema,
  createPositiveInputSchema,
  EXTRA_TYPE_RULES,
  EXTRA_TYPES,
  labelSchema,
  type DecimalString,
  type Extra,
  type ExtraType,
} from '@kilowage/core';
import { z } from 'zod';
import { formatMoneyInput } from '../../components/form/inputText';

const commonShape = { taxable: z.boolean(), label: createOptionalTextInputSchema(labelSchema) };

export const extraFormSchema = z
  .discriminatedUnion('type', [
    z.object({
      ...commonShape,
      type: z.literal('mileage'),
      quantity: createPositiveInputSchema('miles'),
      mileageRate: createPositiveInputSchema('rate'),
    }),
    z.object({
      ...commonShape,
      type: z.enum(EXTRA_TYPES).exclude(['mileage']),
      quantity: createPositiveInputSchema('amount'),
      mileageRate: z.string().transform(() => null),
    }),
  ])
  .transform(({ type, taxable, label, quantity, mileageRate }) => {
    const fields: Omit<Extra, 'id'> = {
      type,
      taxable,
      label,
      amount: null,
      miles: null,
      [EXTRA_TYPE_RULES[type].quantityField]: quantity,
    };
    return { fields, mileageRate };
  });

export type ExtraFormOutput = z.output<typeof extraFormSchema>;

export function getExtraQuantity(extra: Omit<Extra, 'id'>): DecimalString {
  return extra[EXTRA_TYPE_RULES[extra.type].quantityField] ?? '';
}

export function formatQuantityInput(type: ExtraType, quantity: DecimalString): string {
  return EXTRA_TYPE_RULES[type].quantityField === 'miles' ? quantity : formatMoneyInput(quantity);
}
