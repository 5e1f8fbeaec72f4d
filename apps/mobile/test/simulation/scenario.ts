import { createHash } from 'node:crypto';
import fc from 'fast-check';

export const CLIENT_COUNT = 3;
const STEP_COUNT = 50;

/** Few dates, so that clients often edit the same row. */
const date = fc.constantFrom(...[16, 17, 18, 19, 20].map((day) => `2026-11-${day}`));
const route = fc.constantFrom('GET /sync', 'POST /sync');
const fault = fc.constantFrom('lostRequest', 'lostResponse', 'expiredToken');

function defineStep(weight, type, parameters = {}) {
  const clientIndex = fc.nat(CLIENT_COUNT - 1);
  const elapsedMs = fc.constantFrom(0, 0, 1, 60_000, 86_400_000);
  const fields = { type: fc.constant(type), clientIndex, elapsedMs, ...parameters };
  return { weight, arbitrary: fc.record(fields) };
}

const step = fc.oneof(
  defineStep(20, 'saveDay', { date, regHours: fc.integer({ min: 1, max: 24 }) }),
  defineStep(6, 'deleteDay', { date }),
  defineStep(6, 'moveDay', { date, targetDate: date }),
  defineStep(4, 'saveProfile', { regRate: fc.integer({ min: 20, max: 90 }).map(String) }),
  defineStep(3, 'restoreConflict'),
  defineStep(8, 'enterForeground'),
  defineStep(5, 'startPartition', { isReported: fc.boolean() }),
  defineStep(10, 'endPartition'),
  defineStep(8, 'injectFault', { route, fault }),
  defineStep(2, 'injectFault', {
    route: fc.constant('POST /auth/refresh'),
    fault: fc.constantFrom('lostResponse', 'delayedResponse'),
  }),
  defineStep(6, 'injectFault', {
    route,
    fault: fc.constantFrom('delayedRequest', 'delayedResponse'),
  }),
  defineStep(10, 'deliverDelayedMessages'),
  defineStep(4, 'restartApp'),
  defineStep(2, 'failTransaction'),
  defineStep(2, 'setClock', { isYearAhead: fc.boolean() }),
  defineStep(2, 'backUpServer'),
  defineStep(1, 'restoreServer'),
);

export function generateSteps(seed: number) {
  return fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true });
}

/** Seeded, because `changeId` breaks ties between versions. */
export function createUuidGenerator(seed: number) {
  let uuidCount = 0;
  return () => {
    uuidCount += 1;
    const digest = createHash('sha256').update(`${seed}:${uuidCount}`).digest('hex');
    return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  };
}
