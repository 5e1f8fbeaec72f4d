import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../services/database/database';
import {
  DEFAULT_DEVICE_PREFERENCES,
  readDevicePreferences,
  writeDevicePreferences,
  type DevicePreferences,
} from '../services/database/devicePreferences';

export interface PreferenceState extends DevicePreferences {
  loadPreferences(): Promise<void>;
  updatePreferences(patch: Partial<DevicePreferences>): Promise<void>;
}

export function createPreferenceStore(database: Database): StoreApi<PreferenceState> {
  return createStore<PreferenceState>((set) => ({
    ...DEFAULT_DEVICE_PREFERENCES,
    loadPreferences: async () => set(await readDevicePreferences(database)),
    async updatePreferences(patch) {
      await writeDevicePreferences(database, patch);
      set(patch);
    },
  }));
}
