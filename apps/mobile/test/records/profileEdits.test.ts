import { randomUUID } from 'node:crypto';
import { createDefaultProfile } from '@kilowage/core';
import { describe, expect, test } from 'vitest';
import {
  planProfileUpdate,
  planRateChange,
  planScheduleChange,
} from '../../src/services/records/profileEdits';
import { createGoalEdit } from '../../src/services/records/rowEdits';
import { createDay, TODAY } from '../support/fixtures';
import { createClientPair, createSignedInClient } from '../support/testClient';

describe('onboarding', () => {
  test('a later default profile never replaces a real one', async () => {
    const { api, first, second } = await createClientPair();
    first.setConnected(false);
    await first.completeOnboarding();
    api.clock.advanceTime(60_000);
    await second.completeOnboarding(createDefaultProfile(TODAY));
    await second.syncNow();
    first.setConnected(true);
    for (const client of [first, second]) {
      await client.syncNow();
      expect(client.getRecordState().profile.regRate).toBe('50');
      expect(client.getSyncState()).toMatchObject({ pendingCount: 0, conflicts: [] });
    }
  });

  test('writes nothing once a profile has arrived', async () => {
    const client = await createSignedInClient();
    await client.completeOnboarding();
    await client.completeOnboarding({ regRate: '41' });
    expect(await client.listRows()).toMatchObject([{ data: { regRate: '50' } }]);
  });
});

describe('a raise', () => {
  const rates = { regRate: '52', ot1Rate: '52', ot1Mult: '1.5', ot2Rate: '52', ot2Mult: '2' };

  async function createClientWithDays() {
    const client = await createSignedInClient();
    client.setConnected(false);
    await client.completeOnboarding({ mileageRate: '0.725' });
    const rateSnapshot = { ...createDay().rateSnapshot, mileageRate: '0.5' };
    await client.saveDay({ date: '2026-11-18' });
    await client.saveDay({ rateSnapshot });
    await client.saveDay({
      date: '2026-11-20',
      rateSnapshot: { ...rateSnapshot, hasRateOverride: true },
    });
    await client.saveDay({ date: '2027-01-04' });
    return client;
  }

  const listRates = async (client) =>
    (await client.listRows()).map(({ data }) => (data.rateSnapshot ?? data).regRate);

  test('changes no saved day unless back-dated', async () => {
    const client = await createClientWithDays();
    await client
      .getAccount()
      .commitEdits(planProfileUpdate((profile) => ({ ...profile, ...rates })));
    expect(await listRates(client)).toEqual(['50', '50', '50', '50', '52']);
  });

  test('applies from its date, except to overrides and mileage rates', async () => {
    const client = await createClientWithDays();
    await client.getAccount().commitEdits(planRateChange(rates, TODAY));
    expect(await listRates(client)).toEqual(['50', '52', '50', '52', '52']);
    expect((await client.findDay()).rateSnapshot.mileageRate).toBe('0.5');
  });

  test('is one transaction', async () => {
    const client = await createClientWithDays();
    await client.connection.execAsync(`CREATE TRIGGER fail_last_day BEFORE INSERT ON change_queue
      WHEN NEW.key = '2027-01-04' BEGIN SELECT RAISE(FAIL, 'disk is full'); END`);
    await expect(client.getAccount().commitEdits(planRateChange(rates, TODAY))).rejects.toThrow(
      'disk is full',
    );
    expect(await listRates(client)).toEqual(['50', '50', '50', '50', '50']);
  });
});

describe('a schedule change', () => {
  const semimonthly = { periodType: 'semimonthly', periodAnchor: '2026-11-16' };
  const biweekly = { periodType: 'biweekly', periodAnchor: '2026-11-08' };
  const currentWeek = '2026-11-16/2026-11-22';
  const earlierWeek = '2026-11-09/2026-11-15';

  test.each([
    ['copies the current goal', currentWeek, biweekly, ['2026-11-08/2026-11-21', currentWeek]],
    ['extends a goal with the same start', currentWeek, semimonthly, ['2026-11-16/2026-11-30']],
    ['does not copy an earlier goal', earlierWeek, biweekly, [earlierWeek]],
  ])('%s', async (_name, goalPeriod, schedule, expectedPeriods) => {
    const client = await createSignedInClient();
    await client.completeOnboarding();
    const [periodStart, periodEnd] = goalPeriod.split('/');
    const goal = { id: randomUUID(), type: 'otHours', target: '10', periodStart, periodEnd };
    await client.getAccount().commitEdits(() => [createGoalEdit(goal)]);
    await client.getAccount().commitEdits(planScheduleChange(schedule, TODAY));
    const goals = (await client.listRows()).filter(({ data }) => data.target === '10');
    expect(goals.map(({ key, data }) => `${key}/${data.periodEnd}`)).toEqual(expectedPeriods);
    expect(client.getRecordState().profile).toMatchObject(schedule);
  });
});
