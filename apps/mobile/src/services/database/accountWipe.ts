import type { Database } from './database';

/** Deletes every account marked by `wipeAccount`. Foreign keys cascade to all of its rows. */
export async function finishPendingWipes(database: Database): Promise<void> {
  await database.write((sql) => sql.runAsync('DELETE FROM accounts WHERE is_wipe_pending', []));
}

/** The mark commits first, so that the next start finishes an interrupted wipe. */
export async function wipeAccount(database: Database, userId: string): Promise<void> {
  await database.write((sql) =>
    sql.runAsync('UPDATE accounts SET is_wipe_pending = 1 WHERE user_id = ?', [userId]),
  );
  await finishPendingWipes(database);
}
