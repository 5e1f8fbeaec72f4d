import type { Credentials } from '@kilowage/core';
import { CREDENTIALS } from '../support/fixtures';
import { createTestClock } from '../support/testClock';
import { createAccountStore } from './accountStore';
import {
  createAdapter,
  createErrorResponse,
  RouteError,
  type FakeOutcome,
  type FakeRequest,
  type FakeResponse,
} from './http';
import { createRoutes } from './routes';

/** The request reaches the route only if the interceptor calls `runRoute`. */
type Interceptor = (
  runRoute: () => FakeResponse,
  request: FakeRequest,
) => FakeOutcome | Promise<FakeOutcome>;

/** An in-memory implementation of the API. Pass `adapter` in `HttpConfig`. */
export function createFakeApi({ clock = createTestClock(), pageSize = 500 } = {}) {
  const getServerTime = () => new Date(clock.getTime()).toISOString();
  const accounts = createAccountStore();
  const routes = createRoutes(accounts, getServerTime, pageSize);
  const interceptors = new Map<string, Interceptor>();

  function runRoute(request: FakeRequest) {
    try {
      return routes[request.route]?.(request) ?? createErrorResponse(404, 'not_found');
    } catch (error) {
      if (error instanceof RouteError) return error.response;
      throw error;
    }
  }

  async function handleRequest(request: FakeRequest): Promise<FakeOutcome> {
    api.requests.push(request);
    if (api.isOffline) return 'offline';
    if (api.latencyMs >= request.timeoutMs) return 'timeout';
    if (api.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, api.latencyMs));
    const interceptor = interceptors.get(request.route);
    return interceptor ? interceptor(() => runRoute(request), request) : runRoute(request);
  }

  /** Returns a function that removes the interceptor. */
  function interceptRoute(route: string, interceptor: Interceptor) {
    interceptors.set(route, interceptor);
    return () => void interceptors.delete(route);
  }

  function interceptNextRequest(route: string, interceptor: Interceptor) {
    const removeInterceptor = interceptRoute(route, (...parameters) => {
      removeInterceptor();
      return interceptor(...parameters);
    });
  }

  /** Resolves, once `route` has handled a request, to a function that delivers the response. */
  function deferNextResponse(route: string) {
    return new Promise<() => void>((onRequest) =>
      interceptNextRequest(route, (runDeferredRoute) => {
        const response = runDeferredRoute();
        return new Promise((resolve) => onRequest(() => resolve(response)));
      }),
    );
  }

  const api = {
    adapter: createAdapter(handleRequest),
    clock,
    /** Every request attempted, in order. */
    requests: [] as FakeRequest[],
    listRequests: (route: string) => api.requests.filter((request) => request.route === route),
    /** A real delay. At or above the request timeout, requests time out without waiting. */
    latencyMs: 0,
    isOffline: false,
    /** Causes a 401 that a refresh resolves. */
    expireAccessTokens: accounts.expireAccessTokens,
    /** Causes a 401 on the refresh too. */
    revokeAllSessions: () => accounts.revokeSessions(() => true),
    interceptRoute,
    interceptNextRequest,
    deferNextResponse,
    createUser: (credentials: Credentials = CREDENTIALS) =>
      accounts.createUser(credentials, getServerTime()),
    findUser: (email = CREDENTIALS.email) => accounts.findUser(email),
  };
  return api;
}

export type FakeApi = ReturnType<typeof createFakeApi>;
