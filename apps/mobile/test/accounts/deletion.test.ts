import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createErrorResponse } from '../fakeApi/http';
import { openSqliteConnection } from '../setup/sqliteConnection';
import { CREDENTIALS, OTHER_CREDENTIALS } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { createClientPair, createSignedInClient } from '../support/testClient';

const DELETED_STATE = { account: null, signOutNotice: { reason: 'accountDeleted' } };

test("erases the user's bytes from the database file and keeps another user's", async () => {
  const directory = await mkdtemp(join(tmpdir(), 'kilowage-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'test.db');
  const client = await createSignedInClient({ connection: openSqliteConnection(filePath) });
  await client.saveDay({ note: 'retained note' });
  await client.getSession().signOut();
  await client.getSession().signUp(OTHER_CREDENTIALS);
  const { userId, email } = client.getAccount();
  for (const count of [1, 40, 2]) await client.saveDay({ note: 'erased note '.repeat(count) });
  await client.getSession().deleteAccount();
  await flushPromises();
  await client.connection.closeAsync();

  const content = await readFile(filePath, 'latin1');
  const texts = [userId, email, 'erased note', 'retained note'];
  expect(texts.filter((text) => content.includes(text))).toEqual(['retained note']);
  expect(await readdir(directory)).toEqual(['test.db']);
  expect(client.getSession()).toMatchObject(DELETED_STATE);
  expect(await client.services.tokenStorage.readTokens()).toBeNull();
});

test.each([
  ['a sync', (client) => client.syncNow()],
  ['a sign-out', (client) => client.getSession().signOut()],
  ['a second deletion', (client) => client.getSession().deleteAccount()],
])('another client wipes its rows at %s', async (_name, runRequest) => {
  const { first, second } = await createClientPair();
  await second.saveDay();
  await second.syncNow();
  await first.getSession().deleteAccount();
  await runRequest(second);
  await flushPromises();
  expect(second.getSession()).toMatchObject(DELETED_STATE);
  expect(await second.listRows()).toEqual([]);
});

test.each([
  ['offline', 'offline'],
  ['timeout', 'timeout'],
  ['server', { status: 200, body: '<html>Welcome</html>' }],
  ['refused', createErrorResponse(404, 'not_found')],
])('a deletion that fails as %s wipes nothing', async (kind, outcome) => {
  const client = await createSignedInClient();
  const day = await client.saveDay();
  client.api.interceptRoute('DELETE /account', () => outcome);
  await expect(client.getSession().deleteAccount()).rejects.toMatchObject({ failure: { kind } });
  expect(await client.findDay()).toEqual(day);
});

test('deletes the cached copy of the last export', async () => {
  const client = await createSignedInClient();
  client.services.files.deleteTemporaryFile = vi.fn();
  await client.getSession().deleteAccount();
  expect(client.services.files.deleteTemporaryFile).toHaveBeenCalledOnce();
});

test('succeeds when a sync learns of the deletion before its response arrives', async () => {
  const client = await createSignedInClient();
  const deferredDeletion = client.api.deferNextResponse('DELETE /account');
  const deletion = client.getSession().deleteAccount();
  const deliverResponse = await deferredDeletion;
  await client.syncNow();
  deliverResponse();
  await deletion;
  expect(client.getSession()).toMatchObject(DELETED_STATE);
});

test.each([
  ['without a connection', /DELETE FROM accounts/, false],
  ['that could not be marked', /SET is_wipe_pending/, true],
])('the next start finishes an interrupted wipe %s', async (_name, pattern, isConnected) => {
  const client = await createSignedInClient();
  await client.saveDay();
  const stopFailing = client.failStatements(pattern);
  await client.getSession().deleteAccount();
  expect(await client.listRows()).toHaveLength(1);
  stopFailing();
  client.setConnected(isConnected);
  await client.restartApp();
  await flushPromises();
  expect(await client.listRows()).toEqual([]);
  expect(await client.services.tokenStorage.readTokens()).toBeNull();
});

test('a sign-in cancels a pending wipe, as when a backup has restored the account', async () => {
  const client = await createSignedInClient();
  await client.getSession().signOut();
  await client.connection.execAsync('UPDATE accounts SET is_wipe_pending = 1');
  await client.getSession().signIn(CREDENTIALS);
  client.setConnected(false);
  await client.saveDay();
  await client.restartApp();
  expect(await client.listRows()).toHaveLength(1);
});
