import type { SqlConnection } from '../platform/types';
import { parseNullable, serializeNullable, type RowData, type RowKey } from './rowCodec';

/** The version that lost a conflict. */
export interface Conflict extends RowKey {
  changeId: string;
  origin: 'local' | 'remote';
  data: RowData;
}

export interface ConflictNotice extends Conflict {
  currentData: RowData;
}

export interface ConflictRepository {
  insertConflicts(conflicts: readonly Conflict[]): Promise<void>;
  listConflicts(): Promise<ConflictNotice[]>;
  deleteConflict(changeId: string): Promise<void>;
}

type ConflictRecord = Omit<Conflict, 'data'> & Record<'data' | 'currentData', string | null>;

export function createConflictRepository(sql: SqlConnection, userId: string): ConflictRepository {
  return {
    async insertConflicts(conflicts) {
      for (const { changeId, entity, key, origin, data } of conflicts) {
        await sql.runAsync(
          `INSERT OR IGNORE INTO conflicts (user_id, change_id, entity, key, origin, data)
           VALUES (?, ?, ?, ?, ?, ?)`,
          [userId, changeId, entity, key, origin, serializeNullable(data)],
        );
      }
    },

    async listConflicts() {
      const records = await sql.getAllAsync<ConflictRecord>(
        `SELECT c.change_id AS changeId, c.entity, c.key, c.origin, c.data, r.data AS currentData
         FROM conflicts AS c LEFT JOIN entity_rows AS r USING (user_id, entity, key)
         WHERE c.user_id = ? ORDER BY c.key DESC`,
        [userId],
      );
      return records.map((record) => ({
        ...record,
        data: parseNullable<RowData>(record.data),
        currentData: parseNullable<RowData>(record.currentData),
      }));
    },

    async deleteConflict(changeId) {
      await sql.runAsync('DELETE FROM conflicts WHERE user_id = ? AND change_id = ?', [
        userId,
        changeId,
      ]);
    },
  };
}
