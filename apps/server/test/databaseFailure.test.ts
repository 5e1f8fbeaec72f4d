import { beforeEach, expect, it } from 'vitest';
import { createUser, expectError, listResultStatuses, PASSWORD } from './support/api';
import { createDayChanges } from './support/changes';
import { lockSyncRows, setConnectionsAllowed, terminateConnections } from './support/database';
import { createScopedDatabase, startScopedProcess } from './support/servers';

let databaseUrl;
let server;
let session;

beforeEach(async () => {
  databaseUrl = await createScopedDatabase();
  server = await startScopedProcess(databaseUrl);
  session = await createUser(server.baseUrl);
});

async function expectRecovery() {
  await expect.poll(async () => (await session.getJson('/health')).status).toBe(200);
  expect((await session.pullAllPages()).changes).toEqual([]);
  expect(listResultStatuses(await session.pushChanges(createDayChanges(1)))).toEqual(['applied']);
  // A leaked connection would keep the pool from closing, and the shutdown would time out.
  expect(await server.stopServer()).toBe(0);
}

it('answers 503, never 401, while the database refuses connections, then recovers', async () => {
  await setConnectionsAllowed(databaseUrl, false);
  await terminateConnections(databaseUrl);
  for (const response of [
    await session.getJson('/health'),
    await session.pullPage(),
    await session.pushChanges(createDayChanges(1)),
    await session.postRefresh(session.refreshToken),
    await session.postLogin(session.user.email, PASSWORD),
    await session.deleteAccount(),
  ]) {
    expectError(response, 503, 'service_unavailable');
  }
  await setConnectionsAllowed(databaseUrl, true);
  await expectRecovery();
});

it('answers 503 and stores nothing when a connection ends in mid-transaction', async () => {
  const lock = await lockSyncRows(databaseUrl);
  const push = session.pushChanges(createDayChanges(3));
  await lock.waitForBlockedPush();
  await terminateConnections(databaseUrl);
  expectError(await push, 503, 'service_unavailable');
  await lock.releaseLock();
  await expectRecovery();
});
