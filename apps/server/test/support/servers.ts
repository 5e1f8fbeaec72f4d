import { createTemporaryDatabase } from '@kilowage/dev/database';
import { startServerProcess } from '@kilowage/dev/serverProcess';
import { startTestServer, type TestServerOptions } from '@kilowage/dev/testServer';
import { afterAll, onTestFinished, vi } from 'vitest';
import { createClient } from './api';

/** Starts an in-process server that the tests of one file share. */
export async function startSuiteServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(server.stopServer);
  return { ...server, anonymousClient: createClient(server.baseUrl) };
}

// Each scoped resource is released when the current test finishes.

export async function startScopedServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.stopServer);
  return server;
}

export async function createScopedDatabase() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  return databaseUrl;
}

export async function startScopedProcess(databaseUrl: string) {
  const serverProcess = await startServerProcess(databaseUrl);
  onTestFinished(async () => void (await serverProcess.stopServer('SIGKILL')));
  return serverProcess;
}

/** Moves and freezes the clock of in-process servers until the current test finishes. */
export function shiftClock(offsetMs: number) {
  vi.setSystemTime(Date.now() + offsetMs);
  onTestFinished(() => void vi.useRealTimers());
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
