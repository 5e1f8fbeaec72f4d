import Big from 'big.js';
import { DECIMAL_RULES, type DecimalKind, type DecimalRule } from '../decimalRules';
import type { ValidationErrorCode } from '../schemas/validationErrors';

const MAX_INPUT_LENGTH = 40;
const HOUR_UNIT = /\s*(h|hrs?|hours?|horas?)$/i;
const DOLLAR_UNIT = /^\$\s*|\s*\$$/;
const UNIT_PATTERNS: Readonly<Record<DecimalKind, RegExp>> = {
  hours: HOUR_UNIT,
  goalHours: HOUR_UNIT,
  stubHours: HOUR_UNIT,
  rate: /^\$\s*|\s*\$$|\s*\$?\s*\/\s*(h|hr|hour|mi|mile)$/gi,
  amount: DOLLAR_UNIT,
  periodAmount: DOLLAR_UNIT,
  percent: /\s*%$/,
  multiplier: /^[x×]\s*|\s*[x×]$/i,
  miles: /\s*(mi|miles?|millas?)$/i,
};

const MINUS_SIGN = /^(\$?)\s*[-\u2212\u2013]\s*/;
const PLUS_SIGN = /^(\$?)\s*\+\s*/;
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
  // Only a multiple of 3 minutes is a terminating decimal fraction of an hour. Any other
  // quotient is off the half-hour step, so a rule with a step rejects it later.
  if (!rule.step && Number(minutes) % 3 !== 0) return 'inexact_minutes';
  return new Big(minutes).div(60).plus(hours || 0);
}

/** `1,250` reads as 1250 or as 1.25; the precision and range of `rule` decide. */
function parseSingleGroup(match: RegExpExecArray, rule: DecimalRule): Big | ValidationErrorCode {
  const [, leadingDigits, separator, trailingDigits] = match;
  const integerReading = new Big(`${leadingDigits}${trailingDigits}`);
  const fractionReading = new Big(`${leadingDigits}.${trailingDigits}`);
  // A field whose values stay below 1000 has no thousands separator.
  if (rule.max < 1000) return fractionReading;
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

/** Reads the sign, unit and separators of `input`. The result may violate the rule of `kind`. */
export function parseNumberText(input: string, kind: DecimalKind): Big | ValidationErrorCode {
  const text = input.trim();
  if (text.length > MAX_INPUT_LENGTH) return 'not_a_number';
  const isNegative = MINUS_SIGN.test(text);
  const unsignedText = text.replace(isNegative ? MINUS_SIGN : PLUS_SIGN, '$1');
  const magnitude = parseMagnitude(unsignedText.replace(UNIT_PATTERNS[kind], ''), kind);
  return isNegative && typeof magnitude !== 'string' ? magnitude.neg() : magnitude;
}
