import { execSync } from 'node:child_process';
import { queryDatabase } from '@kilowage/dev/database';
import { createTestEnvironment, startServerProcess } from '@kilowage/dev/serverProcess';
import { describe, expect, it } from 'vitest';
import {
  createClient,
  createUser,
  expectError,
  listResultStatuses,
  startSession,
} from './support/api';
import { createDayChanges } from './support/changes';
import { lockSyncRows } from './support/database';
import { startScopedProcess, startSuiteServer } from './support/servers';

const { baseUrl, databaseUrl } = await startSuiteServer();

describe('the built server', () => {
  it('starts, answers the health check and exits with code 0 on SIGTERM', async () => {
    const server = await startScopedProcess(databaseUrl);
    expect((await createClient(server.baseUrl).getJson('/health')).body).toEqual({ status: 'ok' });
    expect(await server.stopServer()).toBe(0);
  });

  it.each([
    ['a weak secret', { JWT_SECRET: 'secret' }, 'JWT_SECRET: must be at least 32'],
    ['a missing database', { DATABASE_URL: `${databaseUrl}_missing` }, 'check DATABASE_URL'],
    ['a port in use', { PORT: new URL(baseUrl).port }, 'EADDRINUSE'],
  ])('exits with code 1 on %s', async (_description, environment, message) => {
    await expect(startServerProcess(databaseUrl, environment)).rejects.toThrow(
      new RegExp(`code 1:.*${message}`, 's'),
    );
  });

  it('completes a push that is in progress at SIGTERM', async () => {
    const server = await startScopedProcess(databaseUrl);
    const session = await createUser(server.baseUrl);
    const lock = await lockSyncRows(databaseUrl);
    const push = session.pushChanges(createDayChanges(1));
    await lock.waitForBlockedPush();

    const exitCode = server.stopServer();
    await expect.poll(() => session.getJson('/health').catch(() => 'refused')).toBe('refused');
    await lock.releaseLock();
    expect(listResultStatuses(await push)).toEqual(['applied']);
    expect(await exitCode).toBe(0);
  });
});

describe('after a restore from a backup', () => {
  it('revoke-sessions makes a client sign in and upload what the backup lacked', async () => {
    const session = await createUser(baseUrl);
    const changes = createDayChanges(2);
    await session.pushChanges(changes);
    await queryDatabase(databaseUrl, 'delete from sync_rows where change_id = $1', [
      changes[1].changeId,
    ]);

    const output = execSync('npm run revoke-sessions', {
      cwd: new URL('..', import.meta.url),
      env: { ...process.env, ...createTestEnvironment(databaseUrl) },
    });
    expect(String(output)).toMatch(/Revoked sign-in sessions: [1-9]/);
    expectError(await session.pullPage(), 401, 'invalid_token');
    expectError(await session.postRefresh(session.refreshToken), 401, 'invalid_token');

    const newSession = await startSession(baseUrl, session.user.email);
    expect(listResultStatuses(await newSession.pushChanges(changes))).toEqual([
      'applied',
      'applied',
    ]);
    expect((await newSession.pullAllPages()).changes).toEqual(changes);
  });

  it('an account that the backup lacks is not reported as deleted', async () => {
    const session = await createUser(baseUrl);
    await queryDatabase(databaseUrl, 'delete from users where id = $1', [session.user.id]);
    expectError(await session.pullPage(), 401, 'invalid_token');
    expectError(await session.postRefresh(session.refreshToken), 401, 'invalid_token');
  });
});
