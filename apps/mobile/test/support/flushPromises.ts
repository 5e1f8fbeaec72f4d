import { setImmediate } from 'node:timers/promises';

/** Completes all pending work: without latency, the fake API and SQLite use only microtasks. */
export function flushPromises() {
  return setImmediate();
}
