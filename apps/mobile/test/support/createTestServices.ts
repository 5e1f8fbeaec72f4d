import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import type { PlatformServices, SqlConnection } from '../../src/services/platform/types';
import { createFakeApi, type FakeApi } from '../fakeApi/createFakeApi';
import { openSqliteConnection } from '../setup/sqliteConnection';

export interface TestServicesOptions extends Partial<PlatformServices> {
  /** Pass one `api` to several devices to put them on one server and one clock. */
  api?: FakeApi;
  connection?: SqlConnection;
}

function createMemoryTokenStorage() {
  let storedTokens: string | null = null;
  return {
    readTokens: async () => storedTokens,
    writeTokens: async (tokens: string) => void (storedTokens = tokens),
    clearTokens: async () => void (storedTokens = null),
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/**
 * One device, for Vitest and Jest: its `services` and the controls of its environment.
 * The database and the tokens outlive the stores, so reusing `services` is an app restart.
 */
export function createTestServices({
  api = createFakeApi(),
  connection = openSqliteConnection(),
  ...overrides
}: TestServicesOptions = {}) {
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const foregroundListeners = new Set<() => void>();
  let isConnected = true;
  let isReportedConnected = true;
  let failurePattern: RegExp | undefined;

  function checkStatement(sql: string) {
    if (failurePattern?.test(sql)) throw new Error('disk I/O error');
    return sql;
  }

  function reportConnectivity(isNowConnected: boolean) {
    isReportedConnected = isNowConnected;
    connectivityListeners.forEach((listener) => listener(isNowConnected));
  }

  const services: PlatformServices = {
    tokenStorage: createMemoryTokenStorage(),
    DatePicker: () => null,
    files: { pickFile: async () => null, shareTextFile: async () => {}, sharePdf: async () => {} },
    openDatabase: async () => ({
      ...connection,
      runAsync: async (sql, values) => connection.runAsync(checkStatement(sql), values),
      getAllAsync: async (sql, values) => connection.getAllAsync(checkStatement(sql), values),
    }),
    connectivity: {
      subscribe(listener) {
        listener(isReportedConnected);
        return addListener(connectivityListeners, listener);
      },
    },
    lifecycle: { subscribeToForeground: (listener) => addListener(foregroundListeners, listener) },
    clock: api.clock,
    generateUuid: () => randomUUID(),
    http: {
      baseUrl: 'https://api.kilowage.invalid',
      timeoutMs: 15_000,
      adapter: (config) =>
        isConnected
          ? api.adapter(config)
          : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    },
    ...overrides,
  };

  return {
    services,
    api,
    connection,
    /** Changes only what the platform reports. */
    reportConnectivity,
    /** Changes both the device's network and what the platform reports. */
    setConnected(isNowConnected: boolean) {
      isConnected = isNowConnected;
      reportConnectivity(isNowConnected);
    },
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
    countListeners: () => connectivityListeners.size + foregroundListeners.size,
    /** Fails each SQL statement that matches `pattern`, until the returned function is called. */
    failStatements(pattern: RegExp) {
      failurePattern = pattern;
      return () => void (failurePattern = undefined);
    },
  };
}
