import { describe, expect, test } from 'vitest';
import { planDayDeletion, planDaySave } from '../../src/services/records/dayEdits';
import { createDayChange, createExtra, CREDENTIALS, TODAY } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { createClientPair, createSignedInClient } from '../support/testClient';

/** Runs `edits` a second apart while `first` is disconnected, then syncs it. */
async function runPartitioned({ api, first }, ...edits) {
  first.setConnected(false);
  for (const runEdit of edits) {
    api.clock.advanceTime(1000);
    await runEdit();
    await flushPromises();
  }
  first.setConnected(true);
  await first.syncNow();
}

async function createPairWithDay() {
  const pair = await createClientPair();
  const day = await pair.first.saveDay();
  await pair.first.syncNow();
  await pair.second.syncNow();
  return { ...pair, day };
}

describe('a notice', () => {
  test('keeps a version that was stored between the pull and the push', async () => {
    const { api, first, second } = await createPairWithDay();
    const deferredPull = api.deferNextResponse('GET /sync');
    first.enterForeground();
    const deliverResponse = await deferredPull;
    await second.saveDay({ regHours: 4 });
    await second.syncNow();
    api.clock.advanceTime(1000);
    await first.saveDay({ regHours: 12 });
    deliverResponse();
    await flushPromises();
    expect(first.getSyncState()).toMatchObject({
      status: 'idle',
      pendingCount: 0,
      conflicts: [{ origin: 'remote', data: { regHours: 4 }, currentData: { regHours: 12 } }],
    });
  });

  test.each(['local', 'remote'])('keeps a losing %s version and restores it', async (origin) => {
    const pair = await createPairWithDay();
    const { first, second } = pair;
    const [loser, winner] = origin === 'local' ? [first, second] : [second, first];
    await runPartitioned(
      pair,
      () => loser.saveDay({ regHours: 4 }),
      () => winner.saveDay({ regHours: 12 }),
    );
    await first.restartApp();
    const { conflicts } = first.getSyncState();
    expect(conflicts).toMatchObject([
      { key: TODAY, origin, data: { regHours: 4 }, currentData: { regHours: 12 } },
    ]);

    await first.getAccount().restoreConflict(conflicts[0]);
    await first.syncNow();
    await second.syncNow();
    expect(await second.findDay()).toMatchObject({ regHours: 4 });
    expect(first.getSyncState().conflicts).toEqual([]);
  });

  test('keeps an edit that lost to a deletion, until dismissed', async () => {
    const pair = await createPairWithDay();
    const { first, second, day } = pair;
    await runPartitioned(
      pair,
      () => first.saveDay({ regHours: 4 }),
      () => second.getAccount().commitEdits(planDayDeletion(day)),
    );
    const { conflicts } = first.getSyncState();
    expect(conflicts).toMatchObject([{ data: { regHours: 4 }, currentData: null }]);
    await first.getAccount().dismissConflict(conflicts[0]);
    expect(first.getSyncState().conflicts).toEqual([]);
    expect(await first.findDay()).toBeNull();
  });

  test('names the pay profile', async () => {
    const pair = await createClientPair();
    await runPartitioned(
      pair,
      () => pair.first.completeOnboarding({ regRate: '41' }),
      () => pair.second.completeOnboarding({ regRate: '60' }),
    );
    expect(pair.first.getRecordState().profile.regRate).toBe('60');
    expect(pair.first.getSyncState().conflicts).toMatchObject([
      { entity: 'payProfile', data: { regRate: '41' } },
    ]);
  });

  test('follows a stale push result', async () => {
    const client = await createSignedInClient();
    const winningChange = createDayChange({ regHours: 12 }, '2030-01-01T00:00:00.000Z');
    client.api.interceptNextRequest('POST /sync', (runRoute) => {
      client.api.findUser().rows.storeChange(winningChange);
      return runRoute();
    });
    await client.saveDay();
    await flushPromises();
    expect(await client.listRows()).toEqual([winningChange]);
    expect(client.getSyncState()).toMatchObject({
      pendingCount: 0,
      conflicts: [{ origin: 'local' }],
    });
  });

  test('keeps a version that arrived while the editor was open', async () => {
    const { first, second, day } = await createPairWithDay();
    await second.saveDay({ regHours: 12 });
    await second.syncNow();
    await first.syncNow();
    await first
      .getAccount()
      .commitEdits(planDaySave({ day: { ...day, regHours: 4 }, openedDay: day }));
    await first.syncNow();
    expect(first.getSyncState().conflicts).toMatchObject([
      { origin: 'remote', data: { regHours: 12 }, currentData: { regHours: 4 } },
    ]);
  });
});

describe('no notice', () => {
  test("for the client's own change whose response was lost", async () => {
    const client = await createSignedInClient();
    client.api.interceptRoute('POST /sync', (runRoute) => runRoute() && 'offline');
    for (const regHours of [8, 9, 10]) {
      await client.saveDay({ regHours });
      await flushPromises();
    }
    await client.syncNow();
    expect(client.getSyncState()).toMatchObject({ pendingCount: 0, conflicts: [] });
  });

  test('for versions that differ only in their UUIDs', async () => {
    const pair = await createClientPair();
    await runPartitioned(
      pair,
      () => pair.first.saveDay({ extras: [createExtra()] }),
      () => pair.second.saveDay({ extras: [createExtra()] }),
    );
    expect(pair.first.getSyncState()).toMatchObject({ pendingCount: 0, conflicts: [] });
  });

  test('for a row requeued by a sign-in, unlike an unsynced edit', async () => {
    const { api, first, second } = await createPairWithDay();
    const editedDate = '2026-11-20';
    first.setConnected(false);
    await first.saveDay({ date: editedDate });
    await first.getSession().signOut();
    api.clock.advanceTime(1000);
    for (const date of [TODAY, editedDate]) await second.saveDay({ date, regHours: 12 });
    await second.syncNow();
    first.setConnected(true);
    await first.getSession().signIn(CREDENTIALS);
    await first.syncNow();
    expect(await first.listRows()).toEqual(await second.listRows());
    expect(first.getSyncState().conflicts).toMatchObject([{ key: editedDate }]);
  });
});
