import type { z } from 'zod';
import type { CalendarDate } from '../dates';
import { createExtensibleObjectSchema } from './extensibleObject';
import { createDecimalSchema, createHoursSchema, idSchema } from './primitives';

const amountSchema = createDecimalSchema('periodAmount');
const optionalAmountSchema = amountSchema.nullable().default(null);
const optionalHoursSchema = createHoursSchema('stubHours').nullable().default(null);

/** A null field was left empty and is not compared. */
export const payStubDataSchema = createExtensibleObjectSchema({
  id: idSchema,
  /** Before any deduction and without non-taxable pay. */
  grossEarnings: amountSchema,
  regHours: optionalHoursSchema,
  ot1Hours: optionalHoursSchema,
  ot2Hours: optionalHoursSchema,
  nonTaxable: optionalAmountSchema,
  fedTax: optionalAmountSchema,
  stateTax: optionalAmountSchema,
  fica: optionalAmountSchema,
  otherWithhold: optionalAmountSchema,
  netPay: optionalAmountSchema,
});

/** The stored form of a pay stub. `periodStart/periodEnd` is the row key. */
export type PayStubData = z.infer<typeof payStubDataSchema>;
export type PayStub = PayStubData & { periodStart: CalendarDate; periodEnd: CalendarDate };
