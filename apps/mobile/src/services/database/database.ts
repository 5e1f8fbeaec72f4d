import { Mutex } from 'async-mutex';
import type { SqlConnection } from '../platform/types';
import { applyMigrations } from './migrations';

/** A task must not call `read` or `write` again: the lock is not reentrant. */
export interface Database<Context = SqlConnection> {
  read<Result>(task: (context: Context) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: (context: Context) => Promise<Result>): Promise<Result>;
}

/** Opens and migrates on first use. A failed attempt is repeated by the next call. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  // Overlapping transactions on one expo-sqlite connection can roll each other back.
  const mutex = new Mutex();
  let connection: SqlConnection | undefined;
  let isMigrated = false;

  const runExclusive: Database['read'] = (task) =>
    mutex.runExclusive(async () => {
      connection ??= await openConnection();
      if (!isMigrated) {
        await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
        await applyMigrations(connection);
        isMigrated = true;
      }
      return task(connection);
    });

  return {
    read: runExclusive,
    write: (task) =>
      runExclusive(async (sql) => {
        let result!: Awaited<ReturnType<typeof task>>;
        await sql.withTransactionAsync(async () => {
          result = await task(sql);
        });
        return result;
      }),
  };
}
