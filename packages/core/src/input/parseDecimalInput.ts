import Big from 'big.js';
import {
  DECIMAL_RULES,
  findDecimalRuleError,
  type DecimalKind,
  type DecimalRule,
  type DecimalString,
} from '../decimalRules';
import type { ValidationErrorCode } from '../schemas/validationErrors';

/** `value` is null for an empty input. */
export type DecimalParseResult =
  | { isValid: true; value: DecimalString | null }
  | { isValid: false; errorCode: ValidationErrorCode };

const MAX_INPUT_LENGTH = 40;
const HOUR_UNIT = /\s*(h|hrs?|hours?|horas?)$/i;
const DOLLAR_UNIT = /^\$\s*|\s*\$$/;
const UNIT_PATTERNS: Readonly<Record<DecimalKind, RegExp>> = {
  hours: HOUR_UNIT,
  goalHours: HOUR_UNIT,
  stubHours: HOUR_UNIT,
  rate: /^\$\s*|\s*\$$|\s*\/\s*(h|hr|hour|mi|mile)$/gi,
  amount: DOLLAR_UNIT,
  periodAmount: DOLLAR_UNIT,
  percent: /\s*%$/,
  multiplier: /^[x×]\s*|\s*[x×]$/i,
  miles: /\s*(mi|miles?|millas?)$/i,
};

const MINUS_SIGN = /^(\$?)\s*[-\u2212\u2013]\s*/;
const CLOCK_TIME = /^(\d*):([0-5]\d)$/;
const SINGLE_GROUP = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const UNGROUPED = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const GROUPED_FORMATS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
];

function parseClockTime(match: RegExpExecArray, rule: DecimalRule): Big | ValidationErrorCode {
  const [, hours = '', minutes = ''] = match;
  // Only a multiple of 3 minutes is a terminating decimal fraction of an hour.
  if (Number(minutes) % 3 !== 0) return rule.step?.errorCode ?? 'inexact_minutes';
  return new Big(minutes).div(60).plus(hours || 0);
}

/** `1,250` reads as 1250 or as 1.25; the precision and range of `rule` decide. */
function parseSingleGroup(match: RegExpExecArray, rule: DecimalRule): Big | ValidationErrorCode {
  const [, leadingDigits, separator, trailingDigits] = match;
  const integerReading = new Big(`${leadingDigits}${trailingDigits}`);
  const fractionReading = new Big(`${leadingDigits}.${trailingDigits}`);
  const isIntegerInRange = integerReading.lte(rule.max);
  if (rule.decimalPlaces >= 3) {
    return separator === ',' && isIntegerInRange ? 'ambiguous_separator' : fractionReading;
  }
  if (separator === ',') return integerReading;
  return isIntegerInRange ? 'too_many_decimals' : fractionReading;
}

function parseMagnitude(text: string, kind: DecimalKind): Big | ValidationErrorCode {
  const clockMatch = UNIT_PATTERNS[kind] === HOUR_UNIT ? CLOCK_TIME.exec(text) : null;
  if (clockMatch) return parseClockTime(clockMatch, DECIMAL_RULES[kind]);
  const singleGroupMatch = SINGLE_GROUP.exec(text);
  if (singleGroupMatch) return parseSingleGroup(singleGroupMatch, DECIMAL_RULES[kind]);
  for (const format of [UNGROUPED, ...GROUPED_FORMATS]) {
    const [isMatch, integerPart = '', fractionPart = ''] = format.exec(text) ?? [];
    if (isMatch) return new Big(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
  }
  return 'not_a_number';
}

/** Parses a typed number to its canonical form. It never rounds or truncates. */
export function parseDecimalInput(input: string, kind: DecimalKind): DecimalParseResult {
  const text = input.trim();
  if (text === '') return { isValid: true, value: kind === 'hours' ? '0' : null };
  if (text.length > MAX_INPUT_LENGTH) return { isValid: false, errorCode: 'not_a_number' };

  const digits = text.replace(MINUS_SIGN, '$1').replace(UNIT_PATTERNS[kind], '');
  const magnitude = parseMagnitude(digits, kind);
  if (typeof magnitude === 'string') return { isValid: false, errorCode: magnitude };

  const errorCode = findDecimalRuleError(MINUS_SIGN.test(text) ? magnitude.neg() : magnitude, kind);
  return errorCode ? { isValid: false, errorCode } : { isValid: true, value: magnitude.toFixed() };
}

/** Returns null for an empty or invalid `input`. For live previews. */
export function tryParseDecimalInput(input: string, kind: DecimalKind): DecimalString | null {
  const result = parseDecimalInput(input, kind);
  return result.isValid ? result.value : null;
}
