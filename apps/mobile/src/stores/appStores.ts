import type { StoreApi } from 'zustand/vanilla';
import { createDatabase } from '../services/database/database';
import type { PlatformServices } from '../services/platform/types';
import { createPreferenceStore, type PreferenceState } from './preferenceStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createTodayStore, type TodayState } from './todayStore';

/** One client. Nothing is a module singleton, so several can run in one process. */
export interface AppStores {
  services: PlatformServices;
  sessionStore: StoreApi<SessionState>;
  preferenceStore: StoreApi<PreferenceState>;
  todayStore: StoreApi<TodayState>;
}

/** Performs no I/O. */
export function createAppStores(services: PlatformServices): AppStores {
  const database = createDatabase(services.openDatabase);
  return {
    services,
    sessionStore: createSessionStore(services, database),
    preferenceStore: createPreferenceStore(database),
    todayStore: createTodayStore(services),
  };
}
