import Big from 'big.js';
import { HOUR_STEP, MAX_HOURS_PER_DAY } from './limits';

/** An unsigned decimal in plain notation, such as `80.7625`. */
export type DecimalString = string;

export interface DecimalRule {
  min: number;
  max: number;
  decimalPlaces: number;
  step?: { size: number; errorCode: 'half_hour_step' | 'multiplier_step' };
}

export type DecimalKind =
  | 'hours'
  | 'rate'
  | 'multiplier'
  | 'percent'
  | 'amount'
  | 'miles'
  | 'periodAmount'
  | 'goalHours'
  | 'stubHours';

export type DecimalRuleErrorCode =
  'below_minimum' | 'above_maximum' | 'too_many_decimals' | 'half_hour_step' | 'multiplier_step';

const HALF_HOUR_STEP = { size: HOUR_STEP, errorCode: 'half_hour_step' } as const;
const MULTIPLIER_STEP = { size: 0.05, errorCode: 'multiplier_step' } as const;
const MAX_HOURS_PER_PERIOD = 16 * MAX_HOURS_PER_DAY;

/** The range and precision of each numeric field, shared by the input parser and the schemas. */
export const DECIMAL_RULES: Readonly<Record<DecimalKind, DecimalRule>> = {
  hours: { min: 0, max: MAX_HOURS_PER_DAY, decimalPlaces: 1, step: HALF_HOUR_STEP },
  rate: { min: 0, max: 1000, decimalPlaces: 4 },
  multiplier: { min: 1, max: 5, decimalPlaces: 2, step: MULTIPLIER_STEP },
  percent: { min: 0, max: 100, decimalPlaces: 3 },
  amount: { min: 0, max: 100_000, decimalPlaces: 2 },
  miles: { min: 0, max: 5000, decimalPlaces: 1 },
  periodAmount: { min: 0, max: 10_000_000, decimalPlaces: 2 },
  goalHours: { min: 0, max: MAX_HOURS_PER_PERIOD, decimalPlaces: 1, step: HALF_HOUR_STEP },
  stubHours: { min: 0, max: MAX_HOURS_PER_PERIOD, decimalPlaces: 2 },
};

/** Returns the first constraint of `kind` that `value` violates, or null. */
export function findDecimalRuleError(value: Big, kind: DecimalKind): DecimalRuleErrorCode | null {
  const { min, max, decimalPlaces, step } = DECIMAL_RULES[kind];
  if (value.lt(min)) return 'below_minimum';
  if (value.gt(max)) return 'above_maximum';
  if (step && !value.mod(step.size).eq(0)) return step.errorCode;
  if (!value.round(decimalPlaces, Big.roundDown).eq(value)) return 'too_many_decimals';
  return null;
}
