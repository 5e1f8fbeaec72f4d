import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { queryDatabase } from '../src/database';
import {
  createAccount,
  DEMO_LOGIN,
  EMPTY_LOGIN,
  generateDemoChanges,
  pushChanges,
  seedDemoAccounts,
} from '../src/demoData';
import { startSession } from '../src/demoData/accountApi';
import { startTestServer } from '../src/testServer';

const FIRST_DATE = '2027-05-20';
/** Follows the raise of June 1. */
const LATER_DATE = '2027-06-17';

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stopServer());

function selectRows({ email }) {
  const statement =
    'select sync_rows.* from sync_rows join users on users.id = user_id where email = $1 order by stored_at';
  return queryDatabase(server.databaseUrl, statement, [email]);
}

it('creates a full and an empty account, and changes nothing when repeated', async () => {
  await seedDemoAccounts(server.baseUrl, FIRST_DATE);
  const rows = await selectRows(DEMO_LOGIN);
  expect(rows).toHaveLength(generateDemoChanges(FIRST_DATE).length);

  await seedDemoAccounts(server.baseUrl, FIRST_DATE);
  expect(await selectRows(DEMO_LOGIN)).toEqual(rows);
  expect((await startSession(server.baseUrl, EMPTY_LOGIN)).user.email).toBe(EMPTY_LOGIN.email);
  expect(await selectRows(EMPTY_LOGIN)).toEqual([]);
});

it('adds the new days and the raise on a later date', async () => {
  await seedDemoAccounts(server.baseUrl, FIRST_DATE);
  await seedDemoAccounts(server.baseUrl, LATER_DATE);
  const rows = await selectRows(DEMO_LOGIN);
  const dataByChangeId = new Map(rows.map((row) => [row.change_id, JSON.parse(row.data)]));
  for (const { changeId, data } of generateDemoChanges(LATER_DATE)) {
    expect(dataByChangeId.get(changeId)).toEqual(data);
  }
});

it('keeps edits and deletions on a later date, including those of days not yet seeded', async () => {
  await seedDemoAccounts(server.baseUrl, FIRST_DATE);
  const [profile, ...otherChanges] = generateDemoChanges(LATER_DATE);
  const days = otherChanges.filter(({ entity }) => entity === 'dayLog');
  const edits = [
    { ...profile, data: { ...profile.data, regRate: '70' } },
    ...[days[0], days.at(-1)].map((day) => ({ ...day, data: { ...day.data, note: 'Edited' } })),
    ...[days[1], days.at(-2)].map((day) => ({ ...day, deleted: true, data: null })),
  ].map((change) => ({
    ...change,
    updatedAt: `${FIRST_DATE}T12:00:00.000Z`,
    changeId: randomUUID(),
  }));
  const { accessToken } = await startSession(server.baseUrl, DEMO_LOGIN);
  await pushChanges(server.baseUrl, accessToken, edits);

  await seedDemoAccounts(server.baseUrl, LATER_DATE);
  const storedChangeIds = (await selectRows(DEMO_LOGIN)).map((row) => row.change_id);
  expect(storedChangeIds).toEqual(expect.arrayContaining(edits.map(({ changeId }) => changeId)));
});

it('skips an account that has another password', async () => {
  await createAccount(server.baseUrl, { ...DEMO_LOGIN, password: 'a-different-password' });
  const accounts = await seedDemoAccounts(server.baseUrl, FIRST_DATE);
  expect(accounts.map(({ isLoginRefused }) => isLoginRefused)).toEqual([true, false]);
  expect(await selectRows(DEMO_LOGIN)).toEqual([]);
});
