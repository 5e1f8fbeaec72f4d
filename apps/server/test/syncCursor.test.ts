import { beforeEach, expect, it } from 'vitest';
import { createUser } from './support/api';
import {
  createDayChange,
  createDayChanges,
  EARLIER_TIMESTAMP,
  LATER_TIMESTAMP,
} from './support/changes';
import { DAY_MS, shiftClock, startSuiteServer } from './support/servers';

const { baseUrl } = await startSuiteServer();
let session;

beforeEach(async () => {
  session = await createUser(baseUrl);
});

it('answers an empty page with the epoch or the given cursor, and reports its clock', async () => {
  shiftClock(-DAY_MS);
  const serverTime = new Date().toISOString();
  const emptyPage = { changes: [], hasMore: false, serverTime };
  expect((await session.pullPage()).body).toEqual({
    ...emptyPage,
    cursor: '1970-01-01T00:00:00.000Z',
  });
  expect((await session.pullPage(LATER_TIMESTAMP)).body).toEqual({
    ...emptyPage,
    cursor: LATER_TIMESTAMP,
  });
  expect((await session.pushChanges([])).body).toEqual({ results: [], serverTime });
});

it('delivers a week-old offline edit to a client that has pulled newer rows', async () => {
  await session.pushChanges([createDayChange()]);
  const { cursor } = await session.pullAllPages();
  const offlineEdit = createDayChange({ key: '2026-11-12', updatedAt: EARLIER_TIMESTAMP });
  await session.pushChanges([offlineEdit]);
  expect((await session.pullAllPages(cursor)).changes).toEqual([offlineEdit]);
});

it('loses and repeats no row when a page ends inside a batch', async () => {
  const changes = createDayChanges(1000);
  for (const offset of [0, 400, 800])
    await session.pushChanges(changes.slice(offset, offset + 400));
  const firstPage = (await session.pullPage()).body;
  const secondPage = (await session.pullPage(firstPage.cursor)).body;
  expect(firstPage.changes).toEqual(changes.slice(0, 500));
  expect(secondPage.changes).toEqual(changes.slice(500));
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});

it('delivers an edit of a row that an earlier page held', async () => {
  const changes = createDayChanges(2);
  await session.pushChanges(changes);
  const { cursor } = await session.pullAllPages();
  const edit = createDayChange({ key: changes[0].key, updatedAt: LATER_TIMESTAMP });
  await session.pushChanges([edit]);
  expect((await session.pullAllPages(cursor)).changes).toEqual([edit]);
});

it('advances the cursor when the server clock stops or steps back', async () => {
  let cursor;
  for (const [index, offsetMs] of [0, 0, -DAY_MS, 0].entries()) {
    shiftClock(offsetMs);
    const changes = createDayChanges(2, 2 * index);
    await session.pushChanges(changes);
    const pull = await session.pullAllPages(cursor);
    expect(pull.changes).toEqual(changes);
    cursor = pull.cursor;
  }
});
