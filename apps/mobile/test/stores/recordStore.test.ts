import { expect, test } from 'vitest';
import { createProfileEdit } from '../../src/services/records/rowEdits';
import { createChange, createDayChange, createProfile, TODAY } from '../support/fixtures';
import { createSignedInClient } from '../support/testClient';

const DAY_QUERY = { key: 'day', load: (records) => records.findDay(TODAY) };
const RECORD_READS = /SELECT key, data FROM entity_rows/;

test('a failed read is an error, not an empty result, and can be retried', async () => {
  const client = await createSignedInClient();
  const day = await client.saveDay();
  await client.syncNow();
  const stopFailing = client.failStatements(RECORD_READS);
  await client.getRecordState().loadQuery(DAY_QUERY);
  expect(client.getRecordState().queries.day).toEqual({ status: 'error' });
  stopFailing();
  await client.getRecordState().loadQuery(DAY_QUERY);
  expect(client.getRecordState().queries.day).toEqual({ status: 'ready', data: day });
});

test('a failed read at start rejects and keeps the session', async () => {
  const client = await createSignedInClient();
  const stopFailing = client.failStatements(/SELECT email/);
  await expect(client.restartApp()).rejects.toThrow('disk I/O error');
  stopFailing();
  await client.getSession().restoreSession();
  expect(client.getSession().account).not.toBeNull();
});

test('a sync drops query results only when it changes rows', async () => {
  const client = await createSignedInClient();
  await client.completeOnboarding();
  await client.getRecordState().loadQuery(DAY_QUERY);
  await client.syncNow();
  expect(client.getRecordState().queries.day).toEqual({ status: 'ready', data: null });
  client.api.findUser().rows.storeChange(createDayChange());
  await client.syncNow();
  expect(client.getRecordState().queries).toEqual({});
});

test('a save drops query results', async () => {
  const client = await createSignedInClient();
  client.setConnected(false);
  await client.getRecordState().loadQuery(DAY_QUERY);
  await client.saveDay();
  expect(client.getRecordState().queries).toEqual({});
});

test.each([
  ['save', (client, edit) => client.getAccount().commitEdits(() => [edit])],
  [
    'pull',
    ({ api }, edit) =>
      api.findUser().rows.storeChange(createChange(edit, '2030-01-01T00:00:00.000Z')),
  ],
])(
  'a profile that failed to load after a %s is loaded by the next sync',
  async (_name, applyEdit) => {
    const client = await createSignedInClient();
    await client.completeOnboarding();
    await client.syncNow();
    const stopFailing = client.failStatements(RECORD_READS);
    await applyEdit(client, createProfileEdit(createProfile({ regRate: '60' })));
    await client.syncNow();
    stopFailing();
    await client.syncNow();
    expect(client.getRecordState().profile.regRate).toBe('60');
  },
);

test('account preferences merge and survive a restart', async () => {
  const client = await createSignedInClient();
  await client.getRecordState().updatePreferences({ lastExtraQuantities: { perDiem: '100' } });
  await client.getRecordState().updatePreferences({ lastExtraQuantities: { mileage: '42' } });
  await client.restartApp();
  expect(client.getRecordState().preferences).toEqual({
    lastExtraQuantities: { perDiem: '100', mileage: '42' },
  });
});
