import { Mutex } from 'async-mutex';
import { AxiosError, getAdapter } from 'axios';

const sendHttpRequest = getAdapter('http');

/**
 * One client's HTTP transport to the real server, with injected faults.
 * `serverTime` is read from `clock`, which makes every `updatedAt` a function of the seed.
 */
export function createNetwork(clock) {
  const faultsByRoute = new Map();
  const delayedDeliveries = [];
  const activeRequests = new Set();
  // Concurrent requests would reach the server in an order that the seed does not determine.
  const mutex = new Mutex();
  const delayDelivery = () => new Promise((resolve) => delayedDeliveries.push(resolve));

  async function sendRequest(config) {
    // A request that has left the phone reaches the server even if the app has stopped.
    const request = mutex.runExclusive(() => sendHttpRequest({ ...config, signal: undefined }));
    activeRequests.add(request);
    const response = await request.finally(() => activeRequests.delete(request));
    const serverTime = new Date(clock.getTime()).toISOString();
    return { ...response, data: response.data && { ...JSON.parse(response.data), serverTime } };
  }

  async function handleRequest(config) {
    const createNetworkError = () => new AxiosError('Lost', AxiosError.ERR_NETWORK, config);
    if (network.isPartitioned) throw createNetworkError();
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const fault = faultsByRoute.get(route);
    faultsByRoute.delete(route);
    if (fault) network.firedFaults.push(fault);

    if (fault === 'lostRequest') throw createNetworkError();
    if (fault === 'delayedRequest') await delayDelivery();
    if (fault === 'expiredToken') {
      const response = { status: 401, headers: {}, data: { code: 'invalid_token', message: '' } };
      throw new AxiosError('Expired', AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    const response = await sendRequest(config);
    if (fault === 'lostResponse') throw createNetworkError();
    if (fault === 'delayedResponse') await delayDelivery();
    return response;
  }

  const network = {
    adapter: handleRequest,
    isPartitioned: false,
    /** Each fault applies to the next request on its route. */
    faultsByRoute,
    firedFaults: [],
    activeRequests,
    deliverDelayedMessages: () => delayedDeliveries.splice(0).forEach((deliver) => deliver()),
  };
  return network;
}
