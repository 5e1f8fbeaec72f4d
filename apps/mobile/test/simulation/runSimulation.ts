import { randomUUID } from 'node:crypto';
import { formatRowId } from '../../src/services/database/rowCodec';
import { CREDENTIALS } from '../support/fixtures';
import { createTestClock } from '../support/testClock';
import { CLIENT_COUNT, createUuidGenerator, generateSteps } from './scenario';
import { createServerRows } from './serverRows';
import { createSimulatedClient } from './simulatedClient';
import { STEP_HANDLERS } from './steps';

/** Keeps the greatest `(updatedAt, changeId)` of each key, independently of `resolveConflict`. */
function indexLatestVersions(changes) {
  const getSortKey = ({ updatedAt, changeId }) => updatedAt + changeId;
  const sortedChanges = changes.toSorted((left, right) =>
    getSortKey(left) < getSortKey(right) ? -1 : 1,
  );
  return Object.fromEntries(sortedChanges.map((change) => [formatRowId(change), change]));
}

/**
 * Runs the steps of `seed` for a new user, then removes every fault and syncs.
 * Returns the rows that each replica holds and the rows that all of them should hold.
 */
export async function runSimulation(
  { baseUrl, databaseUrl },
  seed,
  decorateAdapter = (adapter) => adapter,
) {
  const clock = createTestClock();
  const options = { baseUrl, clock, generateUuid: createUuidGenerator(seed), decorateAdapter };
  const clients = Array.from({ length: CLIENT_COUNT }, () => createSimulatedClient(options));
  const credentials = { ...CREDENTIALS, email: `${randomUUID()}@example.com` };
  clients[0].setYearAhead(true);
  await clients[0].getSession().signUp(credentials);
  await clients[0].waitUntilIdle();
  const serverRows = createServerRows(databaseUrl, clients[0].getAccount().userId);
  const writtenVersions = [];
  const events = [];

  async function runStep(client, step) {
    if (!client.getSession().account) {
      STEP_HANDLERS.endPartition({ client });
      await client.getSession().signIn(credentials);
      await client.waitUntilIdle();
    }
    const label = await STEP_HANDLERS[step.type]({ ...step, client, serverRows });
    // No response can arrive between an edit and this read, so every written version is seen.
    writtenVersions.push(...(await client.listRows()));
    await client.waitUntilIdle();
    return label ?? step.type;
  }

  for (const step of generateSteps(seed)) {
    clock.setTime(clock.getTime() + step.elapsedMs);
    events.push(await runStep(clients[step.clientIndex], step));
  }

  for (const { network } of clients) network.faultsByRoute.clear();
  // The three syncs detect a revoked session, upload, and download.
  const finalStepTypes = [
    'endPartition',
    'deliverDelayedMessages',
    ...Array(3).fill('enterForeground'),
  ];
  for (const type of finalStepTypes) {
    for (const client of clients) await runStep(client, { type });
  }

  const replicaRows = await Promise.all([serverRows, ...clients].map(({ listRows }) => listRows()));
  const syncStates = clients.map((client) => client.getSyncState());
  for (const client of clients) {
    client.getSession().closeAccount();
    await client.connection.closeAsync();
  }
  return {
    expectedRows: indexLatestVersions(writtenVersions),
    replicas: replicaRows.map(indexLatestVersions),
    syncStates,
    events: [...events, ...clients.flatMap(({ network }) => network.firedFaults)],
  };
}
