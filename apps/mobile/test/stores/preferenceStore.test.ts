import { expect, test } from 'vitest';
import { createTestClient } from '../support/testClient';

const getPreferences = (client) => client.getStores().preferenceStore.getState();

test('device preferences merge over the defaults and survive a restart', async () => {
  const client = createTestClient();
  await getPreferences(client).updatePreferences({ appearance: 'dark' });
  await getPreferences(client).updatePreferences({ isHapticsEnabled: false });
  await client.restartApp();
  await getPreferences(client).loadPreferences();
  expect(getPreferences(client)).toMatchObject({
    appearance: 'dark',
    language: 'automatic',
    isHapticsEnabled: false,
  });
});

test('a failed write rejects and keeps the previous value', async () => {
  const client = createTestClient();
  client.failStatements(/device_preferences/);
  await expect(getPreferences(client).updatePreferences({ appearance: 'dark' })).rejects.toThrow(
    'disk I/O error',
  );
  expect(getPreferences(client).appearance).toBe('automatic');
});
