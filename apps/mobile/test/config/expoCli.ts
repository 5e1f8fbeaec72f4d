import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import spawn from 'nano-spawn';
import { afterAll } from 'vitest';

export const APP_DIRECTORY = resolve(import.meta.dirname, '../..');
export const RELEASE_API_URL = 'https://api.kilowage.invalid';

/** Runs a binary of the `expo` package offline, independently of the developer's `.env` files. */
export function runExpoCommand([command, ...args]: string[], environment = {}) {
  return spawn(command, args, {
    cwd: APP_DIRECTORY,
    preferLocal: true,
    env: {
      NODE_ENV: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: RELEASE_API_URL,
      ...environment,
    },
  });
}

/** The directory is deleted after the tests of the calling file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'kilowage-build-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
