import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { startTestServer } from '@kilowage/dev/testServer';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createExtra, CREDENTIALS } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { createTestClient } from '../support/testClient';

let http;

beforeAll(async () => {
  const { baseUrl, stopServer } = await startTestServer();
  http = { baseUrl, timeoutMs: 60_000 };
  return stopServer;
}, 60_000);

async function signUpTwoClients() {
  const credentials = { ...CREDENTIALS, email: `${randomUUID()}@example.com` };
  const [first, second] = [createTestClient({ http }), createTestClient({ http })];
  await first.getSession().signUp(credentials);
  await second.getSession().signIn(credentials);
  return { first, second };
}

test.each([
  ['a NUL', 'before\0after'],
  ['lone surrogates', '\udc00 and \ud83d'],
  ['emoji', '⚡👷🏽‍♀️'.repeat(50)],
  ['SQL', `'); DROP TABLE entity_rows; -- ? $1 "\\u0000" \\`],
])('text with %s reaches another client unaltered', async (_name, note) => {
  const { first, second } = await signUpTwoClients();
  const day = await first.saveDay({ note, extras: [createExtra({ label: note.slice(0, 50) })] });
  await first.syncNow();
  await second.syncNow();
  expect([await first.findDay(), await second.findDay()]).toEqual([day, day]);
});

test('a password change signs out only the other client, which keeps its rows', async () => {
  const { first, second } = await signUpTwoClients();
  await second.saveDay();
  const { syncNow } = second.getAccount();
  const request = { currentPassword: CREDENTIALS.password, newPassword: 'hot stick 7200' };
  await first.getAccount().api.changePassword(request);
  await Promise.all([first.syncNow(), syncNow()]);
  await flushPromises();
  expect(first.getSyncState().status).toBe('idle');
  expect(second.getSession()).toMatchObject({
    account: null,
    signOutNotice: { reason: 'expired' },
  });
  expect(await second.listRows()).toHaveLength(1);
});

test('deleting the account wipes both clients', async () => {
  const { first, second } = await signUpTwoClients();
  await first.saveDay();
  await first.syncNow();
  await second.syncNow();
  await first.getSession().deleteAccount();
  await second.syncNow();
  await flushPromises();
  expect([await first.listRows(), await second.listRows()]).toEqual([[], []]);
});

test.each([
  ['timeout', 20, () => {}],
  ['offline', 60_000, (request) => request.socket.destroy()],
])('classifies a socket failure as %s', async (kind, timeoutMs, handleRequest) => {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const { signIn } = createTestClient({ http: { baseUrl, timeoutMs } }).getSession();
  await expect(signIn(CREDENTIALS)).rejects.toMatchObject({ failure: { kind } });
});
