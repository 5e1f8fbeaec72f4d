import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RejectedChange } from '../services/database/changeQueue';
import type { ConflictNotice } from '../services/database/conflictRepository';
import type { UserDatabase } from '../services/database/userDatabase';
import type { SyncActivity } from '../services/sync/syncEngine';

export interface SyncState extends SyncActivity {
  lastPulledAt: string | null;
  /** Changes that are not on the server, the rejected ones included. */
  pendingCount: number;
  rejectedChanges: RejectedChange[];
  conflicts: ConflictNotice[];
  reloadSummary(): Promise<void>;
}

export function createSyncStore(database: UserDatabase): StoreApi<SyncState> {
  return createStore<SyncState>((set, get) => ({
    status: 'idle',
    failure: null,
    transferredCount: 0,
    lastPulledAt: null,
    pendingCount: 0,
    rejectedChanges: [],
    conflicts: [],

    async reloadSummary() {
      const summary = await database.read(async ({ account, queue, conflicts }) => ({
        lastPulledAt: (await account.findAccount())?.lastPulledAt ?? null,
        pendingCount: await queue.countEntries(),
        rejectedChanges: await queue.listRejectedChanges(),
        conflicts: await conflicts.listConflicts(),
      }));
      if (!isDeepEqual(get(), { ...get(), ...summary })) set(summary);
    },
  }));
}
