import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from './environment';
import { createTestEnvironment } from './serverEnvironment';

export { createTestEnvironment };

const BUNDLE_PATH = join(REPOSITORY_DIRECTORY, 'apps/server/dist/main.js');

export interface ServerProcess {
  baseUrl: string;
  /** Everything that the process has written to stdout and stderr. */
  getOutput: () => string;
  /** Resolves with the exit code, which is null when `signal` killed the process. */
  stopServer: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Runs the output of `npm run build -w apps/server` as a child process on a free loopback port.
 * The address is read from the log, so `LOG_LEVEL` must include `info`.
 */
export async function startServerProcess(
  databaseUrl: string,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [BUNDLE_PATH], {
    env: {
      ...process.env,
      ...createTestEnvironment(databaseUrl),
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  const baseUrl = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress(): void {
      const address = /listening at (http:[^"]+)"/.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    child.once('close', (code) => reject(new Error(`Server exited with code ${code}:\n${output}`)));
  });
  return {
    baseUrl,
    getOutput: () => output,
    stopServer(signal = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return exitCode;
    },
  };
}
