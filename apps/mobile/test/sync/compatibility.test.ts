import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { planRateChange } from '../../src/services/records/profileEdits';
import {
  createDayEdit,
  createGoalEdit,
  createProfileEdit,
} from '../../src/services/records/rowEdits';
import {
  createChange,
  createDay,
  createExtra,
  createProfile,
  CREDENTIALS,
  TODAY,
} from '../support/fixtures';
import { createSignedInClient } from '../support/testClient';

const extra = createExtra();
const day = createDay({ extras: [extra] });
const unknownDayFields = {
  crew: { names: ['A', 'B'] },
  rateSnapshot: { ot3Mult: '3' },
  extras: [{ receiptId: 7 }],
};
const newerDay = {
  ...day,
  crew: unknownDayFields.crew,
  rateSnapshot: { ...day.rateSnapshot, ...unknownDayFields.rateSnapshot },
  extras: [{ ...extra, ...unknownDayFields.extras[0] }],
};

async function createClientWithRows(...rows) {
  const client = await createSignedInClient();
  for (const row of rows) client.api.findUser().rows.storeChange(createChange(row));
  await client.syncNow();
  return client;
}

async function commitAndListData(client, plan) {
  await client.getAccount().commitEdits(plan);
  await client.syncNow();
  return client.api
    .findUser()
    .rows.listChanges()
    .map(({ data }) => data);
}

test('unknown fields survive an edit derived from the stored rows', async () => {
  const profile = { ...createProfile(), localNumber: 47 };
  const client = await createClientWithRows(createDayEdit(newerDay), createProfileEdit(profile));
  expect(await commitAndListData(client, planRateChange({ regRate: '52' }, TODAY))).toMatchObject([
    { ...unknownDayFields, rateSnapshot: { regRate: '52', ot3Mult: '3' } },
    { regRate: '52', localNumber: 47 },
  ]);
});

test('unknown fields survive an edit built without them', async () => {
  const goal = { id: randomUUID(), periodStart: TODAY, type: 'otHours', target: '10' };
  const client = await createClientWithRows(
    createDayEdit(newerDay),
    createGoalEdit({ ...goal, reward: 'boat' }),
  );
  const edits = [createDayEdit({ ...day, regHours: 4 }), createGoalEdit({ ...goal, target: '12' })];
  expect(await commitAndListData(client, () => edits)).toMatchObject([
    { ...unknownDayFields, regHours: 4 },
    { target: '12', reward: 'boat' },
  ]);
});

test('an edit still removes a known optional field and an extra', async () => {
  const rateSnapshot = { ...day.rateSnapshot, hasRateOverride: true };
  const client = await createClientWithRows(createDayEdit({ ...newerDay, rateSnapshot }));
  const extras = [createExtra()];
  const [data] = await commitAndListData(client, () => [createDayEdit({ ...day, extras })]);
  expect([data.rateSnapshot, data.extras]).toEqual([day.rateSnapshot, extras]);
});

test('an unknown entity is stored, hidden from readers and uploaded again', async () => {
  const client = await createClientWithRows({ entity: 'jobSite', key: 'x', data: { miles: 4 } });
  const { api } = client;
  const changes = api.findUser().rows.listChanges();
  expect(await client.getAccount().readRecords((records) => records.listAllRows())).toEqual([]);
  await client.getSession().signOut();
  api.findUser().rows.clearRows();
  await client.getSession().signIn(CREDENTIALS);
  await client.syncNow();
  expect(api.listRequests('POST /sync')[0].body.changes).toEqual(changes);
  expect(await client.listRows()).toEqual(changes);
});
