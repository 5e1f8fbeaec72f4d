import type { ChangeEnvelope, RowVersion } from '@kilowage/core';
import type { SqlConnection } from '../platform/types';
import {
  CHANGE_COLUMNS,
  decodeChange,
  serializeNullable,
  serializeRowKeys,
  type ChangeRecord,
  type RowKey,
} from './rowCodec';

/** The versions that a queued edit supersedes. Meeting one of them is no conflict. */
export interface EditHistory {
  /** The latest version known to have been on the server. */
  baseVersion?: RowVersion;
  /** This client's own earlier edits since `baseVersion`. */
  ownChangeIds: string[];
}

export interface QueueEntry extends RowKey {
  /** Null for a row that is uploaded without being an edit; it raises no conflict. */
  editHistory: EditHistory | null;
}

export interface RejectedChange extends RowKey {
  reason: string;
}

/** One entry for each row whose current version is not known to be on the server. */
export interface ChangeQueue {
  upsertEntries(entries: readonly QueueEntry[]): Promise<void>;
  enqueueAllRows(): Promise<void>;
  removeEntries(rowKeys: readonly RowKey[]): Promise<void>;
  markRejected(rejections: readonly RejectedChange[]): Promise<void>;
  clearRejections(): Promise<void>;
  /** Lists the changes to push that follow `after` in key order. */
  listPendingChanges(after: RowKey, limit: number): Promise<ChangeEnvelope[]>;
  listRejectedChanges(): Promise<RejectedChange[]>;
  countEntries(): Promise<number>;
}

export function createChangeQueue(sql: SqlConnection, userId: string): ChangeQueue {
  return {
    async upsertEntries(entries) {
      if (entries.length === 0) return;
      const values = entries.map(({ entity, key, editHistory }) => [
        entity,
        key,
        serializeNullable(editHistory),
      ]);
      await sql.runAsync(
        `INSERT OR REPLACE INTO change_queue (user_id, entity, key, edit_history)
         SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
        [userId, JSON.stringify(values)],
      );
    },

    async enqueueAllRows() {
      await sql.runAsync(
        `INSERT OR IGNORE INTO change_queue (user_id, entity, key)
         SELECT user_id, entity, key FROM entity_rows WHERE user_id = ?`,
        [userId],
      );
    },

    async removeEntries(rowKeys) {
      if (rowKeys.length === 0) return;
      await sql.runAsync(
        `DELETE FROM change_queue
         WHERE (user_id, entity, key) IN (SELECT ?, value ->> 0, value ->> 1 FROM json_each(?))`,
        [userId, serializeRowKeys(rowKeys)],
      );
    },

    async markRejected(rejections) {
      for (const { entity, key, reason } of rejections) {
        await sql.runAsync(
          'UPDATE change_queue SET rejection_reason = ? WHERE user_id = ? AND entity = ? AND key = ?',
          [reason, userId, entity, key],
        );
      }
    },

    async clearRejections() {
      await sql.runAsync(
        'UPDATE change_queue SET rejection_reason = NULL WHERE user_id = ? AND rejection_reason IS NOT NULL',
        [userId],
      );
    },

    async listPendingChanges(after, limit) {
      const records = await sql.getAllAsync<ChangeRecord>(
        `SELECT ${CHANGE_COLUMNS} FROM change_queue AS q
         CROSS JOIN entity_rows AS r USING (user_id, entity, key)
         WHERE q.user_id = ? AND (q.entity, q.key) > (?, ?) AND q.rejection_reason IS NULL
         ORDER BY q.entity, q.key LIMIT ?`,
        [userId, after.entity, after.key, limit],
      );
      return records.map(decodeChange);
    },

    listRejectedChanges: () =>
      sql.getAllAsync<RejectedChange>(
        `SELECT entity, key, rejection_reason AS reason FROM change_queue
         WHERE user_id = ? AND rejection_reason IS NOT NULL`,
        [userId],
      ),

    async countEntries() {
      const [row] = await sql.getAllAsync<{ entryCount: number }>(
        'SELECT count(*) AS entryCount FROM change_queue WHERE user_id = ?',
        [userId],
      );
      return row?.entryCount ?? 0;
    },
  };
}
