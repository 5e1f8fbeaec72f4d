const BASE_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Exponential backoff with jitter over the upper half of the delay. `failureCount` starts at 1. */
export function calculateRetryDelayMs(failureCount: number, minDelayMs: number): number {
  const ceilingMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return minDelayMs + Math.round((ceilingMs * (1 + Math.random())) / 2);
}
