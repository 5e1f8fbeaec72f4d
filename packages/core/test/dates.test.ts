import { expect, test, vi } from 'vitest';
import {
  addDays,
  getMonthRange,
  getMostRecentMonday,
  isDateInRange,
  listDates,
  toCalendarDate,
} from '../src';
import { formatEpochDay, toEpochDay } from './support/referenceCalendar';
import { describeInTimeZones } from './support/timeZones';

test('America/Santiago has no midnight on 2024-09-08', () => {
  vi.stubEnv('TZ', 'America/Santiago');
  expect(new Date(2024, 8, 8).getHours()).toBe(1);
});

test.each([
  ['America/Chicago', '2026-03-09T20:00:00-05:00', '2026-03-09'],
  ['America/Chicago', '2026-03-09T23:59:59.999-05:00', '2026-03-09'],
  ['America/Chicago', '2026-03-10T00:00:00-05:00', '2026-03-10'],
  ['Pacific/Auckland', '2027-01-01T00:00:00+13:00', '2027-01-01'],
  ['America/Santiago', '2024-09-07T23:59:59-04:00', '2024-09-07'],
  ['America/Santiago', '2024-09-08T01:00:00-03:00', '2024-09-08'],
])('in %s, %s is on %s', (timeZone, timestamp, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(toCalendarDate(new Date(timestamp))).toBe(expected);
});

test('a range includes both of its ends', () => {
  const range = { start: '2026-11-02', end: '2026-11-08' };
  const dates = ['2026-11-01', '2026-11-02', '2026-11-08', '2026-11-09'];
  expect(dates.map((date) => isDateInRange(date, range))).toEqual([false, true, true, false]);
});

describeInTimeZones(() => {
  test('every date of a leap year occurs once, across both DST transitions', () => {
    const expected = Array.from({ length: 366 }, (_, index) =>
      formatEpochDay(toEpochDay('2024-01-01') + index),
    );
    expect(listDates({ start: '2024-01-01', end: '2024-12-31' })).toEqual(expected);
    expect(expected.slice(1).map((date) => addDays(date, -1))).toEqual(expected.slice(0, -1));
  });

  test.each(['2024-03-10', '2024-04-07', '2024-09-08', '2024-09-29', '2024-11-03'])(
    'a week that starts or ends on the DST transition of %s has 7 dates',
    (date) => {
      expect(listDates({ start: date, end: addDays(date, 6) })).toHaveLength(7);
      expect(listDates({ start: addDays(date, -6), end: date })).toHaveLength(7);
    },
  );

  test.each([
    ['2000-02-10', '2000-02-01', '2000-02-29'],
    ['2027-02-28', '2027-02-01', '2027-02-28'],
    ['2099-12-31', '2099-12-01', '2099-12-31'],
  ])('the month of %s runs from %s to %s', (date, start, end) => {
    expect(getMonthRange(date)).toEqual({ start, end });
  });

  test.each([
    ['2026-11-02', '2026-11-02'],
    ['2026-11-01', '2026-10-26'],
    ['2027-01-01', '2026-12-28'],
  ])('the most recent Monday on %s is %s', (date, expected) => {
    expect(getMostRecentMonday(date)).toBe(expected);
  });
});
