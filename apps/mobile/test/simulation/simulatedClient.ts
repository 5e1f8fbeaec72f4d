import { flushPromises } from '../support/flushPromises';
import { createTestClient } from '../support/testClient';
import { createNetwork } from './network';

const YEAR_MS = 365 * 86_400_000;

/** The real stores on SQLite, behind a faulty network, with a clock derived from `clock`. */
export function createSimulatedClient({ baseUrl, clock, generateUuid, decorateAdapter }) {
  const network = createNetwork(clock);
  let clockOffsetMs = 0;
  return {
    ...createTestClient({
      http: { baseUrl, timeoutMs: 0, adapter: decorateAdapter(network.adapter) },
      clock: { ...clock, getTime: () => clock.getTime() + clockOffsetMs },
      generateUuid,
    }),
    network,
    setYearAhead: (isYearAhead) => void (clockOffsetMs = isYearAhead ? YEAR_MS : 0),

    /** Resolves when the client has nothing to do or waits for a delayed message. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled(network.activeRequests);
        await flushPromises();
      } while (network.activeRequests.size > 0);
    },
  };
}
