import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getPayPeriod,
  listDates,
  periodBoundarySchema,
} from '../../src';
import { dateArbitrary, scheduleArbitrary } from '../support/arbitraries';
import { formatEpochDay, toEpochDay } from '../support/referenceCalendar';
import { describeInTimeZones } from '../support/timeZones';

describeInTimeZones(() => {
  test('day arithmetic agrees with epoch days', () => {
    fc.assert(
      fc.property(dateArbitrary, dateArbitrary, (start, end) => {
        const dayCount = toEpochDay(end) - toEpochDay(start);
        expect(countDaysBetween(start, end)).toBe(dayCount);
        expect(addDays(start, dayCount)).toBe(end);
      }),
    );
  });

  test('periods partition the calendar', () => {
    fc.assert(
      fc.property(scheduleArbitrary, dateArbitrary, fc.nat(), (schedule, date, index) => {
        const period = getPayPeriod(schedule, date);
        const dates = listDates(period);
        expect(dates).toContain(date);
        for (const memberDate of [period.start, dates[index % dates.length], period.end]) {
          expect(getPayPeriod(schedule, memberDate)).toEqual(period);
        }
        const previousDate = formatEpochDay(toEpochDay(period.start) - 1);
        const nextDate = formatEpochDay(toEpochDay(period.end) + 1);
        expect(getPayPeriod(schedule, previousDate).end).toBe(previousDate);
        expect(getPayPeriod(schedule, nextDate).start).toBe(nextDate);
      }),
    );
  });

  test.each([
    ['weekly', 7],
    ['biweekly', 14],
  ])('%s periods step %i days from the anchor in both directions', (periodType, dayCount) => {
    fc.assert(
      fc.property(dateArbitrary, dateArbitrary, (periodAnchor, date) => {
        const { start, end } = getPayPeriod({ periodType, periodAnchor }, date);
        expect(toEpochDay(end) - toEpochDay(start) + 1).toBe(dayCount);
        expect(Math.abs(toEpochDay(start) - toEpochDay(periodAnchor)) % dayCount).toBe(0);
      }),
    );
  });
});

test('the boundaries of every period are storable', () => {
  fc.assert(
    fc.property(scheduleArbitrary, dateArbitrary, (schedule, date) => {
      for (const boundary of Object.values(getPayPeriod(schedule, date))) {
        expect(periodBoundarySchema.parse(boundary)).toBe(boundary);
      }
    }),
  );
});
