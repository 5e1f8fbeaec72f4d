import type { EntityName } from '@kilowage/core';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountApi } from '../services/api/accountApi';
import type { Conflict } from '../services/database/conflictRepository';
import type { RecordReader } from '../services/database/recordReader';
import type { UserDatabase } from '../services/database/userDatabase';
import type { PlatformServices } from '../services/platform/types';
import type { EditPlan } from '../services/records/editPlan';
import { applyLocalEdits } from '../services/sync/applyLocalEdits';
import { startSyncEngine } from '../services/sync/syncEngine';
import { createRecordStore, type RecordState } from './recordStore';
import { createSyncStore, type SyncState } from './syncStore';

/** The stores and operations of one signed-in user. */
export interface Account {
  userId: string;
  email: string;
  api: AccountApi;
  recordStore: StoreApi<RecordState>;
  syncStore: StoreApi<SyncState>;
  readRecords<Result>(load: (records: RecordReader) => Promise<Result>): Promise<Result>;
  /** Applies `plan` in one transaction and starts a sync. It rejects only when nothing was written. */
  commitEdits(plan: EditPlan): Promise<void>;
  /** Syncs on the worker's request, giving rejected changes another attempt. It never rejects. */
  syncNow(): Promise<void>;
  restoreConflict(conflict: Conflict): Promise<void>;
  dismissConflict(conflict: Conflict): Promise<void>;
}

interface AccountOptions {
  userId: string;
  services: PlatformServices;
  database: UserDatabase;
  api: AccountApi;
  /** Stops the account's sync. */
  signal: AbortSignal;
}

/** Loads the user's local state and starts syncing. Returns null when the phone has no such user. */
export async function openAccount(options: AccountOptions): Promise<Account | null> {
  const { userId, services, database, api } = options;
  const record = await database.read(({ account }) => account.findAccount());
  if (!record) return null;
  const profile = await database.read(({ records }) => records.findProfile());
  const recordStore = createRecordStore(database, { profile, preferences: record.preferences });
  const syncStore = createSyncStore(database);
  const { reloadSummary } = syncStore.getState();
  await reloadSummary();

  let hasReloadFailed = false;
  async function reloadRecords(): Promise<void> {
    try {
      await recordStore.getState().invalidateRecords();
      hasReloadFailed = false;
    } catch (error) {
      hasReloadFailed = true;
      throw error;
    }
  }

  const { requestSync, forceSync } = startSyncEngine({
    ...options,
    onActivity: syncStore.setState,
    // The profile is published before lastPulledAt, which would otherwise open Onboarding.
    async onDatabaseChange(hasChangedRows) {
      if (hasChangedRows || hasReloadFailed) await reloadRecords();
      await reloadSummary();
    },
  });

  const reportStorageFailure = (): void => syncStore.setState({ status: 'error' });

  async function commitEdits(plan: EditPlan): Promise<void> {
    const changedRowCount = await database.write(async (repositories) => {
      const edits = await plan({ ...repositories, generateUuid: services.generateUuid });
      return applyLocalEdits(repositories, services, edits);
    });
    if (changedRowCount === 0) return;
    await reloadRecords().catch(reportStorageFailure);
    await reloadSummary().catch(reportStorageFailure);
    void requestSync();
  }

  return {
    userId,
    email: record.email,
    api,
    recordStore,
    syncStore,
    readRecords: (load) => database.read(({ records }) => load(records)),
    commitEdits,

    async syncNow() {
      await database.write(({ queue }) => queue.clearRejections()).catch(reportStorageFailure);
      await forceSync();
    },

    async restoreConflict({ changeId, entity, key, data }) {
      await commitEdits(async ({ conflicts }) => {
        await conflicts.deleteConflict(changeId);
        // A conflict arises only on a row that this client has edited, so its entity is known.
        return [{ entity: entity as EntityName, key, data }];
      });
      await reloadSummary();
    },

    async dismissConflict({ changeId }) {
      await database.write(({ conflicts }) => conflicts.deleteConflict(changeId));
      await reloadSummary();
    },
  };
}
