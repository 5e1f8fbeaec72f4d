import type { EntityRow } from '@kilowage/core';
import type { RecordReader } from '../database/recordReader';
import { formatRowId } from '../database/rowCodec';
import type { EditPlan } from '../records/editPlan';
import { hasSameContent } from '../records/rowContent';
import { mergeUnknownFields } from '../records/unknownFields';
import type { LocalEdit } from '../sync/applyLocalEdits';

export const RESTORE_SIDES = ['phone', 'backup'] as const;
export type RestoreSide = (typeof RESTORE_SIDES)[number];

/** Both versions of one row. */
export type RowDifference = Record<RestoreSide, EntityRow>;

export interface RestorePreview {
  /** Absent from this phone, or deleted on it. */
  newRows: EntityRow[];
  identicalCount: number;
  differences: RowDifference[];
  /** The phone, unless the account holds nothing but its profile. */
  defaultWinner: RestoreSide;
}

/** An edit keeps the stored row's unknown fields, so their absence from a backup is no difference. */
function isIdenticalRow(storedRow: EntityRow, { entity, data }: EntityRow): boolean {
  return hasSameContent(storedRow.data, mergeUnknownFields(entity, storedRow.data, data) as object);
}

export async function previewRestore(
  records: RecordReader,
  backupRows: readonly EntityRow[],
): Promise<RestorePreview> {
  const storedRows = await records.listAllRows();
  const storedRowsById = new Map(storedRows.map((row) => [formatRowId(row), row]));
  const preview: RestorePreview = {
    newRows: [],
    identicalCount: 0,
    differences: [],
    defaultWinner: storedRows.every(({ entity }) => entity === 'payProfile') ? 'backup' : 'phone',
  };
  for (const backupRow of backupRows) {
    const storedRow = storedRowsById.get(formatRowId(backupRow));
    if (!storedRow) preview.newRows.push(backupRow);
    else if (isIdenticalRow(storedRow, backupRow)) preview.identicalCount += 1;
    else preview.differences.push({ phone: storedRow, backup: backupRow });
  }
  return preview;
}

function listReplacements({ differences }: RestorePreview, winner: RestoreSide): LocalEdit[] {
  if (winner === 'phone') return [];
  return differences.map(({ phone, backup }) => ({ ...backup, expectedData: phone.data }));
}

export function countRestoredRows(preview: RestorePreview, winner: RestoreSide): number {
  return preview.newRows.length + listReplacements(preview, winner).length;
}

/**
 * Loses no version that a sync delivered after `preview`: a row that is no longer new is skipped,
 * and a replaced version that the preview did not show is kept as a conflict.
 */
export function planRestore(preview: RestorePreview, winner: RestoreSide): EditPlan {
  return async ({ records }) => {
    const { newRows } = await previewRestore(records, preview.newRows);
    return [...newRows, ...listReplacements(preview, winner)];
  };
}
