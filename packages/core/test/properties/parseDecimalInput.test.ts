import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createDecimalSchema,
  DECIMAL_RULES,
  formatDecimal,
  parseDecimalInput,
  stepDecimalInput,
  VALIDATION_ERROR_CODES,
} from '../../src';
import { parseFraction } from '../support/fractions';

const DIGITS = [...'00012345556789'];
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...DIGITS, ...'.,: $%+-−xeh/\u00a0'), maxLength: 7 }),
);

function createDigitsArbitrary(minLength, maxLength) {
  return fc.string({ unit: fc.constantFrom(...DIGITS), minLength, maxLength });
}

describe.each(Object.entries(DECIMAL_RULES))('%s', (kind, rule) => {
  const schema = createDecimalSchema(kind);

  test('any text gives a storable value or a known error code', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseDecimalInput(text, kind);
        if (!result.isValid) expect(VALIDATION_ERROR_CODES).toContain(result.errorCode);
        else if (result.value === null) expect(text.trim()).toBe('');
        else expect(schema.parse(result.value)).toBe(result.value);
      }),
    );
  });

  test('an accepted value equals the typed digits', () => {
    fc.assert(
      fc.property(
        createDigitsArbitrary(1, 2),
        fc.constantFrom('.', ','),
        createDigitsArbitrary(0, 6),
        (integerDigits, separator, fractionDigits) => {
          const text = `${integerDigits}${separator}${fractionDigits}`;
          const result = parseDecimalInput(text, kind);
          fc.pre(result.isValid);
          const isGrouped = rule.max > 1000 && /^[1-9]\d?,\d{3}$/.test(text);
          expect(parseFraction(result.value)).toEqual(
            parseFraction(text.replace(',', isGrouped ? '' : '.')),
          );
        },
      ),
    );
  });

  test('a displayed value parses to itself, and is rejected with an excess digit', () => {
    const stepsPerUnit = rule.step ? 1 / rule.step.size : 10 ** rule.decimalPlaces;
    // The maximum is excluded because a rate of `1,000` is ambiguous.
    const valueArbitrary = fc
      .integer({ min: rule.min * stepsPerUnit, max: rule.max * stepsPerUnit - 1 })
      .map((stepCount) => (stepCount / stepsPerUnit).toFixed(rule.decimalPlaces));
    fc.assert(
      fc.property(valueArbitrary, fc.nat(20), (value, zeroCount) => {
        expect(parseDecimalInput(formatDecimal(value), kind)).toEqual({
          isValid: true,
          value: String(Number(value)),
        });
        expect(parseDecimalInput(`${value}${'0'.repeat(zeroCount)}1`, kind).isValid).toBe(false);
      }),
    );
  });
});

test.each(['hours', 'multiplier'])('stepping any text gives valid %s', (kind) => {
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(1, -1), (text, direction) => {
      const value = stepDecimalInput(text, kind, direction);
      expect(parseDecimalInput(value, kind)).toEqual({ isValid: true, value });
    }),
  );
});
