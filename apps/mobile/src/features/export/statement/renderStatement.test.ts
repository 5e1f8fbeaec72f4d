import {
  comparePayStub,
  createRateSnapshot,
  estimatePeriod,
  listDates,
  payStubDataSchema,
} from '@kilowage/core';
import { expect, test } from 'vitest';
import {
  createDay,
  createExtra,
  createProfile,
  CREDENTIALS,
  TODAY,
} from '../../../../test/support/fixtures';
import { createLocale } from '../../../locales/createLocale';
import { renderStatement } from './renderStatement';

const period = { start: '2026-11-16', end: '2026-11-22' };

function renderMarkup(days, { profile = createProfile(), ...overrides } = {}) {
  return renderStatement(createLocale('en'), {
    scope: { period },
    days,
    stubs: [],
    estimate: estimatePeriod(days, profile),
    email: CREDENTIALS.email,
    today: TODAY,
    ...overrides,
  });
}

const extractText = (markup) => markup.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

test('lists each day with its rates and extras, marked as an estimate', () => {
  const text = extractText(renderMarkup([createDay({ ot1Hours: 1.5, extras: [createExtra()] })]));
  expect(text).toContain('own estimate');
  expect(text).toContain('Thu, Nov 19 8 h × $50.00 1.5 h × $75.00 Per diem $100.00* $612.50');
  expect(text).not.toContain('Rounding');
});

test('escapes every text that the worker typed', () => {
  const typedText = '<b>&"';
  const day = createDay({ note: typedText, extras: [createExtra({ label: typedText })] });
  day.rateSnapshot.rateSetName = typedText;
  const profile = createProfile({
    namedDeductions: [{ id: day.id, name: typedText, mode: 'perHour', value: '1' }],
  });
  const markup = renderMarkup([day], { profile, email: typedText });
  expect(markup).not.toContain('<b>');
  expect(markup.match(/&#60;b&#62;&#38;&#34;/g)).toHaveLength(5);
});

test('adds a rounding row when the displayed days do not add up', () => {
  const rateSnapshot = createRateSnapshot(createProfile({ ot1Rate: '40.62' }));
  const days = ['2026-11-18', TODAY].map((date) =>
    createDay({ date, regHours: 0, ot1Hours: 0.5, rateSnapshot }),
  );
  expect(extractText(renderMarkup(days))).toMatch(
    /\$30\.47 .* \$30\.47 Rounding .* −\$0\.01 Total .* \$60\.93/,
  );
});

test('a year starts each month on a page, and repeats the headers where a month overflows', () => {
  const days = listDates({ start: '2026-01-01', end: '2026-02-28' }).map((date) =>
    createDay({ date, note: date < '2026-02' ? null : 'one\ntwo\nthree' }),
  );
  const pages = renderMarkup(days, { scope: { year: 2026 } })
    .split('<section class="new-page">')
    .slice(1);
  expect(pages.map((page) => page.match(/<h2>(.*)<\/h2>/)[1])).toEqual([
    'January 2026',
    'February 2026',
    'February 2026 (continued)',
  ]);
  for (const page of pages) expect(extractText(page)).toContain('Date Regular OT1 OT2');
  expect(pages.join().match(/8 h × \$50\.00/g)).toHaveLength(days.length);
});

test('a period shows every stub, and a year only counts those that match', () => {
  const day = createDay();
  const stubs = ['350', '400'].map((grossEarnings) => {
    const stub = payStubDataSchema.parse({ id: day.id, grossEarnings });
    return {
      period,
      stub,
      comparison: comparePayStub(stub, estimatePeriod([day], createProfile())),
    };
  });
  const [periodText, yearText] = [{ period }, { year: 2026 }].map((scope) =>
    extractText(renderMarkup([day], { scope, stubs })),
  );
  for (const text of [periodText, yearText])
    expect(text).toContain('Gross earnings $400.00 $350.00 $50.00 short');
  expect(periodText).toContain('$400.00 $400.00 Matches');
  expect(yearText).not.toContain('$400.00 $400.00 Matches');
  expect(yearText).toContain('1 pay stub matches the log.');
});
