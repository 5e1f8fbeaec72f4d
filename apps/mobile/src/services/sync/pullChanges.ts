import { applyRemoteChanges } from './applyRemoteChanges';
import type { SyncContext } from './syncContext';

export async function readCursor(database: SyncContext['database']): Promise<string | null> {
  return (await database.read(({ account }) => account.findAccount()))?.cursor ?? null;
}

/** Downloads every page after the cursor. A page and its cursor commit together. */
export async function pullChanges({
  api,
  database,
  clock,
  onProgress,
}: SyncContext): Promise<void> {
  let cursor = await readCursor(database);
  let hasMore = true;
  while (hasMore) {
    const page = await api.pullChanges(cursor);
    const receivedAtMs = clock.getTime();
    const changedRowCount = await database.write(async (repositories) => {
      await repositories.account.saveSyncPosition({
        cursor: page.cursor,
        lastPulledAt: page.hasMore ? null : new Date(receivedAtMs).toISOString(),
        serverOffsetMs: Date.parse(page.serverTime) - receivedAtMs,
      });
      return applyRemoteChanges(repositories, page.changes);
    });
    onProgress({ transferredCount: page.changes.length, changedRowCount });
    ({ cursor, hasMore } = page);
  }
}
