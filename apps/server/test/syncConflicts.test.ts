import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { createUser, listResultStatuses } from './support/api';
import {
  createDayChange,
  createDayChanges,
  createTombstone,
  EARLIER_TIMESTAMP,
  LATER_TIMESTAMP,
} from './support/changes';
import { startSuiteServer } from './support/servers';

const { baseUrl } = await startSuiteServer();
let session;

beforeEach(async () => {
  session = await createUser(baseUrl);
});

async function expectStoredChanges(expectedChanges: unknown[]) {
  expect((await session.pullAllPages()).changes).toEqual(expectedChanges);
}

it('identifies a row by entity and key, not by its UUID', async () => {
  const firstDay = createDayChange();
  const secondDay = createDayChange({ updatedAt: LATER_TIMESTAMP });
  const goal = createDayChange({
    entity: 'goal',
    data: { id: secondDay.data.id, type: 'otHours', target: '10' },
  });
  for (const change of [firstDay, secondDay, goal]) await session.pushChanges([change]);
  await expectStoredChanges([secondDay, goal]);
});

it('stores a moved day as a tombstone and a new row', async () => {
  const original = createDayChange();
  const move = [
    createTombstone({ updatedAt: LATER_TIMESTAMP }),
    createDayChange({ key: '2026-11-20', updatedAt: LATER_TIMESTAMP, data: original.data }),
  ];
  await session.pushChanges([original]);
  await session.pushChanges(move);
  await expectStoredChanges(move);
});

it('keeps the tombstone of a day that it never had, which defeats an older edit', async () => {
  const tombstone = createTombstone();
  expect(listResultStatuses(await session.pushChanges([tombstone]))).toEqual(['applied']);
  const { body } = await session.pushChanges([createDayChange({ updatedAt: EARLIER_TIMESTAMP })]);
  expect(body.results).toEqual([{ status: 'stale', winningChange: tombstone }]);
  await expectStoredChanges([tombstone]);
});

it('breaks an updatedAt tie by changeId, without regard to case', async () => {
  const winner = createDayChange({ changeId: 'bbbbbbbb-0000-4000-8000-000000000000' });
  const loser = createDayChange({ changeId: 'aaaaaaaa-0000-4000-8000-000000000000' });
  const { body } = await session.pushChanges([
    { ...winner, changeId: winner.changeId.toUpperCase() },
    loser,
  ]);
  expect(body.results).toEqual([{ status: 'applied' }, { status: 'stale', winningChange: winner }]);
});

it('answers applied to a retry and stores nothing new', async () => {
  const change = createDayChange();
  await session.pushChanges([change]);
  const { cursor } = await session.pullAllPages();
  expect(listResultStatuses(await session.pushChanges([change]))).toEqual(['applied']);
  expect((await session.pullAllPages(cursor)).changes).toEqual([]);
});

it('resolves several versions of one row within a batch in request order', async () => {
  const winner = createDayChange({ updatedAt: LATER_TIMESTAMP });
  const response = await session.pushChanges([
    createDayChange(),
    winner,
    createTombstone(),
    winner,
  ]);
  expect(listResultStatuses(response)).toEqual(['applied', 'applied', 'stale', 'applied']);
  await expectStoredChanges([winner]);
});

it.each(['1970-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
  'never rewrites the updatedAt %s',
  async (updatedAt) => {
    const change = createDayChange({ updatedAt });
    await session.pushChanges([change]);
    await expectStoredChanges([change]);
  },
);

it('keeps the greatest (updatedAt, changeId) of any concurrent batches', async () => {
  const versionArbitrary = fc.record({
    updatedAt: fc.constantFrom(EARLIER_TIMESTAMP, LATER_TIMESTAMP),
    changeId: fc.noBias(fc.uuid()),
  });
  const batchesArbitrary = fc.array(fc.array(versionArbitrary, { minLength: 1, maxLength: 3 }), {
    minLength: 2,
    maxLength: 5,
  });
  const formatVersion = ({ updatedAt, changeId }) => updatedAt + changeId;
  let runIndex = 0;

  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const [day] = createDayChanges(1, runIndex++);
    await Promise.all(
      batches.map((batch) => session.pushChanges(batch.map((version) => ({ ...day, ...version })))),
    );
    const { changes } = await session.pullAllPages();
    expect(formatVersion(changes.at(-1))).toBe(batches.flat().map(formatVersion).sort().at(-1));
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
