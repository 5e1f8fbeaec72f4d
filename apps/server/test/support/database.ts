import { getDatabaseName, queryDatabase, runMaintenanceStatement } from '@kilowage/dev/database';
import { Client } from 'pg';
import { expect } from 'vitest';

/** Returns the rows of every non-empty application table, by table name. */
export async function dumpTables(databaseUrl: string) {
  const tables = await queryDatabase(
    databaseUrl,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const rows = await queryDatabase(databaseUrl, `select * from ${tablename}`);
    if (rows.length > 0) rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}

/** Suspends every push at its insert, inside its open transaction, until `releaseLock`. */
export async function lockSyncRows(databaseUrl: string) {
  const client = new Client({ connectionString: databaseUrl, application_name: 'lock_holder' });
  await client.connect();
  await client.query('begin; lock table sync_rows in share mode');
  const blockedLocksQuery = `select 1 from pg_locks
    where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  return {
    waitForBlockedPush: async () => {
      await expect
        .poll(async () => (await client.query(blockedLocksQuery)).rowCount)
        .toBeGreaterThan(0);
    },
    releaseLock: () => client.end(),
  };
}

/** Terminates the connections to the database of `databaseUrl`, except that of `lockSyncRows`. */
export function terminateConnections(databaseUrl: string) {
  return runMaintenanceStatement(
    databaseUrl,
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity
     where datname = '${getDatabaseName(databaseUrl)}'
       and backend_type = 'client backend' and application_name <> 'lock_holder'`,
  );
}

export function setConnectionsAllowed(databaseUrl: string, isAllowed: boolean) {
  const statement = `alter database ${getDatabaseName(databaseUrl)} allow_connections ${isAllowed}`;
  return runMaintenanceStatement(databaseUrl, statement);
}
