import { expect, test } from 'vitest';
import { calculateDayGross, parseDecimalInput, ratesSchema, stepDecimalInput } from '../src';
import { createDay, createRates } from './support/factories';

const MULTIPLIER_HUNDREDTHS = Array.from({ length: 81 }, (_, index) => 100 + 5 * index);

test.each(MULTIPLIER_HUNDREDTHS)(
  '%i hundredths can be typed, stepped, stored and paid',
  (hundredths) => {
    const value = String(hundredths / 100);
    const rateSnapshot = createRates('100', { ot1Mult: value, ot2Mult: value });
    expect(parseDecimalInput((hundredths / 100).toFixed(2), 'multiplier')).toEqual({
      isValid: true,
      value,
    });
    expect(stepDecimalInput(value, 'multiplier', 1)).toBe(
      String(Math.min(hundredths + 5, 500) / 100),
    );
    expect(ratesSchema.parse(rateSnapshot)).toEqual(rateSnapshot);
    expect(
      calculateDayGross(
        createDay({ regHours: 0, ot1Hours: 1, ot2Hours: 1, rateSnapshot }),
      ).toFixed(),
    ).toBe(String(2 * hundredths));
  },
);
