import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { changeEnvelopeSchema, changeSchema, estimatePeriod, summarizeYear } from '../../src';
import {
  createChange,
  createDay,
  createDayData,
  createExtra,
  createId,
  createMileageExtra,
  createNamedDeduction,
  createPayStub,
  createProfile,
  createRates,
  createRateSet,
  createSettings,
} from '../support/factories';

const SETTINGS = createSettings({
  duesMode: 'pctGross',
  duesValue: '4.5',
  namedDeductions: [createNamedDeduction('Vacation fund', 'pctGross', '3')],
});

const VALID_CHANGES = [
  {
    data: createDayData({
      note: 'Storm',
      rateSnapshot: createRates('50', {
        rateSetId: createId(),
        rateSetName: 'Nights',
        hasRateOverride: true,
      }),
      extras: [createExtra(), createMileageExtra('37.5')],
    }),
  },
  {
    entity: 'goal',
    data: { id: createId(), type: 'gross', target: '1000', periodEnd: '2026-11-25' },
  },
  {
    entity: 'payStub',
    key: '2026-11-02/2026-11-08',
    data: createPayStub({ grossEarnings: '2000', regHours: 40, fedTax: '240' }),
  },
  {
    entity: 'payProfile',
    key: 'profile',
    data: createProfile({
      ...SETTINGS,
      rateSets: [createRateSet()],
      effectiveFrom: '2026-11-02',
      earlierDeductions: [{ ...SETTINGS, effectiveFrom: '2000-01-01' }],
    }),
  },
].map(createChange);

const REPLACEMENT_VALUES = [
  ...[undefined, null, true, [], [null], {}, { length: 99 }],
  ...[-1, 0.1, 1e308, NaN, Infinity],
  ...[
    '',
    'abc',
    '-1',
    '1e3',
    '1,5',
    '0',
    '999999999999',
    'perHour',
    'mileage',
    '2026-02-30',
    '0000-01-01',
  ],
];

/** Lists every value below `parent` with its path. */
function listNodes(parent, parentPath = []) {
  if (parent === null || typeof parent !== 'object') return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listNodes(value, path)];
  });
}

function replaceAtPath(parent, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  copy[key] = replaceAtPath(copy[key], remainingPath, value);
  return copy;
}

/** Throws if validation throws, or if it accepts a row that pay cannot be calculated from. */
function consumeChange(input) {
  const { entity, data } = changeSchema.safeParse(input).data ?? {};
  if (data && entity === 'dayLog') estimatePeriod([data], SETTINGS);
  if (data && entity === 'payProfile')
    summarizeYear(data, 2026, [createDay({ date: '2026-01-05' }), createDay()]);
}

test('arbitrary input is rejected without an exception', () => {
  fc.assert(
    fc.property(fc.anything({ withBigInt: true, withNullPrototype: true }), (input) => {
      expect(changeSchema.safeParse(input).success).toBe(false);
    }),
  );
});

describe.each(VALID_CHANGES)('$entity', (change) => {
  const nodes = listNodes(change);
  const paths = nodes.map(({ path }) => path);

  test('no replacement of a single field throws', () => {
    for (const path of paths) {
      for (const value of REPLACEMENT_VALUES) {
        const input = replaceAtPath(change, path, value);
        expect(() => consumeChange(input), `${path.join('.')} = ${value}`).not.toThrow();
      }
    }
  });

  test('no combination of replacements throws', () => {
    const mutationArbitrary = fc.tuple(
      fc.constantFrom(...paths),
      fc.oneof(fc.constantFrom(...REPLACEMENT_VALUES), fc.string(), fc.jsonValue({ maxDepth: 1 })),
    );
    fc.assert(
      fc.property(fc.array(mutationArbitrary, { minLength: 2, maxLength: 4 }), (mutations) => {
        const input = mutations.reduce(
          (parent, [path, value]) => replaceAtPath(parent, path, value),
          change,
        );
        expect(() => consumeChange(input)).not.toThrow();
      }),
    );
  });

  test('unknown fields survive in every object of data', () => {
    const objectNodes = nodes.filter(({ value }) => value?.constructor === Object);
    fc.assert(
      fc.property(fc.string(), fc.jsonValue({ maxDepth: 1 }), (suffix, value) => {
        const input = objectNodes.reduce(
          (parent, { path }) => replaceAtPath(parent, [...path, `unknown${suffix}`], value),
          change,
        );
        expect(changeSchema.parse(input)).toEqual(input);
        expect(changeEnvelopeSchema.parse(input)).toEqual(input);
      }),
    );
  });
});
