import type { onRequestAsyncHookHandler } from 'fastify';
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { REQUEST_RATE_WINDOW_SECONDS } from '../limits';
import { ApiError } from './ApiError';

/** Counts one event for `key`, and throws `too_many_requests` above the limit. */
export async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError('too_many_requests', { retryAfterSeconds });
  }
}

/** Counts in this instance's memory, so that a pull writes nothing to PostgreSQL. */
export function createRequestRateHook(maxRequestsPerIp: number): onRequestAsyncHookHandler {
  const limiter = new RateLimiterMemory({
    points: maxRequestsPerIp,
    duration: REQUEST_RATE_WINDOW_SECONDS,
  });
  return (request) => consumePoint(limiter, request.ip);
}
