import { beforeEach, expect, it } from 'vitest';
import { createClient, createUser, listResultStatuses, runConcurrently } from './support/api';
import { createDayChanges, listChangeIds } from './support/changes';
import { lockSyncRows } from './support/database';
import { createScopedDatabase, startScopedProcess } from './support/servers';

let databaseUrl;
let servers;
let clients;

beforeEach(async () => {
  databaseUrl = await createScopedDatabase();
  // Both processes start at once on an empty database, so they compete to apply the migrations.
  servers = await runConcurrently(2, () => startScopedProcess(databaseUrl));
  const { accessToken } = await createUser(servers[0].baseUrl);
  clients = servers.map(({ baseUrl }) => createClient(baseUrl, accessToken));
});

it('delivers every row exactly once to clients that pull during concurrent pushes', async () => {
  const pushedChanges = [];
  let isPushing = true;

  const readers = runConcurrently(3, async (readerIndex) => {
    const pulledChanges = [];
    let cursor;
    for (let pullIndex = readerIndex; ; pullIndex++) {
      const isLastPull = !isPushing;
      const pull = await clients[pullIndex % 2].pullAllPages(cursor);
      pulledChanges.push(...pull.changes);
      cursor = pull.cursor;
      if (isLastPull) return pulledChanges;
    }
  });
  const writers = runConcurrently(6, async (writerIndex) => {
    for (let batchIndex = 0; batchIndex < 15; batchIndex++) {
      const changes = createDayChanges(1 + 8 * writerIndex, pushedChanges.length);
      pushedChanges.push(...changes);
      expect((await clients[writerIndex % 2].pushChanges(changes)).status).toBe(200);
    }
  }).finally(() => (isPushing = false));

  const [pulls] = await Promise.all([readers, writers]);
  for (const pulledChanges of pulls) {
    expect(listChangeIds(pulledChanges)).toEqual(listChangeIds(pushedChanges));
  }
});

it('loses no acknowledged change when an instance is killed in mid-push', async () => {
  const [killedClient, survivingClient] = clients;
  const acknowledgedChanges = createDayChanges(200);
  const interruptedChanges = createDayChanges(200, 200);
  expect(listResultStatuses(await killedClient.pushChanges(acknowledgedChanges))).toEqual(
    Array(200).fill('applied'),
  );

  const lock = await lockSyncRows(databaseUrl);
  const interruptedPush = killedClient.pushChanges(interruptedChanges).catch((error) => error);
  await lock.waitForBlockedPush();
  await servers[0].stopServer('SIGKILL');
  await lock.releaseLock();
  expect(await interruptedPush).toBeInstanceOf(Error);

  const { changes, cursor } = await survivingClient.pullAllPages();
  expect(changes).toEqual(acknowledgedChanges);
  await survivingClient.pushChanges(interruptedChanges);
  expect((await survivingClient.pullAllPages(cursor)).changes).toEqual(interruptedChanges);
});
