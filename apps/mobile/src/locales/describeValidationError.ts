import {
  DECIMAL_RULES,
  formatDecimal,
  MAX_EXTRAS_PER_DAY,
  MAX_HOURS_PER_DAY,
  MAX_LABEL_LENGTH,
  MAX_NAMED_DEDUCTIONS,
  MAX_NOTE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_RATE_SETS,
  MIN_PASSWORD_LENGTH,
  parseValidationMessage,
  type ValidationErrorCode,
} from '@kilowage/core';
import type { Translate } from './messages';

/** API error codes that one field causes. */
export const FIELD_REFUSAL_CODES = [
  'invalid_credentials',
  'email_taken',
  'common_password',
] as const;

/** Raised by the app's forms, not by a core schema. */
const FORM_ERROR_CODES = [...FIELD_REFUSAL_CODES, 'rate_set_too_high'] as const;
type ErrorCode = ValidationErrorCode | (typeof FORM_ERROR_CODES)[number];

const LIMITS: Partial<Record<ErrorCode, number>> = {
  rate_set_too_high: DECIMAL_RULES.rate.max,
  day_total_too_high: MAX_HOURS_PER_DAY,
  too_many_extras: MAX_EXTRAS_PER_DAY,
  note_too_long: MAX_NOTE_LENGTH,
  label_too_long: MAX_LABEL_LENGTH,
  too_many_rate_sets: MAX_RATE_SETS,
  too_many_deductions: MAX_NAMED_DEDUCTIONS,
  password_too_short: MIN_PASSWORD_LENGTH,
  password_too_long: MAX_PASSWORD_LENGTH,
};

/** Translates the message of a schema issue or a field error. */
export function describeValidationError(t: Translate, issueMessage: string): string {
  const { code: coreCode, decimalKind } = parseValidationMessage(issueMessage);
  const code = FORM_ERROR_CODES.find((candidate) => candidate === issueMessage) ?? coreCode;
  if (!decimalKind) return t(`validation.${code}`, { limit: formatDecimal(LIMITS[code] ?? 0) });
  const { min, max, decimalPlaces } = DECIMAL_RULES[decimalKind];
  return t(`validation.${code}`, { min, max: formatDecimal(max), count: decimalPlaces });
}
