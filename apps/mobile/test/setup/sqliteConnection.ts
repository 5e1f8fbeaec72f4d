import sqlite from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '../../src/services/platform/types';

/** Opens real SQLite. Without `filePath` the database is in memory and private to the connection. */
export function openSqliteConnection(
  filePath?: string,
): SqlConnection & { closeAsync(): Promise<void> } {
  const database = new sqlite.Database(filePath);
  const execAsync = async (sql: string) => database.exec(sql);
  return {
    execAsync,
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    // As in expo-sqlite, a failed BEGIN also rolls back, so overlapping calls abort each other.
    withTransactionAsync: async (task) => {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => database.close(),
  };
}
