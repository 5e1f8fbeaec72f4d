import { beforeEach, expect, it } from 'vitest';
import { createUser, listResultStatuses, runConcurrently } from './support/api';
import {
  createDayChange,
  createTombstone,
  EARLIER_TIMESTAMP,
  LATER_TIMESTAMP,
} from './support/changes';
import { startSuiteServer } from './support/servers';

const { baseUrl } = await startSuiteServer();
const ownerChange = createDayChange();
let owner;
let otherUser;

beforeEach(async () => {
  [owner, otherUser] = await runConcurrently(2, () => createUser(baseUrl));
  await owner.pushChanges([ownerChange]);
});

it("reveals no row of another user in a pull that names that user's id", async () => {
  expect((await otherUser.getJson(`/sync?userId=${owner.user.id}`)).body.changes).toEqual([]);
});

it('reveals no row of another user as a winning change', async () => {
  const { body } = await otherUser.pushChanges([{ ...ownerChange, updatedAt: EARLIER_TIMESTAMP }]);
  expect(body.results).toEqual([{ status: 'applied' }]);
});

it("stores a change that carries another user's UUIDs under its sender", async () => {
  const userId = owner.user.id;
  const change = {
    ...ownerChange,
    updatedAt: LATER_TIMESTAMP,
    data: { ...ownerChange.data, regHours: 1, userId },
  };
  await otherUser.postJson('/sync', { userId, changes: [{ ...change, userId, user_id: userId }] });
  expect((await owner.pullAllPages()).changes).toEqual([ownerChange]);
  expect((await otherUser.pullAllPages()).changes).toEqual([change]);
});

it("keeps a row through another user's tombstone and account deletion", async () => {
  const tombstone = createTombstone({ updatedAt: LATER_TIMESTAMP, changeId: ownerChange.changeId });
  expect(listResultStatuses(await otherUser.pushChanges([tombstone]))).toEqual(['applied']);
  expect((await otherUser.deleteAccount()).status).toBe(204);
  expect((await owner.pullAllPages()).changes).toEqual([ownerChange]);
});
