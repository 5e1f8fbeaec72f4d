export interface RowVersion {
  updatedAt: string;
  changeId: string;
}

/** `duplicate` is a retry of the same change. */
export type ConflictResolution = 'incoming' | 'existing' | 'duplicate';

/** Names the winner between two versions of one row, ordered by `(updatedAt, changeId)`. */
export function resolveConflict(
  existing: RowVersion | undefined,
  incoming: RowVersion,
): ConflictResolution {
  if (!existing) return 'incoming';
  for (const field of ['updatedAt', 'changeId'] as const) {
    if (incoming[field] !== existing[field]) {
      return incoming[field] > existing[field] ? 'incoming' : 'existing';
    }
  }
  return 'duplicate';
}
