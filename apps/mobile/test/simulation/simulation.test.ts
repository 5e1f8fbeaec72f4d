import { isDeepStrictEqual } from 'node:util';
import { startTestServer } from '@kilowage/dev/testServer';
import { beforeAll, expect, test } from 'vitest';
import { runSimulation } from './runSimulation';
import { STEP_HANDLERS } from './steps';

const QUICK_SEED_COUNT = 12;
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? QUICK_SEED_COUNT);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const MULTI_SEED_TIMEOUT_MS = 300_000;
const listSeeds = (seedCount, firstSeed = 1) =>
  Array.from({ length: seedCount }, (_, index) => firstSeed + index);
const seeds = listSeeds(SEED_COUNT, FIRST_SEED);
const resultsBySeed = new Map();
let server;

function getResult(seed) {
  if (!resultsBySeed.has(seed)) resultsBySeed.set(seed, runSimulation(server, seed));
  return resultsBySeed.get(seed);
}

beforeAll(async () => {
  server = await startTestServer();
  return server.stopServer;
}, 60_000);

test.each(seeds)('seed %i converges on the latest versions', async (seed) => {
  const { expectedRows, replicas, syncStates } = await getResult(seed);
  for (const rows of replicas) expect(rows).toEqual(expectedRows);
  for (const state of syncStates) expect(state).toMatchObject({ status: 'idle', pendingCount: 0 });
});

test('a seed reproduces its run', async () => {
  const { replicas, events } = await getResult(1);
  expect(await runSimulation(server, 1)).toMatchObject({ replicas, events });
});

test('the quick seeds cover every step and fault', { timeout: MULTI_SEED_TIMEOUT_MS }, async () => {
  const faults = [
    'lostRequest',
    'lostResponse',
    'delayedRequest',
    'delayedResponse',
    'expiredToken',
  ];
  const missingEvents = new Set([...Object.keys(STEP_HANDLERS), 'restartDuringSync', ...faults]);
  for (const seed of listSeeds(QUICK_SEED_COUNT)) {
    if (missingEvents.size === 0) break;
    for (const event of (await getResult(seed)).events) missingEvents.delete(event);
  }
  expect([...missingEvents]).toEqual([]);
});

test('detects a cursor taken from updatedAt', { timeout: MULTI_SEED_TIMEOUT_MS }, async () => {
  /** Behaves as a server that selects `updatedAt > since` and returns the greatest as the cursor. */
  const decorateAdapter = (sendRequest) => async (config) => {
    if (config.url !== '/sync') return sendRequest(config);
    if (config.method === 'post') {
      const { changes } = JSON.parse(config.data);
      return sendRequest({ ...config, data: JSON.stringify({ changes }) });
    }
    const since = config.params.since ?? new Date(0).toISOString();
    const response = await sendRequest({ ...config, params: {} });
    const changes = response.data.changes.filter(({ updatedAt }) => updatedAt > since);
    const cursor =
      changes
        .map(({ updatedAt }) => updatedAt)
        .sort()
        .at(-1) ?? since;
    return { ...response, data: { ...response.data, changes, cursor } };
  };
  let hasDiverged = false;
  for (const seed of listSeeds(QUICK_SEED_COUNT)) {
    const { expectedRows, replicas, syncStates } = await runSimulation(
      server,
      seed,
      decorateAdapter,
    );
    for (const state of syncStates) expect(state).toMatchObject({ status: 'idle' });
    hasDiverged = replicas.some((rows) => !isDeepStrictEqual(rows, expectedRows));
    if (hasDiverged) break;
  }
  expect(hasDiverged).toBe(true);
});
