import type { DayLog, PayProfile } from '@kilowage/core';
import {
  CHANGE_COLUMNS,
  decodeChange,
  type ChangeRecord,
} from '../../src/services/database/rowCodec';
import { planDaySave } from '../../src/services/records/dayEdits';
import { planProfileCreation } from '../../src/services/records/profileEdits';
import { createAppStores } from '../../src/stores/appStores';
import { createTestServices, type TestServicesOptions } from './createTestServices';
import { createDay, createProfile, CREDENTIALS, TODAY } from './fixtures';

/** The real stores on a test device, signed out. */
export function createTestClient(options?: TestServicesOptions) {
  const device = createTestServices(options);
  let stores = createAppStores(device.services);
  const getSession = () => stores.sessionStore.getState();

  function getAccount() {
    const { account } = getSession();
    if (!account) throw new Error('The client is signed out');
    return account;
  }

  const findDay = (date = TODAY) => getAccount().readRecords((records) => records.findDay(date));

  return {
    ...device,
    getStores: () => stores,
    getSession,
    getAccount,
    getSyncState: () => getAccount().syncStore.getState(),
    getRecordState: () => getAccount().recordStore.getState(),
    syncNow: () => getAccount().syncNow(),
    findDay,

    /** Creates or edits the day of `overrides.date`, which defaults to `TODAY`. */
    async saveDay(overrides: Partial<DayLog> = {}) {
      const openedDay = await findDay(overrides.date);
      const day = createDay({ ...openedDay, ...overrides });
      await getAccount().commitEdits(planDaySave({ day, openedDay }));
      return day;
    },

    completeOnboarding: (overrides?: Partial<PayProfile>) =>
      getAccount().commitEdits(planProfileCreation(createProfile(overrides), TODAY)),

    /** The stored versions of every user's rows, tombstones included. */
    async listRows() {
      const sql = `SELECT ${CHANGE_COLUMNS} FROM entity_rows AS r ORDER BY entity, key`;
      return (await device.connection.getAllAsync<ChangeRecord>(sql, [])).map(decodeChange);
    },

    async restartApp() {
      const { account, closeAccount } = getSession();
      closeAccount();
      // Both sets of stores use one connection, so the open transaction must end first.
      await account?.readRecords(async () => {});
      stores = createAppStores(device.services);
      await getSession().restoreSession();
    },
  };
}

/** Signs in as `CREDENTIALS`, creating the user if needed, and completes the first sync. */
export async function createSignedInClient(options?: TestServicesOptions) {
  const client = createTestClient(options);
  if (!client.api.findUser()) client.api.createUser();
  await client.getSession().signIn(CREDENTIALS);
  await client.syncNow();
  return client;
}

/** Two devices of one user. */
export async function createClientPair(options?: TestServicesOptions) {
  const first = await createSignedInClient(options);
  const { api } = first;
  return { api, first, second: await createSignedInClient({ api }) };
}
