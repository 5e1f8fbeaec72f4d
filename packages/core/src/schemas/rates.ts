import { z } from 'zod';
import type { DecimalKind } from '../decimalRules';
import { createExtensibleObjectSchema } from './extensibleObject';
import { createModeValueCheck } from './modeValue';
import { createDecimalSchema, idSchema, nameSchema } from './primitives';

const rateSchema = createDecimalSchema('rate');
const multiplierSchema = createDecimalSchema('multiplier');

export const ratesSchema = z.object({
  regRate: rateSchema,
  ot1Rate: rateSchema,
  ot1Mult: multiplierSchema,
  ot2Rate: rateSchema,
  ot2Mult: multiplierSchema,
  mileageRate: rateSchema.nullable().default(null),
});
export type Rates = z.infer<typeof ratesSchema>;

export const rateSnapshotSchema = createExtensibleObjectSchema({
  ...ratesSchema.shape,
  rateSetId: idSchema.nullish(),
  rateSetName: nameSchema.nullish(),
  hasRateOverride: z.boolean().optional(),
});
export type RateSnapshot = z.infer<typeof rateSnapshotSchema>;

export const RATE_SET_MODES = ['addPercent', 'addPerHour', 'fixedRate'] as const;
export type RateSetMode = (typeof RATE_SET_MODES)[number];

export const RATE_SET_VALUE_KINDS: Readonly<Record<RateSetMode, DecimalKind>> = {
  addPercent: 'percent',
  addPerHour: 'rate',
  fixedRate: 'rate',
};

export const rateSetSchema = createExtensibleObjectSchema({
  id: idSchema,
  name: nameSchema,
  mode: z.enum(RATE_SET_MODES),
  value: z.string(),
  ot1Mult: multiplierSchema,
  ot2Mult: multiplierSchema,
}).superRefine(createModeValueCheck('value', (rateSet) => RATE_SET_VALUE_KINDS[rateSet.mode]));
export type RateSet = z.infer<typeof rateSetSchema>;
