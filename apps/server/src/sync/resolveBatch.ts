import { resolveConflict, type ChangeEnvelope, type PushResult } from '@kilowage/core';
import type { ChangeValidation } from './validateChange';

interface BatchResolution {
  /** One result for each element of the batch, in its order. */
  results: PushResult[];
  /** The changes to store: at most one for each row. */
  winningChanges: ChangeEnvelope[];
}

export function getRowIdentity({ entity, key }: Pick<ChangeEnvelope, 'entity' | 'key'>): string {
  return `${entity}:${key}`;
}

/** Resolves `batch` as if its changes were pushed one after another. */
export function resolveBatch(
  storedChanges: ChangeEnvelope[],
  batch: ChangeValidation[],
): BatchResolution {
  const storedByRow = new Map(storedChanges.map((change) => [getRowIdentity(change), change]));
  const winnerByRow = new Map<string, ChangeEnvelope>();

  const results = batch.map((validation): PushResult => {
    if (validation.status === 'rejected') return validation;
    const rowIdentity = getRowIdentity(validation.change);
    const existingChange = winnerByRow.get(rowIdentity) ?? storedByRow.get(rowIdentity);
    const resolution = resolveConflict(existingChange, validation.change);
    if (existingChange && resolution === 'existing') {
      return { status: 'stale', winningChange: existingChange };
    }
    if (resolution === 'incoming') winnerByRow.set(rowIdentity, validation.change);
    return { status: 'applied' };
  });
  return { results, winningChanges: [...winnerByRow.values()] };
}
