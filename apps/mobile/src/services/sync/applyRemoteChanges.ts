import { resolveConflict, type ChangeEnvelope } from '@kilowage/core';
import type { EditHistory, QueueEntry } from '../database/changeQueue';
import type { Conflict } from '../database/conflictRepository';
import { formatRowId } from '../database/rowCodec';
import type { Repositories } from '../database/userDatabase';
import { hasSameContent } from '../records/rowContent';
import { isDefaultVersion } from './editTimestamp';

function isConcurrentVersion(
  { baseVersion, ownChangeIds }: EditHistory,
  remote: ChangeEnvelope,
): boolean {
  return (
    resolveConflict(baseVersion, remote) === 'incoming' && !ownChangeIds.includes(remote.changeId)
  );
}

/**
 * Merges versions that the server holds, and keeps the loser wherever one meets a queued edit.
 * Call it inside a transaction. Returns the number of rows that changed.
 */
export async function applyRemoteChanges(
  { rows, queue, conflicts }: Repositories,
  remoteChanges: readonly ChangeEnvelope[],
): Promise<number> {
  if (remoteChanges.length === 0) return 0;
  const storedRows = await rows.findRows(remoteChanges);
  const winners: ChangeEnvelope[] = [];
  const syncedRows: ChangeEnvelope[] = [];
  const rebasedEntries: QueueEntry[] = [];
  const losers: Conflict[] = [];

  for (const remote of remoteChanges) {
    const { change: local, editHistory } = storedRows.get(formatRowId(remote)) ?? {};
    const resolution = resolveConflict(local, remote);
    if (resolution === 'incoming') winners.push(remote);
    if (!local) continue;
    if (resolution !== 'existing') syncedRows.push(remote);
    if (resolution === 'duplicate' || !editHistory || !isConcurrentVersion(editHistory, remote))
      continue;

    if (resolution === 'existing') {
      const { entity, key, updatedAt, changeId } = remote;
      rebasedEntries.push({
        entity,
        key,
        editHistory: { ...editHistory, baseVersion: { updatedAt, changeId } },
      });
    }
    if (!isDefaultVersion(remote) && !hasSameContent(local.data, remote.data)) {
      losers.push(
        resolution === 'incoming' ? { ...local, origin: 'local' } : { ...remote, origin: 'remote' },
      );
    }
  }

  await rows.upsertRows(winners);
  await queue.removeEntries(syncedRows);
  await queue.upsertEntries(rebasedEntries);
  await conflicts.insertConflicts(losers);
  return winners.length;
}
