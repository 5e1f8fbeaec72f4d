import type { ChangeEnvelope } from '@kilowage/core';
import type { SqlConnection } from '../platform/types';
import type { EditHistory } from './changeQueue';
import {
  CHANGE_COLUMNS,
  decodeChange,
  formatRowId,
  parseNullable,
  serializeNullable,
  serializeRowKeys,
  type ChangeRecord,
  type RowKey,
} from './rowCodec';

export interface StoredRow {
  change: ChangeEnvelope;
  /** Set while the row holds an edit that the server has not acknowledged. */
  editHistory: EditHistory | null;
}

/** Versioned rows of every entity, tombstones included. */
export interface RowRepository {
  /** The result is keyed by `formatRowId`. */
  findRows(rowKeys: readonly RowKey[]): Promise<Map<string, StoredRow>>;
  upsertRows(changes: readonly ChangeEnvelope[]): Promise<void>;
}

export function createRowRepository(sql: SqlConnection, userId: string): RowRepository {
  return {
    async findRows(rowKeys) {
      const records = await sql.getAllAsync<ChangeRecord & { editHistory: string | null }>(
        `SELECT ${CHANGE_COLUMNS}, q.edit_history AS editHistory
         FROM json_each(?) AS k
         CROSS JOIN entity_rows AS r ON r.user_id = ? AND r.entity = k.value ->> 0 AND r.key = k.value ->> 1
         LEFT JOIN change_queue AS q ON q.user_id = r.user_id AND q.entity = r.entity AND q.key = r.key`,
        [serializeRowKeys(rowKeys), userId],
      );
      return new Map(
        records.map((record) => [
          formatRowId(record),
          {
            change: decodeChange(record),
            editHistory: parseNullable<EditHistory>(record.editHistory),
          },
        ]),
      );
    },

    async upsertRows(changes) {
      if (changes.length === 0) return;
      const values = changes.map(({ entity, key, updatedAt, changeId, data }) => [
        entity,
        key,
        updatedAt,
        changeId,
        serializeNullable(data),
      ]);
      await sql.runAsync(
        `INSERT OR REPLACE INTO entity_rows (user_id, entity, key, updated_at, change_id, data)
         SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
        [userId, JSON.stringify(values)],
      );
    },
  };
}
