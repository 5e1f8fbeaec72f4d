import {
  addDays,
  changeSchema,
  comparePayStub,
  countDaysBetween,
  estimatePeriod,
  getPayPeriod,
  isDateInRange,
  parsePayStubKey,
} from '@kilowage/core';
import { describe, expect, it } from 'vitest';
import { generateBenchmarkChanges, generateDemoChanges } from '../src/demoData';

function filterEntity(changes, entity: string) {
  return changes.filter((change) => change.entity === entity);
}

describe.each(['2026-06-01', '2027-01-07', '2031-08-31'])('the demo account on %s', (today) => {
  const changes = generateDemoChanges(today);
  const days = filterEntity(changes, 'dayLog');
  const profile = filterEntity(changes, 'payProfile')[0].data;

  it('is deterministic and valid', () => {
    expect(generateDemoChanges(today).map((change) => changeSchema.parse(change))).toEqual(changes);
  });

  it('spans 18 months and has no future day', () => {
    expect(countDaysBetween(days[0].key, today)).toBeGreaterThan(540);
    expect([0, 1, 2]).toContain(countDaysBetween(days.at(-1).key, today));
  });

  it('has storm work, every extra type, a raise and a goal for the current period', () => {
    const snapshots = days.map(({ data }) => data.rateSnapshot);
    const extraTypes = days.flatMap(({ data }) => data.extras.map(({ type }) => type));
    expect(snapshots.map(({ rateSetName }) => rateSetName)).toContain('Storm');
    expect(new Set(extraTypes)).toEqual(new Set(['perDiem', 'mealTicket', 'mileage', 'misc']));
    expect(Number(snapshots.find(({ rateSetId }) => !rateSetId).regRate)).toBeLessThan(
      Number(profile.regRate),
    );
    expect(filterEntity(changes, 'goal').map(({ key }) => key)).toContain(
      getPayPeriod(profile, today).start,
    );
  });

  it('has one stub with OT2 paid as OT1 and three that match', () => {
    const comparisons = filterEntity(changes, 'payStub').map((stub) => {
      const stubDays = days.filter(({ key }) => isDateInRange(key, parsePayStubKey(stub.key)));
      return comparePayStub(
        stub.data,
        estimatePeriod(
          stubDays.map(({ data }) => data),
          profile,
        ),
      );
    });
    expect(comparisons.map(({ status }) => status)).toEqual([
      'short',
      'matches',
      'matches',
      'matches',
    ]);
    expect(comparisons[0].reclassifiedHours).toMatchObject({ loggedKind: 'ot2', paidKind: 'ot1' });
  });
});

it('generates the requested number of benchmark days from a seed', () => {
  const options = { dayCount: 3650, today: '2027-01-07', seed: 1 };
  const changes = generateBenchmarkChanges(options);
  const dates = filterEntity(changes, 'dayLog').map(({ key }) => key);
  expect(new Set(dates).size).toBe(3650);
  expect([dates[0], dates.at(-1)]).toEqual([addDays(options.today, -3649), options.today]);
  expect(generateBenchmarkChanges(options).map((change) => changeSchema.parse(change))).toEqual(
    changes,
  );
  expect(generateBenchmarkChanges({ ...options, seed: 2 })).not.toEqual(changes);
});
