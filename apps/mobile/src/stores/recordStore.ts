import type { PayProfile } from '@kilowage/core';
import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountPreferences } from '../services/database/accountRepository';
import type { RecordReader } from '../services/database/recordReader';
import type { UserDatabase } from '../services/database/userDatabase';

/** A read of days, goals or pay stubs. `key` identifies the read and all of its parameters. */
export interface RecordQuery<Data> {
  key: string;
  load(records: RecordReader): Promise<Data>;
}

export type QueryEntry<Data = unknown> =
  { status: 'loading' } | { status: 'error' } | { status: 'ready'; data: Data };

export interface RecordState {
  profile: PayProfile | null;
  preferences: AccountPreferences;
  /** The results that screens have requested since the last change. The history stays in SQLite. */
  queries: Record<string, QueryEntry>;
  loadQuery(query: RecordQuery<unknown>): Promise<void>;
  /** Reloads the profile and drops every query result. */
  invalidateRecords(): Promise<void>;
  updatePreferences(patch: AccountPreferences): Promise<void>;
}

export function createRecordStore(
  database: UserDatabase,
  initialState: Pick<RecordState, 'profile' | 'preferences'>,
): StoreApi<RecordState> {
  return createStore<RecordState>((set, get) => ({
    ...initialState,
    queries: {},

    async loadQuery({ key, load }) {
      const setEntry = (entry: QueryEntry): void =>
        set({ queries: { ...get().queries, [key]: entry } });
      const loadingEntry: QueryEntry = { status: 'loading' };
      setEntry(loadingEntry);
      const entry = await database
        .read(({ records }) => load(records))
        .then(
          (data): QueryEntry => ({ status: 'ready', data }),
          (): QueryEntry => ({ status: 'error' }),
        );
      // A result that an invalidation overtook is discarded.
      if (get().queries[key] === loadingEntry) setEntry(entry);
    },

    async invalidateRecords() {
      try {
        const profile = await database.read(({ records }) => records.findProfile());
        if (!isDeepEqual(profile, get().profile)) set({ profile });
      } finally {
        set({ queries: {} });
      }
    },

    async updatePreferences(patch) {
      const record = await database.write(async ({ account }) => {
        await account.updatePreferences(patch);
        return account.findAccount();
      });
      if (record) set({ preferences: record.preferences });
    },
  }));
}
