import { expect, test } from 'vitest';
import { formatCurrency, getYearPeriodsRange, summarizeYear } from '../src';
import { createDay, createProfile } from './support/factories';
import { describeInTimeZones } from './support/timeZones';

const profile = createProfile({ duesMode: 'flatPerPeriod', duesValue: '42' });

function summarizeDates(year, dates) {
  return summarizeYear(
    profile,
    year,
    dates.map((date) => createDay({ date })),
  );
}

describeInTimeZones(() => {
  test('the range of a year extends to whole periods', () => {
    expect(getYearPeriodsRange(profile, 2026)).toEqual({ start: '2025-12-29', end: '2027-01-03' });
  });

  test('periods without a log affect neither the average nor flat deductions', () => {
    const { total, averageGross } = summarizeDates(2026, [
      '2026-03-02',
      '2026-11-02',
      '2026-11-03',
    ]);
    expect([total.gross, total.deductions, averageGross].map(formatCurrency)).toEqual([
      '$1,200.00',
      '$84.00',
      '$600.00',
    ]);
    expect(total).toMatchObject({ dayCount: 3, totalHours: 24 });
  });

  test.each([
    [2026, '800', '0'],
    [2027, '400', '42'],
  ])(
    'a period across New Year gives %i a gross of %s and flat dues of %s',
    (year, gross, deductions) => {
      const { periods } = summarizeDates(year, ['2026-12-30', '2026-12-31', '2027-01-02']);
      expect(JSON.parse(JSON.stringify(periods))).toMatchObject([
        {
          period: { start: '2026-12-28', end: '2027-01-03' },
          estimate: { gross: '1200', deductions: '42' },
          yearEstimate: { gross, deductions },
        },
      ]);
    },
  );

  test('a period across New Year with December logs only counts in the earlier year', () => {
    expect(summarizeDates(2026, ['2026-12-31']).total.deductions.toFixed()).toBe('42');
    const { periods, total, averageGross } = summarizeDates(2027, ['2026-12-31']);
    expect(periods).toEqual([]);
    expect([total.gross, total.deductions, averageGross].map(String)).toEqual(['0', '0', '0']);
  });
});
