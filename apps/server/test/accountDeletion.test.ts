import { expect, it } from 'vitest';
import {
  createUser,
  expectError,
  PASSWORD,
  runConcurrently,
  startSession,
  WRONG_PASSWORD,
} from './support/api';
import { createDayChanges } from './support/changes';
import { dumpTables } from './support/database';
import { DAY_MS, shiftClock, startScopedServer, startSuiteServer } from './support/servers';

const { baseUrl } = await startSuiteServer();

it('keeps only a hash of the user id, also when pushes race the deletion', async () => {
  const server = await startScopedServer();
  const session = await createUser(server.baseUrl);
  const { id, email } = session.user;
  await session.pushChanges(createDayChanges(3));
  await session.postJson('/auth/recovery-code', { password: PASSWORD });
  await session.postLogin(email, WRONG_PASSWORD);
  await session.postJson('/auth/password-reset', {
    email,
    recoveryCode: 'wrong',
    newPassword: PASSWORD,
  });

  const pushes = runConcurrently(8, (index) =>
    session.pushChanges(createDayChanges(20, index * 20)),
  );
  expect((await session.deleteAccount()).status).toBe(204);
  for (const { status } of await pushes) expect([200, 401]).toContain(status);

  const dump = await dumpTables(server.databaseUrl);
  expect(dump).toEqual({
    deleted_users: [{ user_id_hash: expect.stringMatching(/^[0-9a-f]{64}$/) }],
    rate_limits: [expect.objectContaining({ key: expect.stringMatching(/^ip:[0-9a-f]{64}$/) })],
  });
  expect(JSON.stringify(dump)).not.toContain(id.replaceAll('-', ''));

  expectError(await session.postLogin(email, PASSWORD), 401, 'invalid_credentials');
  expect(JSON.stringify(await dumpTables(server.databaseUrl))).not.toContain(email);
});

it.each([
  ['a current', 0],
  ['an expired', 400 * DAY_MS],
])(
  'answers account_deleted to another phone with %s access token',
  async (_description, offsetMs) => {
    const session = await createUser(baseUrl);
    const otherSession = await startSession(baseUrl, session.user.email);
    await session.deleteAccount();
    shiftClock(offsetMs);

    expectError(await otherSession.pullPage(), 401, 'account_deleted');
    const body = { refreshToken: otherSession.refreshToken };
    for (const path of [
      '/sync',
      '/auth/refresh',
      '/auth/logout',
      '/auth/password',
      '/auth/recovery-code',
    ]) {
      expectError(await otherSession.postJson(path, body), 401, 'account_deleted');
    }
    expect((await otherSession.deleteAccount()).status).toBe(204);
  },
);

it('refuses to delete an account with an expired access token', async () => {
  const session = await createUser(baseUrl);
  shiftClock(DAY_MS);
  expectError(await session.deleteAccount(), 401, 'invalid_token');
  expect((await session.postRefresh(session.refreshToken)).status).toBe(200);
});

it('frees the address for an empty account that the old token cannot reach', async () => {
  const oldSession = await createUser(baseUrl);
  await oldSession.pushChanges(createDayChanges(3));
  await oldSession.deleteAccount();

  const newSession = await createUser(baseUrl, oldSession.user.email);
  expect((await oldSession.deleteAccount()).status).toBe(204);
  expect((await newSession.pullAllPages()).changes).toEqual([]);
});
