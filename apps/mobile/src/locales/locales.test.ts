import { describe, expect, it } from 'vitest';
import { createLocale } from './createLocale';
import { en } from './en';
import { es } from './es';

function listPlaceholders(messages, path = '') {
  if (typeof messages === 'string') return [[path, (messages.match(/%\{\w+\}/g) ?? []).sort()]];
  return Object.entries(messages).flatMap(([key, value]) =>
    listPlaceholders(value, `${path}.${key}`),
  );
}

describe('locales', () => {
  it('uses the same placeholders in every translation', () => {
    expect(Object.fromEntries(listPlaceholders(es))).toEqual(
      Object.fromEntries(listPlaceholders(en)),
    );
  });

  it.each([
    ['en', '2026-11-16', '2026-11-22', 2026, 'Nov 16 – 22'],
    ['en', '2026-12-28', '2027-01-03', 2026, 'Dec 28 – Jan 3'],
    ['en', '2026-10-26', '2026-11-01', 2027, 'Oct 26 – Nov 1, 2026'],
    ['es', '2026-11-16', '2026-11-22', 2026, '16 – 22 nov'],
    ['es', '2026-10-26', '2026-11-01', 2027, '26 oct – 1 nov 2026'],
  ])('formats a range in %s: %s to %s in %i', (language, start, end, contextYear, expected) => {
    expect(createLocale(language).formatRange({ start, end }, contextYear)).toBe(expected);
  });

  it('formats dates in Spanish and keeps money in US dollars', () => {
    const { t, formatDate } = createLocale('es');
    expect(formatDate('2026-11-19', 'monthYear')).toBe('noviembre 2026');
    expect(t('goal.remaining', { amount: '$1,287.50' })).toBe('Faltan $1,287.50');
  });
});
