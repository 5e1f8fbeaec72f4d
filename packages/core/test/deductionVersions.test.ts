import { expect, test } from 'vitest';
import {
  applyDeductionSettings,
  areDeductionsEqual,
  getDeductionSettings,
  MIN_DATE,
  payProfileSchema,
  summarizeYear,
} from '../src';
import {
  createDay,
  createNamedDeduction,
  createProfile,
  createSettings,
} from './support/factories';

const initialProfile = createProfile({ stateTaxPct: '5' });

function applyStateTax(profile, stateTaxPct, effectiveFrom) {
  return payProfileSchema.parse(
    applyDeductionSettings(profile, createSettings({ stateTaxPct }), effectiveFrom),
  );
}

/** The take-home of three consecutive $400 weeks. */
function listTakeHomes(profile) {
  const days = ['2026-11-02', '2026-11-09', '2026-11-16'].map((date) => createDay({ date }));
  return summarizeYear(profile, 2026, days).periods.map(({ estimate }) =>
    estimate.takeHome.toFixed(),
  );
}

test('a change from one period on leaves earlier periods unchanged', () => {
  expect(listTakeHomes(initialProfile)).toEqual(['380', '380', '380']);
  expect(listTakeHomes(applyStateTax(initialProfile, '10', '2026-11-09'))).toEqual([
    '380',
    '360',
    '360',
  ]);
});

test.each([
  ['a later period adds a version', '2026-11-16', ['380', '360', '320'], 2],
  ['the same period replaces its version', '2026-11-09', ['380', '320', '320'], 1],
  ['MIN_DATE replaces the whole history', MIN_DATE, ['320', '320', '320'], 0],
])('a second change from %s', (_name, effectiveFrom, expected, earlierVersionCount) => {
  const profile = applyStateTax(
    applyStateTax(initialProfile, '10', '2026-11-09'),
    '20',
    effectiveFrom,
  );
  expect(listTakeHomes(profile)).toEqual(expected);
  expect(profile.earlierDeductions).toHaveLength(earlierVersionCount);
});

test.each([
  ['2026-11-15', '10'],
  ['2026-11-16', '5'],
])(
  'a period uses the version in force on its last day: a change on %s gives %s',
  (effectiveFrom, expected) => {
    const profile = applyStateTax(initialProfile, '10', effectiveFrom);
    expect(
      getDeductionSettings(profile, { start: '2026-11-01', end: '2026-11-15' }).stateTaxPct,
    ).toBe(expected);
  },
);

test('a removed named deduction stays in earlier periods', () => {
  const profile = createProfile({
    namedDeductions: [createNamedDeduction('Tools', 'flatPerPeriod', '25')],
  });
  expect(listTakeHomes(applyStateTax(profile, '0', '2026-11-09'))).toEqual(['375', '400', '400']);
});

test('a change keeps unknown profile fields', () => {
  expect(applyStateTax(createProfile({ unknownField: 1 }), '10', '2026-11-09').unknownField).toBe(
    1,
  );
});

test('equality ignores notation and the value of disabled dues', () => {
  expect(
    areDeductionsEqual(initialProfile, createSettings({ stateTaxPct: '5.0', duesValue: '42' })),
  ).toBe(true);
  expect(areDeductionsEqual(initialProfile, createSettings({ fedTaxPct: '5' }))).toBe(false);
});
