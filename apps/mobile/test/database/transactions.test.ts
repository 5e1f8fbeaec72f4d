import { expect, test, vi } from 'vitest';
import { createDatabase } from '../../src/services/database/database';
import { openSqliteConnection } from '../setup/sqliteConnection';
import { flushPromises } from '../support/flushPromises';
import { createSignedInClient } from '../support/testClient';

test('overlapping transactions and reads are isolated from a rollback', async () => {
  const database = createDatabase(async () => openSqliteConnection());
  await database.write((sql) => sql.execAsync('CREATE TABLE samples (value)'));
  const readValues = () => database.read((sql) => sql.getAllAsync('SELECT * FROM samples', []));
  const insertValue = (value) =>
    database.write(async (sql) => {
      await sql.runAsync('INSERT INTO samples VALUES (?)', [value]);
      await flushPromises();
      if (value === 2) throw new Error('disk is full');
    });
  const results = await Promise.allSettled([
    insertValue(1),
    insertValue(2),
    readValues(),
    insertValue(3),
  ]);
  expect(results[2].value).toEqual([{ value: 1 }]);
  expect(await readValues()).toEqual([{ value: 1 }, { value: 3 }]);
});

test('a failed open is repeated by the next call', async () => {
  const openConnection = vi.fn(async () => openSqliteConnection());
  openConnection.mockRejectedValueOnce(new Error('database is locked'));
  const database = createDatabase(openConnection);
  const listAccounts = () => database.read((sql) => sql.getAllAsync('SELECT * FROM accounts', []));
  await expect(listAccounts()).rejects.toThrow('database is locked');
  expect(await listAccounts()).toEqual([]);
});

test.each([/INTO entity_rows/, /INTO change_queue/])(
  'a save that fails at %s writes neither row nor entry',
  async (pattern) => {
    const client = await createSignedInClient();
    client.setConnected(false);
    const stopFailing = client.failStatements(pattern);
    await expect(client.saveDay()).rejects.toThrow('disk I/O error');
    stopFailing();
    await client.restartApp();
    expect(await client.listRows()).toEqual([]);
    expect(client.getSyncState().pendingCount).toBe(0);
  },
);
