import { changeSchema, type Change, type EntityName } from '@kilowage/core';
import type { EditHistory, QueueEntry } from '../database/changeQueue';
import type { Conflict } from '../database/conflictRepository';
import { formatRowId } from '../database/rowCodec';
import type { StoredRow } from '../database/rowRepository';
import type { Repositories } from '../database/userDatabase';
import type { PlatformServices } from '../platform/types';
import { hasOverwrittenChange, hasSameData } from '../records/rowContent';
import { mergeUnknownFields } from '../records/unknownFields';
import { calculateUpdatedAt, DEFAULT_VALUE_TIME_MS } from './editTimestamp';

export interface LocalEdit {
  entity: EntityName;
  key: string;
  /** Null writes a tombstone. */
  data: object | null;
  /** What the worker saw. A different stored version arrived meanwhile and is kept as a conflict. */
  expectedData?: object | null;
  /** A default value: it takes the earliest timestamp, so that any real version replaces it. */
  isDefault?: boolean;
}

function extendEditHistory(storedRow: StoredRow | undefined): EditHistory {
  if (!storedRow) return { ownChangeIds: [] };
  const { editHistory, change } = storedRow;
  return editHistory
    ? { ...editHistory, ownChangeIds: [...editHistory.ownChangeIds, change.changeId] }
    : { baseVersion: { updatedAt: change.updatedAt, changeId: change.changeId }, ownChangeIds: [] };
}

function isUnseenVersion(storedData: object | null, { data, expectedData }: LocalEdit): boolean {
  if (storedData === null || expectedData === undefined) return false;
  return hasOverwrittenChange(expectedData, storedData, data);
}

/**
 * Validates and versions `edits`, and writes each row with its queue entry.
 * The last edit of a key wins. Call it inside a transaction.
 * Returns the number of rows that changed.
 */
export async function applyLocalEdits(
  { account, rows, queue, conflicts }: Repositories,
  { clock, generateUuid }: Pick<PlatformServices, 'clock' | 'generateUuid'>,
  edits: readonly LocalEdit[],
): Promise<number> {
  const storedRows = await rows.findRows(edits);
  const serverTimeMs = clock.getTime() + ((await account.findAccount())?.serverOffsetMs ?? 0);
  const changes: Change[] = [];
  const entries: QueueEntry[] = [];
  const unseenVersions: Conflict[] = [];

  for (const [rowId, edit] of new Map(edits.map((edit) => [formatRowId(edit), edit]))) {
    const { entity, key, data, isDefault } = edit;
    const storedRow = storedRows.get(rowId);
    const editTimeMs = isDefault ? DEFAULT_VALUE_TIME_MS : serverTimeMs;
    const change = changeSchema.parse({
      entity,
      key,
      updatedAt: calculateUpdatedAt(editTimeMs, storedRow?.change),
      changeId: generateUuid(),
      deleted: data === null,
      data: mergeUnknownFields(entity, storedRow?.change.data, data),
    });
    if (storedRow && hasSameData(storedRow.change.data, change.data)) continue;

    changes.push(change);
    entries.push({ entity, key, editHistory: isDefault ? null : extendEditHistory(storedRow) });
    if (storedRow && isUnseenVersion(storedRow.change.data, edit)) {
      unseenVersions.push({ ...storedRow.change, origin: 'remote' });
    }
  }

  await rows.upsertRows(changes);
  await queue.upsertEntries(entries);
  await conflicts.insertConflicts(unseenVersions);
  return changes.length;
}
