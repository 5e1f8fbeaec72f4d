import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateDayGross,
  createBreakdown,
  estimatePeriod,
  formatCurrency,
  groupDaysByPeriod,
  sumDecimals,
  summarizeYear,
} from '../../src';
import {
  amountArbitrary,
  daysArbitrary,
  scheduleArbitrary,
  settingsArbitrary,
} from '../support/arbitraries';
import { createDay, createExtra, createSettings } from '../support/factories';
import { formatFractionAsCurrency, parseFraction } from '../support/fractions';
import { calculateReferenceEstimate } from '../support/referenceEstimate';

// Random inputs seldom reach the deduction cap.
const CAPPED_EXAMPLE = [
  [createDay({ extras: [createExtra()] })],
  createSettings({ duesMode: 'flatPerPeriod', duesValue: '500', namedDeductions: [] }),
];

function getDisplayedCents(amount) {
  return BigInt(formatCurrency(amount).replace('\u2212', '-').replace(/[$,.]/g, ''));
}

function sumDisplayedCents(lines) {
  return lines.reduce((sum, { amount }) => sum + getDisplayedCents(amount), 0n);
}

test('an estimate equals the fraction reference, exactly and as displayed', () => {
  fc.assert(
    fc.property(daysArbitrary, settingsArbitrary, (days, settings) => {
      const estimate = estimatePeriod(days, settings);
      for (const [field, expected] of Object.entries(calculateReferenceEstimate(days, settings))) {
        expect(parseFraction(estimate[field].toFixed()), field).toEqual(expected);
        expect(formatCurrency(estimate[field]), field).toBe(formatFractionAsCurrency(expected));
      }
    }),
    { examples: [CAPPED_EXAMPLE] },
  );
});

test('regrouping keeps every day and the gross of each year', () => {
  fc.assert(
    fc.property(daysArbitrary, settingsArbitrary, scheduleArbitrary, (days, settings, schedule) => {
      const groupedDays = groupDaysByPeriod(schedule, days).flatMap((group) => group.days);
      expect(groupedDays.map(({ date }) => date)).toEqual(days.map(({ date }) => date).sort());
      for (const year of [2026, 2027]) {
        const daysInYear = days.filter(({ date }) => date.startsWith(String(year)));
        const { total } = summarizeYear({ ...settings, ...schedule }, year, days);
        expect(total.gross.toFixed()).toBe(
          sumDecimals(daysInYear.map(calculateDayGross)).toFixed(),
        );
      }
    }),
  );
});

test('a non-taxable extra raises take-home by exactly its amount', () => {
  fc.assert(
    fc.property(daysArbitrary, settingsArbitrary, amountArbitrary, (days, settings, amount) => {
      fc.pre(days.length > 0);
      const [day, ...otherDays] = days;
      const updatedDay = { ...day, extras: [...day.extras, createExtra({ amount })] };
      const { takeHome } = estimatePeriod([updatedDay, ...otherDays], settings);
      const increase = takeHome.minus(estimatePeriod(days, settings).takeHome);
      expect(parseFraction(increase.toFixed())).toEqual(parseFraction(amount));
    }),
    { examples: [[...CAPPED_EXAMPLE, '0.01']] },
  );
});

test('the displayed lines of a period or year breakdown add up to its displayed totals', () => {
  fc.assert(
    fc.property(daysArbitrary, settingsArbitrary, scheduleArbitrary, (days, settings, schedule) => {
      const yearTotal = summarizeYear({ ...settings, ...schedule }, 2027, days).total;
      for (const estimate of [estimatePeriod(days, settings), yearTotal]) {
        const [taxableSection, takeHomeSection] = createBreakdown(estimate);
        const taxableCents = getDisplayedCents(estimate.taxableGross);
        expect(sumDisplayedCents(taxableSection.lines)).toBe(taxableCents);
        expect(taxableCents + sumDisplayedCents(takeHomeSection.lines)).toBe(
          getDisplayedCents(estimate.takeHome),
        );

        // The exact sum shows that no rounding line conceals a missing line.
        const exactAmounts = [...taxableSection.lines, ...takeHomeSection.lines]
          .filter(({ key }) => key !== 'rounding')
          .map(({ amount }) => amount);
        expect(sumDecimals(exactAmounts).toFixed()).toBe(estimate.takeHome.toFixed());
      }
    }),
    { examples: [[...CAPPED_EXAMPLE, { periodType: 'weekly', periodAnchor: '2026-11-02' }]] },
  );
});
