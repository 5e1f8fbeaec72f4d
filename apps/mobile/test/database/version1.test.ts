import { readFile } from 'node:fs/promises';
import { entityRowSchema } from '@kilowage/core';
import { beforeEach, expect, test } from 'vitest';
import { applyMigrations } from '../../src/services/database/migrations';
import { openSqliteConnection } from '../setup/sqliteConnection';
import { flushPromises } from '../support/flushPromises';
import { createTestClient } from '../support/testClient';

const VERSION_1_TOKENS =
  '{"userId":"00000000-0000-4000-8000-000000000001","tokens":{"accessToken":"a","refreshToken":"r"}}';
let client;

beforeEach(async () => {
  client = createTestClient();
  await client.connection.execAsync(
    await readFile(new URL('version1.sql', import.meta.url), 'utf8'),
  );
  await client.services.tokenStorage.writeTokens(VERSION_1_TOKENS);
  client.setConnected(false);
  await client.restartApp();
});

test('migrates to the schema of a fresh install', async () => {
  const freshConnection = openSqliteConnection();
  await applyMigrations(freshConnection);
  const readSchema = (connection) =>
    connection.getAllAsync("SELECT replace(sql, ' ', '') FROM sqlite_schema ORDER BY name", []);
  expect(await readSchema(client.connection)).toEqual(await readSchema(freshConnection));
});

test('keeps every record valid', async () => {
  const rows = await client.getAccount().readRecords((records) => records.listAllRows());
  expect(entityRowSchema.array().parse(rows)).toMatchObject([
    { entity: 'payProfile', data: { regRate: '80.7625', duesValue: '4.5' } },
    { key: '2026-11-16', data: { regHours: 8, note: 'Storm ⚡', extras: [{ amount: '100' }] } },
    { key: '2026-11-17', data: { regHours: 10, rateSnapshot: { regRate: '80.7625' } } },
    { entity: 'goal', data: { target: '10' } },
    { entity: 'payStub', data: { grossEarnings: '2000' } },
  ]);
});

test('keeps the preferences', async () => {
  const { preferenceStore } = client.getStores();
  await preferenceStore.getState().loadPreferences();
  expect(preferenceStore.getState().appearance).toBe('dark');
  expect(client.getRecordState().preferences.lastExtraQuantities).toEqual({ perDiem: '100' });
});

test('keeps the cursor, the queue and the notices', async () => {
  expect(client.getSyncState()).toMatchObject({
    lastPulledAt: '2026-11-17T23:42:09.000Z',
    pendingCount: 3,
    rejectedChanges: [{ entity: 'goal', reason: 'data.target: too_high' }],
    conflicts: [{ key: '2026-11-16', origin: 'local', data: { regHours: 4 } }],
  });
  const cursor = '2026-11-17T23:42:08.000Z';
  const body = { changes: [], cursor, hasMore: false, serverTime: cursor };
  client.api.interceptRoute('GET /sync', () => ({ status: 200, body }));
  client.api.interceptRoute('POST /sync', () => 'offline');
  client.setConnected(true);
  await flushPromises();
  expect(client.api.requests).toMatchObject([
    { accessToken: 'a', query: { since: cursor } },
    { body: { changes: [{ key: '2026-11-17' }, { key: '2026-11-18', deleted: true }] } },
  ]);
});
