import { z } from 'zod';
import type { CalendarDate } from '../dates';
import { EXTRA_TYPE_RULES, EXTRA_TYPES } from '../extraTypes';
import { getTotalHours } from '../hourKinds';
import { MAX_EXTRAS_PER_DAY, MAX_HOURS_PER_DAY } from '../limits';
import { createExtensibleObjectSchema } from './extensibleObject';
import {
  createDecimalSchema,
  createHoursSchema,
  createIssueParams,
  idSchema,
  labelSchema,
  noteSchema,
} from './primitives';
import { rateSnapshotSchema } from './rates';

const extraSchema = createExtensibleObjectSchema({
  id: idSchema,
  type: z.enum(EXTRA_TYPES),
  amount: createDecimalSchema('amount').nullable().default(null),
  miles: createDecimalSchema('miles').nullable().default(null),
  taxable: z.boolean(),
  label: labelSchema.nullable().default(null),
}).superRefine((extra, context) => {
  const { quantityField } = EXTRA_TYPE_RULES[extra.type];
  if (extra[quantityField] === null) {
    context.addIssue({ code: 'custom', message: 'required', path: [quantityField] });
  }
});
export type Extra = z.infer<typeof extraSchema>;

const hoursSchema = createHoursSchema('hours');

export const dayLogDataSchema = createExtensibleObjectSchema({
  id: idSchema,
  regHours: hoursSchema,
  ot1Hours: hoursSchema,
  ot2Hours: hoursSchema,
  note: noteSchema.nullable().default(null),
  rateSnapshot: rateSnapshotSchema,
  extras: z.array(extraSchema).max(MAX_EXTRAS_PER_DAY, createIssueParams('too_many_extras')),
})
  .refine((day) => getTotalHours(day) <= MAX_HOURS_PER_DAY, {
    ...createIssueParams('day_total_too_high'),
    path: ['totalHours'],
  })
  .refine((day) => getTotalHours(day) > 0 || day.extras.length > 0 || Boolean(day.note?.trim()), {
    ...createIssueParams('empty_day'),
    path: ['totalHours'],
  })
  .refine(
    ({ rateSnapshot, extras }) =>
      rateSnapshot.mileageRate !== null || extras.every(({ type }) => type !== 'mileage'),
    { ...createIssueParams('mileage_rate_required'), path: ['rateSnapshot', 'mileageRate'] },
  );

/** The stored form of a day. Its date is the row key. */
export type DayLogData = z.infer<typeof dayLogDataSchema>;
export type DayLog = DayLogData & { date: CalendarDate };
