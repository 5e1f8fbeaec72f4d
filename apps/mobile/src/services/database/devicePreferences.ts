import type { Database } from './database';

export interface DevicePreferences {
  appearance: 'automatic' | 'light' | 'dark';
  language: 'automatic' | 'en' | 'es';
  isHapticsEnabled: boolean;
}

export const DEFAULT_DEVICE_PREFERENCES: DevicePreferences = {
  appearance: 'automatic',
  language: 'automatic',
  isHapticsEnabled: true,
};

export async function readDevicePreferences(database: Database): Promise<DevicePreferences> {
  const [row] = await database.read((sql) =>
    sql.getAllAsync<{ preferences: string }>('SELECT preferences FROM device_preferences', []),
  );
  const storedPreferences = JSON.parse(row?.preferences ?? '{}') as Partial<DevicePreferences>;
  return { ...DEFAULT_DEVICE_PREFERENCES, ...storedPreferences };
}

export async function writeDevicePreferences(
  database: Database,
  patch: Partial<DevicePreferences>,
): Promise<void> {
  await database.write((sql) =>
    sql.runAsync(
      `INSERT INTO device_preferences (id, preferences) VALUES (1, ?)
       ON CONFLICT DO UPDATE SET preferences = json_patch(preferences, excluded.preferences)`,
      [JSON.stringify(patch)],
    ),
  );
}
