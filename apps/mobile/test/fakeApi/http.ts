import type { ApiErrorCode } from '@kilowage/core';
import { AxiosError, type AxiosAdapter } from 'axios';

export interface FakeRequest {
  /** The method and path, such as `GET /sync`. */
  route: string;
  accessToken: string | undefined;
  query: Record<string, unknown>;
  body: unknown;
  timeoutMs: number;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A response, or a transport failure. */
export type FakeOutcome = FakeResponse | 'offline' | 'timeout';

export function createErrorResponse(status: number, code: ApiErrorCode): FakeResponse {
  return { status, body: { code, message: code } };
}

export class RouteError extends Error {
  readonly response: FakeResponse;

  constructor(status: number, code: ApiErrorCode) {
    super(code);
    this.response = createErrorResponse(status, code);
  }
}

/** Bodies cross the adapter as JSON text, as they do on a network. */
export function createAdapter(
  handleRequest: (request: FakeRequest) => Promise<FakeOutcome>,
): AxiosAdapter {
  return async (config) => {
    const parameters = Object.entries(config.params ?? {}).filter(([, value]) => value !== null);
    const outcome = await handleRequest({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
      query: Object.fromEntries(parameters),
      body: config.data && JSON.parse(config.data),
      timeoutMs: config.timeout || Infinity,
    });
    if (typeof outcome === 'string') {
      const code = outcome === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
      throw new AxiosError(outcome, code, config);
    }
    const { status, body, headers = {} } = outcome;
    const response = { status, statusText: '', headers, config, data: JSON.stringify(body) ?? '' };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
