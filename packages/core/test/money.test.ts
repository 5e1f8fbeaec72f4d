import { expect, test } from 'vitest';
import { formatCurrency, formatDecimal, formatRate, sumDecimals } from '../src';

test('decimal sums are exact', () => {
  expect(sumDecimals(['0.1', '0.2']).toFixed()).toBe('0.3');
});

test.each([
  ['0', '$0.00'],
  ['1.005', '$1.01'],
  ['1.00499999', '$1.00'],
  ['999.995', '$1,000.00'],
  ['1234567.5', '$1,234,567.50'],
  ['0.00000001', '$0.00'],
  ['-1.005', '−$1.01'],
  ['-0.004', '$0.00'],
])('formatCurrency(%s) is %s', (amount, expected) => {
  expect(formatCurrency(amount)).toBe(expected);
});

test.each([
  ['80.7625', '$80.7625'],
  ['121.14375', '$121.14375'],
  ['0.725', '$0.725'],
  ['58.4', '$58.40'],
  ['1000', '$1,000.00'],
])('formatRate(%s) is %s', (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test.each([
  [1760.5, '1,760.5'],
  ['2.00', '2'],
  [-3, '−3'],
])('formatDecimal(%s) is %s', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});
