import { describe, expect, test } from 'vitest';
import { DECIMAL_RULES, parseDecimalInput, tryParseDecimalInput } from '../src';

function expandRows(rows) {
  return rows.flatMap(([kinds, inputs, expected]) =>
    kinds.flatMap((kind) => inputs.map((input) => [kind, input, expected])),
  );
}

test.each(
  expandRows([
    [
      ['hours'],
      ['8', ' 8 ', '8.', '8,', '8.0', '08', '8.000', '8:00', '8h', '8 HRS', '8 horas'],
      '8',
    ],
    [['hours'], ['.5', '0,5', ',5', ':30', '0:30'], '0.5'],
    [
      ['hours', 'goalHours', 'stubHours'],
      ['7,5', '7:30', '07:30', '7.50', '7.500', '7,500'],
      '7.5',
    ],
    [['hours'], ['', '  ', '0', '-0'], '0'],
    [['hours'], ['24', '24:00'], '24'],
    [['stubHours'], ['40.25', '40:15'], '40.25'],
    [
      ['amount', 'periodAmount'],
      ['$1,250.50', '1250,50', '$ 1250.5', '1.250,50', '1 250,50 $', '1\u202f250,50'],
      '1250.5',
    ],
    [['amount', 'miles', 'periodAmount'], ['1,250', '1,250.', '1 250'], '1250'],
    [['periodAmount'], ['1,250,000'], '1250000'],
    [['amount'], ['100,000'], '100000'],
    [['miles'], ['5,000', '5000 mi', '5000 miles'], '5000'],
    [['rate', 'percent'], ['0,725', '.725'], '0.725'],
    [['rate', 'percent'], ['52,125', '52.125'], '52.125'],
    [['rate'], ['80.7625', '80,7625', '$80.7625/hr', '80.7625 / hour', '80,7625 $/h'], '80.7625'],
    [['rate'], ['1000', '1,000.00'], '1000'],
    [['rate'], ['+2.50', '+$2.50/h'], '2.5'],
    [['percent'], ['7.65%', '7,65 %', '+7.65%'], '7.65'],
    [['multiplier'], ['1.5x', '×1.5', '1,5', '1.500', '1,500'], '1.5'],
  ]),
)('%s %j is %s', (kind, input, value) => {
  expect(parseDecimalInput(input, kind)).toEqual({ isValid: true, value });
});

test.each(
  expandRows([
    [['hours', 'goalHours'], ['1.25', '7:15', '7:20', '7.30', '1,250'], 'half_hour_step'],
    [['hours'], ['24.5', '25:00', '25:10', '730'], 'above_maximum'],
    [['hours'], ['-1', '−1', '-0:30'], 'below_minimum'],
    [
      ['hours'],
      ['7:60', '7:3', '7:30:00', '8-4', '8+2', '7 5', '7 1/2', '$8', 'h'],
      'not_a_number',
    ],
    [['stubHours'], ['40:20'], 'inexact_minutes'],
    [['rate'], ['1,000', '$1,000'], 'ambiguous_separator'],
    [['rate'], ['80.76251'], 'too_many_decimals'],
    [['rate'], ['1000.0001'], 'above_maximum'],
    [['percent'], ['7.6543'], 'too_many_decimals'],
    [['percent'], ['100.001'], 'above_maximum'],
    [['amount'], ['0.005', '12.345', '1.250'], 'too_many_decimals'],
    [['amount'], ['100000.01', '150,000'], 'above_maximum'],
    [['amount'], ['-$5', '$-5'], 'below_minimum'],
    [['amount'], ['$', '7:30', '5%', '12,34.5', '1,2,3', '1k', '(5)'], 'not_a_number'],
    [['miles'], ['37.55'], 'too_many_decimals'],
    [['miles'], ['5000.1', '6,000'], 'above_maximum'],
    [['multiplier'], ['0.95'], 'below_minimum'],
    [['multiplier'], ['5.05'], 'above_maximum'],
    [['multiplier'], ['1.33', '1.125'], 'multiplier_step'],
  ]),
)('%s %j fails with %s', (kind, input, errorCode) => {
  expect(parseDecimalInput(input, kind)).toEqual({ isValid: false, errorCode });
});

describe.each(Object.keys(DECIMAL_RULES))('%s', (kind) => {
  test.each([
    'abc',
    '1e3',
    '1.2.3',
    '.',
    '-',
    '+',
    '+-1',
    '-+1',
    '0x10',
    'Infinity',
    '1'.repeat(41),
  ])('%j is not a number', (input) => {
    expect(parseDecimalInput(input, kind)).toEqual({ isValid: false, errorCode: 'not_a_number' });
    expect(tryParseDecimalInput(input, kind)).toBeNull();
  });
});
