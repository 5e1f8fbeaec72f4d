import { createHash } from 'node:crypto';
import { addDays } from '@kilowage/core';
import fc from 'fast-check';
import { TODAY } from '../support/fixtures';

export const CLIENT_COUNT = 3;
const STEP_COUNT = 50;
const STEPS_PER_DATE = 5;

const dateOffset = fc.nat(1);
const regHours = fc.integer({ min: 1, max: 23 });
const route = fc.constantFrom('GET /sync', 'POST /sync');
const fault = fc.constantFrom('lostRequest', 'lostResponse', 'expiredToken');

function defineStep(weight, type, parameters = {}) {
  const clientIndex = fc.nat(CLIENT_COUNT - 1);
  const elapsedMs = fc.constantFrom(0, 0, 1, 60_000, 86_400_000);
  const fields = { type: fc.constant(type), clientIndex, elapsedMs, dateOffset, ...parameters };
  return { weight, arbitrary: fc.record(fields) };
}

const step = fc.oneof(
  defineStep(20, 'saveDay', { regHours }),
  defineStep(3, 'saveDayDuringPush', { regHours }),
  defineStep(6, 'deleteDay'),
  defineStep(6, 'moveDay', { dayCount: fc.constantFrom(-1, 1) }),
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
  defineStep(2, 'restoreServer'),
);

/**
 * Dates come from a narrow window, so that clients often edit the same row. The window advances,
 * so that a lost version is not masked by later edits.
 */
export function generateSteps(seed: number) {
  return fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true }).map((fields, index) => ({
    ...fields,
    date: addDays(TODAY, Math.floor(index / STEPS_PER_DATE) + fields.dateOffset),
  }));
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
