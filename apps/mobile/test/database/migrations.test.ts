import { expect, test } from 'vitest';
import { applyMigrations, MIGRATIONS } from '../../src/services/database/migrations';
import { openSqliteConnection } from '../setup/sqliteConnection';

const CREATE_TABLE = 'CREATE TABLE samples (value); INSERT INTO samples VALUES (1)';
const INSERT_ROW = 'INSERT INTO samples VALUES (2)';

async function readState(connection) {
  const [{ user_version }] = await connection.getAllAsync('PRAGMA user_version', []);
  const rows = await connection.getAllAsync('SELECT value FROM samples', []);
  return { version: user_version, values: rows.map(({ value }) => value) };
}

test('applies every migration to a fresh database', async () => {
  const connection = openSqliteConnection();
  await applyMigrations(connection, [...MIGRATIONS, CREATE_TABLE]);
  expect(await readState(connection)).toEqual({ version: MIGRATIONS.length + 1, values: [1] });
});

test.each([INSERT_ROW, `${INSERT_ROW} -- comment`])(
  'applies the appended "%s" once',
  async (migration) => {
    const connection = openSqliteConnection();
    await applyMigrations(connection, [CREATE_TABLE]);
    await applyMigrations(connection, [CREATE_TABLE, migration]);
    await applyMigrations(connection, [CREATE_TABLE, migration]);
    expect(await readState(connection)).toEqual({ version: 2, values: [1, 2] });
  },
);

test('rolls back a failed migration and keeps the earlier ones', async () => {
  const connection = openSqliteConnection();
  const migrations = [CREATE_TABLE, `${INSERT_ROW}; DROP TABLE missing`];
  await expect(applyMigrations(connection, migrations)).rejects.toThrow('no such table');
  expect(await readState(connection)).toEqual({ version: 1, values: [1] });
});

test('refuses a database from a newer release without changing it', async () => {
  const connection = openSqliteConnection();
  await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);
  await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow('user_version 2');
  expect(await readState(connection)).toEqual({ version: 2, values: [1, 2] });
});
