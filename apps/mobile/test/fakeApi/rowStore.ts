import {
  changeSchema,
  resolveConflict,
  type ChangeEnvelope,
  type PushResult,
} from '@kilowage/core';
import { formatRowId } from '../../src/services/database/rowCodec';

const INITIAL_CURSOR = new Date(0).toISOString();

/** The synced rows of one user. */
export function createRowStore() {
  // Iteration order is `storedAt` order.
  const rows = new Map<string, { change: ChangeEnvelope; storedAt: string }>();
  let writeCount = 0;

  /** Stores `change` without validation, as a server with a newer schema would. */
  function storeChange(change: ChangeEnvelope) {
    writeCount += 1;
    rows.delete(formatRowId(change));
    rows.set(formatRowId(change), { change, storedAt: new Date(writeCount).toISOString() });
  }

  function applyChange(candidate: unknown): PushResult {
    const { data: change, error } = changeSchema.safeParse(candidate);
    if (!change) {
      return { status: 'rejected', error: { code: 'invalid_change', message: error.message } };
    }
    const winningChange = rows.get(formatRowId(change))?.change;
    const resolution = resolveConflict(winningChange, change);
    if (winningChange && resolution === 'existing') return { status: 'stale', winningChange };
    if (resolution === 'incoming') storeChange(change);
    return { status: 'applied' };
  }

  function replacesUnpulledRow(candidate: unknown, cursor: string) {
    const change = changeSchema.safeParse(candidate).data;
    const row = change && rows.get(formatRowId(change));
    return row && row.storedAt > cursor && resolveConflict(row.change, change) === 'incoming';
  }

  function readPage(pageSize: number, since = INITIAL_CURSOR) {
    const laterRows = [...rows.values()].filter(({ storedAt }) => storedAt > since);
    const page = laterRows.slice(0, pageSize);
    return {
      changes: page.map(({ change }) => change),
      cursor: page.at(-1)?.storedAt ?? since,
      hasMore: laterRows.length > pageSize,
    };
  }

  const listChanges = () => [...rows.values()].map(({ change }) => change);
  return {
    storeChange,
    applyChange,
    replacesUnpulledRow,
    readPage,
    listChanges,
    clearRows: () => rows.clear(),
  };
}

export type RowStore = ReturnType<typeof createRowStore>;
