import { expect, test } from 'vitest';
import { stepDecimalInput } from '../src';

test.each([
  ['hours', '8', '7.5', '8.5'],
  ['hours', '', '0', '0.5'],
  ['hours', 'abc', '0', '0.5'],
  ['hours', '24', '23.5', '24'],
  ['hours', '7:30', '7', '8'],
  ['hours', '1.25', '1', '1.5'],
  ['hours', '7:20', '7', '7.5'],
  ['hours', '8.333', '8', '8.5'],
  ['hours', '30', '24', '24'],
  ['hours', '730', '24', '24'],
  ['multiplier', '1', '1', '1.05'],
  ['multiplier', '', '1', '1.05'],
  ['multiplier', '1.33x', '1.3', '1.35'],
  ['multiplier', '1.725', '1.7', '1.75'],
])('%s %j steps down to %s and up to %s', (kind, input, expectedLower, expectedHigher) => {
  expect(stepDecimalInput(input, kind, -1)).toBe(expectedLower);
  expect(stepDecimalInput(input, kind, 1)).toBe(expectedHigher);
});
