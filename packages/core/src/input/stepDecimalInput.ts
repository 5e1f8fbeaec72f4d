import Big from 'big.js';
import { DECIMAL_RULES } from '../decimalRules';
import { parseNumberText } from './parseNumberText';

export type SteppedDecimalKind = 'hours' | 'multiplier';

/** Returns the next valid value above or below `input`. An off-step input snaps in `direction`. */
export function stepDecimalInput(
  input: string,
  kind: SteppedDecimalKind,
  direction: 1 | -1,
): string {
  const { min, max, step } = DECIMAL_RULES[kind];
  const stepSize = step?.size ?? 1;
  const value = parseNumberText(input, kind);
  const nextValue = new Big(typeof value === 'string' ? min : value)
    .div(stepSize)
    .round(0, direction > 0 ? Big.roundDown : Big.roundUp)
    .plus(direction)
    .times(stepSize);
  if (nextValue.lt(min)) return String(min);
  return nextValue.gt(max) ? String(max) : nextValue.toFixed();
}
