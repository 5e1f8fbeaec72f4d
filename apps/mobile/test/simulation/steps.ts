import { addDays } from '@kilowage/core';
import { planDayDeletion, planDaySave } from '../../src/services/records/dayEdits';
import { createProfileEdit } from '../../src/services/records/rowEdits';
import { createProfile } from '../support/fixtures';

async function editLoggedDay(client, date, createPlan) {
  const day = await client.findDay(date);
  return day ? client.getAccount().commitEdits(createPlan(day)) : 'skipped';
}

/** A handler can return a label, which is reported in place of the step's type. */
export const STEP_HANDLERS = {
  async saveDay({ client, date, regHours }) {
    await client.saveDay({ id: client.services.generateUuid(), date, regHours });
  },

  async saveDayDuringPush({ client, date, regHours }) {
    STEP_HANDLERS.injectFault({ client, route: 'POST /sync', fault: 'delayedResponse' });
    await STEP_HANDLERS.saveDay({ client, date, regHours });
    await client.waitUntilIdle();
    // The sync signs the client out if a server restore has revoked its session.
    if (!client.getSession().account) return 'saveDay';
    await STEP_HANDLERS.saveDay({ client, date, regHours: regHours + 1 });
  },

  deleteDay: ({ client, date }) => editLoggedDay(client, date, planDayDeletion),
  moveDay: ({ client, date, dayCount }) =>
    editLoggedDay(client, date, (openedDay) =>
      planDaySave({ day: { ...openedDay, date: addDays(date, dayCount) }, openedDay }),
    ),
  saveProfile: ({ client, regRate }) =>
    client.getAccount().commitEdits(() => [createProfileEdit(createProfile({ regRate }))]),

  restoreConflict({ client }) {
    const [conflict] = client.getSyncState().conflicts;
    return conflict ? client.getAccount().restoreConflict(conflict) : 'skipped';
  },

  startPartition({ client, isReported }) {
    client.network.isPartitioned = true;
    client.setConnected(!isReported);
  },

  endPartition({ client }) {
    client.network.isPartitioned = false;
    client.setConnected(true);
  },

  async restartApp({ client }) {
    const isSyncing = client.getSyncState().status === 'syncing';
    await client.restartApp();
    return isSyncing ? 'restartDuringSync' : undefined;
  },

  /** Rolls back a sync transaction after its first statement, as a crash would. */
  async failTransaction({ client }) {
    const stopFailing = client.failStatements(/INTO entity_rows|DELETE FROM change_queue/);
    client.network.deliverDelayedMessages();
    client.enterForeground();
    await client.waitUntilIdle();
    stopFailing();
  },

  enterForeground: ({ client }) => client.enterForeground(),
  injectFault: ({ client, route, fault }) => void client.network.faultsByRoute.set(route, fault),
  deliverDelayedMessages: ({ client }) => client.network.deliverDelayedMessages(),
  setClock: ({ client, isYearAhead }) => client.setYearAhead(isYearAhead),
  backUpServer: ({ serverRows }) => serverRows.createBackup(),
  restoreServer: ({ serverRows }) => serverRows.restoreBackup(),
};
