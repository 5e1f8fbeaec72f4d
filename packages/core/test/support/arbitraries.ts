import * as fc from 'fast-check';
import { MAX_DATE, MIN_DATE, PERIOD_TYPES } from '../../src';
import { createNamedDeduction } from './factories';
import { formatEpochDay, toEpochDay } from './referenceCalendar';

function createDecimalArbitrary(max, decimalPlaces) {
  const scale = 10 ** decimalPlaces;
  return fc.nat(max * scale).map((units) => (units / scale).toFixed(decimalPlaces));
}

function createDateArbitrary(start, end) {
  return fc.integer({ min: toEpochDay(start), max: toEpochDay(end) }).map(formatEpochDay);
}

export const dateArbitrary = createDateArbitrary(MIN_DATE, MAX_DATE);
export const amountArbitrary = createDecimalArbitrary(100_000, 2);
export const scheduleArbitrary = fc.record({
  periodType: fc.constantFrom(...PERIOD_TYPES),
  periodAnchor: dateArbitrary,
});

const rateArbitrary = createDecimalArbitrary(1000, 4);
const percentArbitrary = createDecimalArbitrary(12, 3);
const multiplierArbitrary = fc
  .integer({ min: 20, max: 100 })
  .map((stepCount) => (stepCount / 20).toFixed(2));
const hoursArbitrary = fc.nat(16).map((halfHours) => halfHours / 2);

const extraArbitrary = fc.oneof(
  fc.record({
    type: fc.constantFrom('perDiem', 'mealTicket', 'misc'),
    amount: amountArbitrary,
    taxable: fc.boolean(),
  }),
  fc.record({
    type: fc.constant('mileage'),
    miles: createDecimalArbitrary(5000, 1),
    taxable: fc.boolean(),
  }),
);

/** Days on distinct dates around New Year 2027. */
export const daysArbitrary = fc.uniqueArray(
  fc.record({
    date: createDateArbitrary('2026-12-10', '2027-01-20'),
    regHours: hoursArbitrary,
    ot1Hours: hoursArbitrary,
    ot2Hours: hoursArbitrary,
    rateSnapshot: fc.record({
      regRate: rateArbitrary,
      ot1Rate: rateArbitrary,
      ot1Mult: multiplierArbitrary,
      ot2Rate: rateArbitrary,
      ot2Mult: multiplierArbitrary,
      mileageRate: rateArbitrary,
    }),
    extras: fc.array(extraArbitrary, { maxLength: 3 }),
  }),
  { selector: ({ date }) => date, maxLength: 8 },
);

const deductionArbitrary = fc.oneof(
  fc.tuple(fc.constant('pctGross'), percentArbitrary),
  fc.tuple(fc.constant('perHour'), rateArbitrary),
  fc.tuple(fc.constant('flatPerPeriod'), amountArbitrary),
);

export const settingsArbitrary = fc
  .record({
    fedTaxPct: percentArbitrary,
    stateTaxPct: percentArbitrary,
    ficaPct: percentArbitrary,
    otherWithholdPct: percentArbitrary,
    dues: fc.option(deductionArbitrary, { nil: ['none', '42'] }),
    namedDeductions: fc.array(
      deductionArbitrary.map(([mode, value]) => createNamedDeduction('Fund', mode, value)),
      { maxLength: 3 },
    ),
  })
  .map(({ dues: [duesMode, duesValue], ...fields }) => ({ ...fields, duesMode, duesValue }));
