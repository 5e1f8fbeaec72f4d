import { createRateSnapshot } from '@kilowage/core';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createDay, createExtra, createProfile } from '../../../test/support/fixtures';
import { createLocale } from '../../locales/createLocale';
import { createCsv } from './createCsv';

const { t } = createLocale('en');
const exportDay = (overrides) =>
  Papa.parse(createCsv(t, [createDay(overrides)]), { header: true }).data[0];

test('has a byte-order mark, a header and one CRLF-separated row for each day', () => {
  const lines = createCsv(t, [createDay({ date: '2026-11-18' }), createDay()]).split('\r\n');
  expect(lines.map((line) => line.split(',')[0])).toEqual([
    '\uFEFFDate',
    '2026-11-18',
    '2026-11-19',
  ]);
});

test('writes exact numbers without symbols or grouping', () => {
  const row = exportDay({
    ot1Hours: 1.5,
    ot2Hours: 2,
    rateSnapshot: {
      ...createRateSnapshot(createProfile({ mileageRate: '0.725' })),
      rateSetName: 'Storm',
    },
    extras: [
      createExtra({ amount: '1250.50', label: 'Hotel' }),
      createExtra({ type: 'mealTicket', amount: '25', taxable: true }),
      createExtra({ type: 'mileage', amount: null, miles: '10.5', label: 'Yard' }),
    ],
  });
  expect(row).toEqual({
    Date: '2026-11-19',
    'Regular hours': '8',
    'OT1 hours': '1.5',
    'OT2 hours': '2',
    'Total hours': '11.5',
    'Regular hourly rate': '50',
    'OT1 hourly rate': '75',
    'OT2 hourly rate': '100',
    'Regular pay': '400',
    'OT1 pay': '112.5',
    'OT2 pay': '200',
    'Per diem': '1250.5',
    'Meal ticket': '25',
    Mileage: '7.6125',
    Misc: '0',
    Miles: '10.5',
    'Mileage rate': '0.725',
    Taxable: '737.5',
    'Non-taxable': '1258.1125',
    'Estimated gross': '1995.6125',
    'Rate set': 'Storm',
    'Extra labels': 'Hotel · Yard',
    Note: '',
  });
});

test.each(['<b>Peña</b>, "pole 7"\nnight ⚡', 'a=b', 'first\n=1+1'])(
  'keeps the note %j',
  (note) => {
    expect(exportDay({ note }).Note).toBe(note);
  },
);

test.each(['=1+1', '=1+1\nsecond line', '+1', '-2 poles', '@SUM(A1)', ' =1+1', '\t=1+1', '\n=1+1'])(
  'marks %j as text in a note and a label',
  (text) => {
    expect(exportDay({ note: text, extras: [createExtra({ label: text })] })).toMatchObject({
      Note: `'${text}`,
      'Extra labels': `'${text}`,
    });
  },
);
