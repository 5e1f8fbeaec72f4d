import { z } from 'zod';
import { countDaysBetween, type DateRange } from '../dates';
import { dayLogDataSchema } from '../schemas/dayLog';
import { goalDataSchema } from '../schemas/goal';
import { payProfileSchema } from '../schemas/payProfile';
import { payStubDataSchema } from '../schemas/payStub';
import {
  calendarDateSchema,
  createIssueParams,
  idSchema,
  periodBoundarySchema,
  timestampSchema,
} from '../schemas/primitives';

export const PROFILE_KEY = 'profile';

export const MAX_STUB_DAY_COUNT = 31;

export function formatPayStubKey({ start, end }: DateRange): string {
  return `${start}/${end}`;
}

export function parsePayStubKey(key: string): DateRange {
  const [start = '', end = ''] = key.split('/');
  return { start, end };
}

function isValidPayStubKey(key: string): boolean {
  const range = parsePayStubKey(key);
  return (
    formatPayStubKey(range) === key &&
    [range.start, range.end].every((date) => periodBoundarySchema.safeParse(date).success) &&
    range.start <= range.end &&
    countDaysBetween(range.start, range.end) < MAX_STUB_DAY_COUNT
  );
}

const dayLogRowShape = {
  entity: z.literal('dayLog'),
  key: calendarDateSchema,
  data: dayLogDataSchema,
};
const goalRowShape = { entity: z.literal('goal'), key: periodBoundarySchema, data: goalDataSchema };
const payStubRowShape = {
  entity: z.literal('payStub'),
  key: z.string().refine(isValidPayStubKey, createIssueParams('invalid_date')),
  data: payStubDataSchema,
};
const payProfileRowShape = {
  entity: z.literal('payProfile'),
  key: z.literal(PROFILE_KEY),
  data: payProfileSchema,
};

/** A live row without its version. */
export const entityRowSchema = z.discriminatedUnion('entity', [
  z.object(dayLogRowShape),
  z.object(goalRowShape),
  z.object(payStubRowShape),
  z.object(payProfileRowShape),
]);
export type EntityRow = z.infer<typeof entityRowSchema>;
export type EntityName = EntityRow['entity'];

const versionSchema = z.object({
  updatedAt: timestampSchema,
  changeId: idSchema.toLowerCase(),
  deleted: z.boolean(),
});

/** One version of a row. A tombstone has `deleted: true` and `data: null`. */
export const changeSchema = z
  .discriminatedUnion('entity', [
    versionSchema.extend({ ...dayLogRowShape, data: dayLogDataSchema.nullable() }),
    versionSchema.extend({ ...goalRowShape, data: goalDataSchema.nullable() }),
    versionSchema.extend({ ...payStubRowShape, data: payStubDataSchema.nullable() }),
    versionSchema.extend({ ...payProfileRowShape, data: payProfileSchema.nullable() }),
  ])
  .refine((change) => change.deleted === (change.data === null), {
    error: 'data must be null exactly when deleted is true',
    path: ['data'],
  });
export type Change = z.infer<typeof changeSchema>;

/**
 * A change whose content is not inspected. The server validated it when it was pushed, possibly
 * with a newer schema, so a client stores it without knowing its entity or fields.
 */
export const changeEnvelopeSchema = versionSchema.extend({
  entity: z.string(),
  key: z.string(),
  data: z.looseObject({}).nullable(),
});
export type ChangeEnvelope = z.infer<typeof changeEnvelopeSchema>;
