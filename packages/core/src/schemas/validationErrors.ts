import { DECIMAL_RULES, type DecimalKind } from '../decimalRules';

export const VALIDATION_ERROR_CODES = [
  'required',
  'not_a_number',
  'ambiguous_separator',
  'inexact_minutes',
  'too_many_decimals',
  'below_minimum',
  'above_maximum',
  'must_be_positive',
  'half_hour_step',
  'multiplier_step',
  'day_total_too_high',
  'empty_day',
  'too_many_extras',
  'mileage_rate_required',
  'note_too_long',
  'label_too_long',
  'deductions_exceed_gross',
  'withholdings_exceed_gross',
  'too_many_rate_sets',
  'too_many_deductions',
  'invalid_date',
  'date_out_of_range',
  'invalid_timestamp',
  'invalid_email',
  'password_too_short',
  'password_too_long',
  'invalid_value',
] as const;

export type ValidationErrorCode = (typeof VALIDATION_ERROR_CODES)[number];

export interface ValidationError {
  code: ValidationErrorCode;
  /** Identifies the entry of `DECIMAL_RULES` whose limit was violated. */
  decimalKind: DecimalKind | null;
}

/**
 * Decodes the message of a core schema issue, which is `code` or `code:decimalKind`.
 * Zod's own structural messages decode to `invalid_value`.
 */
export function parseValidationMessage(message: string): ValidationError {
  const [code, kind] = message.split(':');
  return {
    code: VALIDATION_ERROR_CODES.find((candidate) => candidate === code) ?? 'invalid_value',
    decimalKind: kind !== undefined && kind in DECIMAL_RULES ? (kind as DecimalKind) : null,
  };
}
