import { findDecimalRuleError, type DecimalKind, type DecimalString } from '../decimalRules';
import type { ValidationErrorCode } from '../schemas/validationErrors';
import { parseNumberText } from './parseNumberText';

/** `value` is null for an empty input. */
export type DecimalParseResult =
  | { isValid: true; value: DecimalString | null }
  | { isValid: false; errorCode: ValidationErrorCode };

/** Parses a typed number to its canonical form. It never rounds or truncates. */
export function parseDecimalInput(input: string, kind: DecimalKind): DecimalParseResult {
  if (input.trim() === '') return { isValid: true, value: kind === 'hours' ? '0' : null };

  const value = parseNumberText(input, kind);
  if (typeof value === 'string') return { isValid: false, errorCode: value };

  const errorCode = findDecimalRuleError(value, kind);
  return errorCode ? { isValid: false, errorCode } : { isValid: true, value: value.toFixed() };
}

/** Returns null for an empty or invalid `input`. For live previews. */
export function tryParseDecimalInput(input: string, kind: DecimalKind): DecimalString | null {
  const result = parseDecimalInput(input, kind);
  return result.isValid ? result.value : null;
}
