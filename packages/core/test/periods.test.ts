import { expect, test } from 'vitest';
import { getAdjacentDate, groupDaysByPeriod, SUPPORTED_DATE_RANGE } from '../src';
import { createProfile } from './support/factories';
import { describeInTimeZones } from './support/timeZones';

describeInTimeZones(() => {
  test('adjacent dates stop at the supported range', () => {
    const period = { start: '2026-11-02', end: '2026-11-08' };
    expect(getAdjacentDate(period, -1)).toBe('2026-11-01');
    expect(getAdjacentDate(period, 1)).toBe('2026-11-09');
    expect(getAdjacentDate(SUPPORTED_DATE_RANGE, -1)).toBeNull();
    expect(getAdjacentDate(SUPPORTED_DATE_RANGE, 1)).toBeNull();
  });

  test('grouping sorts a copy of the days and omits empty periods', () => {
    const days = Object.freeze(
      ['2026-12-16', '2026-11-15', '2026-11-01'].map((date) => ({ date })),
    );
    expect(groupDaysByPeriod(createProfile({ periodType: 'semimonthly' }), days)).toEqual([
      { period: { start: '2026-11-01', end: '2026-11-15' }, days: [days[2], days[1]] },
      { period: { start: '2026-12-16', end: '2026-12-31' }, days: [days[0]] },
    ]);
  });
});
