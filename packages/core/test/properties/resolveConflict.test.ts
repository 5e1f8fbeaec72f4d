import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveConflict } from '../../src';
import { createId } from '../support/factories';

// Small domains make ties frequent.
const versionArbitrary = fc.record({
  updatedAt: fc.constantFrom(
    '2026-12-31T23:59:59.999Z',
    '2027-01-01T00:00:00.000Z',
    '2027-01-01T00:00:00.001Z',
  ),
  changeId: fc.constantFrom(createId(9), createId(10), createId('a')),
});

function selectWinner(existing, incoming) {
  return resolveConflict(existing, incoming) === 'incoming' ? incoming : existing;
}

test('any version wins over a missing row', () => {
  fc.assert(
    fc.property(versionArbitrary, (version) => {
      expect(resolveConflict(undefined, version)).toBe('incoming');
    }),
  );
});

test('the order is antisymmetric, and only an equal pair is a duplicate', () => {
  const inverses = { incoming: 'existing', existing: 'incoming', duplicate: 'duplicate' };
  fc.assert(
    fc.property(versionArbitrary, versionArbitrary, (left, right) => {
      const resolution = resolveConflict(left, right);
      expect(resolveConflict(right, left)).toBe(inverses[resolution]);
      expect(resolution === 'duplicate').toBe(
        left.updatedAt === right.updatedAt && left.changeId === right.changeId,
      );
    }),
  );
});

test('the order is transitive', () => {
  fc.assert(
    fc.property(versionArbitrary, versionArbitrary, versionArbitrary, (first, second, third) => {
      fc.pre(resolveConflict(first, second) === 'incoming');
      fc.pre(resolveConflict(second, third) === 'incoming');
      expect(resolveConflict(first, third)).toBe('incoming');
    }),
  );
});

test('the greatest (updatedAt, changeId) wins in any arrival order', () => {
  const formatSortKey = ({ updatedAt, changeId }) => `${updatedAt} ${changeId}`;
  fc.assert(
    fc.property(fc.array(versionArbitrary, { minLength: 1 }), (versions) => {
      const expected = versions.map(formatSortKey).sort().at(-1);
      expect(formatSortKey(versions.reduce(selectWinner))).toBe(expected);
      expect(formatSortKey(versions.reduceRight(selectWinner))).toBe(expected);
    }),
  );
});
