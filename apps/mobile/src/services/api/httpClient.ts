import { create as createAxios, type AxiosInstance, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { HttpConfig } from '../platform/types';
import { ApiError, normalizeHttpError } from './apiError';

export function createHttpClient(
  { baseUrl, timeoutMs, adapter }: HttpConfig,
  signal?: AbortSignal,
): AxiosInstance {
  return createAxios({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
    adapter,
    signal,
  });
}

function awaitResponse(request: Promise<AxiosResponse>): Promise<AxiosResponse> {
  return request.catch((error: unknown) => Promise.reject(normalizeHttpError(error)));
}

// A captive portal answers 200 with its own page, so a success is trusted only in the API's shape.
function createInvalidResponseError(): ApiError {
  return new ApiError({ kind: 'server', isRetryable: true });
}

export async function parseResponse<Body>(
  schema: z.ZodType<Body>,
  request: Promise<AxiosResponse>,
): Promise<Body> {
  const body = schema.safeParse((await awaitResponse(request)).data);
  if (!body.success) throw createInvalidResponseError();
  return body.data;
}

export async function expectNoContent(request: Promise<AxiosResponse>): Promise<void> {
  if ((await awaitResponse(request)).status !== 204) throw createInvalidResponseError();
}
