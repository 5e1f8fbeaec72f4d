import { userInfo } from 'node:os';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  queryDatabase,
  resolveDatabaseUrl,
} from '../src/database';
import { occupyPort } from './occupyPort';

it('connects as the operating-system user unless DATABASE_URL names one', () => {
  vi.stubEnv('PGUSER', '');
  vi.stubEnv('USER', undefined);
  vi.stubEnv('DATABASE_URL', '');
  expect(resolveDatabaseUrl()).toBe(
    `postgres://${userInfo().username}@localhost:5432/kilowage_dev`,
  );
  vi.stubEnv('DATABASE_URL', 'postgres://crew:secret@localhost:6543/pay');
  expect(resolveDatabaseUrl()).toBe('postgres://crew:secret@localhost:6543/pay');
});

it('creates a missing database and keeps an existing one', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  await dropDatabase();
  await expect(queryDatabase(databaseUrl, 'select 1')).rejects.toMatchObject({ sqlState: '3D000' });

  await createDatabaseIfMissing(databaseUrl);
  await queryDatabase(databaseUrl, 'create table markers as select 7 as value');
  await createDatabaseIfMissing(databaseUrl);
  expect(await queryDatabase(databaseUrl, 'select * from markers')).toEqual([{ value: 7 }]);
});

it('names the address and the setting, but not the password, when it cannot connect', async () => {
  const port = await occupyPort();
  const { message } = await createDatabaseIfMissing(
    `postgres://crew:hunter2@127.0.0.1:${port}/pay`,
  ).catch((error) => error);
  expect(message).toContain(`crew@127.0.0.1:${port}/pay`);
  expect(message).toContain('set DATABASE_URL');
  expect(message).not.toContain('hunter2');
});
