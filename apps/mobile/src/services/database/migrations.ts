import type { SqlConnection } from '../platform/types';

/** Append-only. The database's `user_version` is the number of migrations applied. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE device_preferences (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    preferences TEXT NOT NULL
  );
  CREATE TABLE accounts (
    user_id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    cursor TEXT,
    last_pulled_at TEXT,
    server_offset_ms INTEGER NOT NULL,
    preferences TEXT NOT NULL DEFAULT '{}',
    is_wipe_pending INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE entity_rows (
    user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    entity TEXT NOT NULL,
    key TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    change_id TEXT NOT NULL,
    data TEXT,
    PRIMARY KEY (user_id, entity, key)
  );
  CREATE TABLE change_queue (
    user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    entity TEXT NOT NULL,
    key TEXT NOT NULL,
    edit_history TEXT,
    rejection_reason TEXT,
    PRIMARY KEY (user_id, entity, key)
  ) WITHOUT ROWID;
  CREATE TABLE conflicts (
    user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    change_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    key TEXT NOT NULL,
    origin TEXT NOT NULL,
    data TEXT,
    PRIMARY KEY (user_id, change_id)
  );
  `,
];

export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} exceeds the supported version ${migrations.length}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migration);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
