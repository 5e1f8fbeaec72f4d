import { apiErrorSchema, type ApiErrorCode } from '@kilowage/core';
import { AxiosError, isAxiosError } from 'axios';

export type ApiFailure =
  | { kind: 'offline' | 'timeout' | 'server' | 'outdated'; isRetryable: true }
  | { kind: 'rateLimited'; isRetryable: true; retryAfterMs: number }
  | { kind: 'refused'; isRetryable: false; code: string };

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`API request failed: ${JSON.stringify(failure)}`);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

function classifyFailure({ response, code }: AxiosError): ApiFailure {
  if (code === AxiosError.ETIMEDOUT) return { kind: 'timeout', isRetryable: true };
  if (!response?.status) return { kind: 'offline', isRetryable: true };
  if (response.status === 429) {
    const retryAfterMs = (Number(response.headers['retry-after']) || 0) * 1000;
    return { kind: 'rateLimited', isRetryable: true, retryAfterMs };
  }
  // A proxy's body limit can be lower than the API's.
  if (response.status === 413)
    return { kind: 'refused', isRetryable: false, code: 'payload_too_large' };
  // A 4xx without the API's error body comes from a proxy or a captive portal.
  const body = apiErrorSchema.safeParse(response.data);
  if (body.data?.code === 'pull_required') return { kind: 'outdated', isRetryable: true };
  return body.success && response.status < 500
    ? { kind: 'refused', isRetryable: false, code: body.data.code }
    : { kind: 'server', isRetryable: true };
}

/** Converts an axios error to an `ApiError`; any other error is returned unchanged. */
export function normalizeHttpError(error: unknown): unknown {
  return isAxiosError(error) ? new ApiError(classifyFailure(error)) : error;
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return (
    error instanceof ApiError && error.failure.kind === 'refused' && error.failure.code === code
  );
}
