import Big from 'big.js';
import { z } from 'zod';
import { addDays, isDateInRange, SUPPORTED_DATE_RANGE, type DateRange } from '../dates';
import { findDecimalRuleError, type DecimalKind } from '../decimalRules';
import { MAX_DATE, MAX_LABEL_LENGTH, MAX_NOTE_LENGTH, MIN_DATE } from '../limits';
import type { ValidationErrorCode } from './validationErrors';

/** Issue parameters that report `code` and skip the refinements that depend on the value. */
export function createIssueParams(code: ValidationErrorCode): { error: string; abort: true } {
  return { error: code, abort: true };
}

function checkDecimalRule(
  value: string | number,
  kind: DecimalKind,
  context: z.RefinementCtx,
): void {
  const errorCode = findDecimalRuleError(new Big(value), kind);
  if (errorCode) context.addIssue({ code: 'custom', message: `${errorCode}:${kind}` });
}

export function createDecimalSchema(kind: DecimalKind): z.ZodString {
  return z
    .string()
    .regex(/^\d{1,12}(\.\d{1,12})?$/, createIssueParams('not_a_number'))
    .superRefine((value, context) => checkDecimalRule(value, kind, context));
}

export function createHoursSchema(kind: 'hours' | 'stubHours'): z.ZodNumber {
  return z.number().superRefine((value, context) => checkDecimalRule(value, kind, context));
}

export const idSchema = z.guid();

function createDateSchema(range: DateRange): z.ZodISODate {
  return z.iso
    .date(createIssueParams('invalid_date'))
    .refine((date) => isDateInRange(date, range), createIssueParams('date_out_of_range'));
}

/** A date on which a day can be logged. */
export const calendarDateSchema = createDateSchema(SUPPORTED_DATE_RANGE);

/** A biweekly period extends up to 13 days beyond the range of `calendarDateSchema`. */
export const periodBoundarySchema = createDateSchema({
  start: addDays(MIN_DATE, -13),
  end: addDays(MAX_DATE, 13),
});

/** Fixed-width UTC, so that string order is chronological order. */
export const timestampSchema = z.iso
  .datetime({ precision: 3, ...createIssueParams('invalid_timestamp') })
  .refine((timestamp) => timestamp >= '1970', createIssueParams('invalid_timestamp'));

function createTextSchema(maxLength: number, errorCode: ValidationErrorCode): z.ZodString {
  // Counts code points, so that a surrogate pair is one character.
  return z
    .string()
    .refine(
      (text) => text.length <= 2 * maxLength && [...text].length <= maxLength,
      createIssueParams(errorCode),
    );
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH, 'note_too_long');
export const labelSchema = createTextSchema(MAX_LABEL_LENGTH, 'label_too_long');
export const nameSchema = labelSchema.refine(
  (name) => name.trim() !== '',
  createIssueParams('required'),
);
