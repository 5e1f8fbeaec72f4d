import { MAX_CHANGES_PER_PUSH, type ChangeEnvelope, type PushResult } from '@kilowage/core';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { RejectedChange } from '../database/changeQueue';
import { formatRowId, type RowKey } from '../database/rowCodec';
import type { Repositories } from '../database/userDatabase';
import { applyRemoteChanges } from './applyRemoteChanges';
import { readCursor } from './pullChanges';
import type { SyncContext } from './syncContext';

/** A batch above this size that times out is split, so that a slow uplink still makes progress. */
const MIN_SPLIT_BATCH_SIZE = 32;

async function applyPushResults(
  repositories: Repositories,
  sentChanges: readonly ChangeEnvelope[],
  results: readonly PushResult[],
): Promise<number> {
  const storedRows = await repositories.rows.findRows(sentChanges);
  const appliedRows: RowKey[] = [];
  const rejections: RejectedChange[] = [];
  const winningChanges: ChangeEnvelope[] = [];

  for (const [index, { entity, key, changeId }] of sentChanges.entries()) {
    const result = results[index];
    if (result?.status === 'stale') winningChanges.push(result.winningChange);
    // A row edited since it was sent stays queued.
    if (storedRows.get(formatRowId({ entity, key }))?.change.changeId !== changeId) continue;
    if (result?.status === 'applied') appliedRows.push({ entity, key });
    if (result?.status === 'rejected')
      rejections.push({ entity, key, reason: result.error.message });
  }

  await repositories.queue.removeEntries(appliedRows);
  await repositories.queue.markRejected(rejections);
  return applyRemoteChanges(repositories, winningChanges);
}

async function pushBatch(context: SyncContext, changes: readonly ChangeEnvelope[]): Promise<void> {
  let results: PushResult[];
  try {
    ({ results } = await context.api.pushChanges(changes, await readCursor(context.database)));
  } catch (error) {
    const isTooLarge = hasErrorCode(error, 'payload_too_large');
    const isTimeout = error instanceof ApiError && error.failure.kind === 'timeout';
    if (!isTooLarge && !(isTimeout && changes.length > MIN_SPLIT_BATCH_SIZE)) throw error;
    if (changes.length > 1) {
      const middleIndex = Math.ceil(changes.length / 2);
      await pushBatch(context, changes.slice(0, middleIndex));
      return pushBatch(context, changes.slice(middleIndex));
    }
    const message = 'The change exceeds the request body limit';
    results = [{ status: 'rejected', error: { code: 'payload_too_large', message } }];
  }
  const changedRowCount = await context.database.write((repositories) =>
    applyPushResults(repositories, changes, results),
  );
  context.onProgress({ transferredCount: changes.length, changedRowCount });
}

/** Uploads the queue in one pass. A row edited during the pass waits for the next one. */
export async function pushChanges(context: SyncContext): Promise<void> {
  let lastRowKey: RowKey | undefined = { entity: '', key: '' };
  while (lastRowKey) {
    const after: RowKey = lastRowKey;
    const changes = await context.database.read(({ queue }) =>
      queue.listPendingChanges(after, MAX_CHANGES_PER_PUSH),
    );
    if (changes.length > 0) await pushBatch(context, changes);
    lastRowKey = changes[MAX_CHANGES_PER_PUSH - 1];
  }
}
