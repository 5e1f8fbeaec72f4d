import { parseArgs } from 'node:util';
import { toCalendarDate } from '@kilowage/core';
import { loadConfig, runCommand, startServer } from '@kilowage/server';
import { concurrently } from 'concurrently';
import { createDatabaseIfMissing, resolveDatabaseUrl } from '../database';
import { seedDemoAccounts } from '../demoData';
import { readEnvironment } from '../environment';
import { EPHEMERAL_JWT_SECRET } from '../serverEnvironment';
import { assertPortAvailable } from './assertPortAvailable';
import { formatSummary } from './formatSummary';
import {
  API_PORT,
  BUNDLER_PORT,
  createPhoneTarget,
  createPreviewTarget,
  type LaunchTarget,
} from './targets';

/** Resolves when the bundler exits. `concurrently` forwards signals to its whole process tree. */
async function runBundler({ appCommand }: LaunchTarget, apiUrl: string): Promise<void> {
  const command = { ...appCommand, env: { EXPO_PUBLIC_API_URL: apiUrl } };
  await concurrently([command], { raw: true }).result.catch(() => {
    throw new Error(`\`${appCommand.command}\` failed or was terminated.`);
  });
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { phone: { type: 'boolean' } } });
  const environment = readEnvironment();
  const target = values.phone ? createPhoneTarget(environment.HOST) : createPreviewTarget();
  await assertPortAvailable(target.apiHost, API_PORT, 'the API');
  await assertPortAvailable('localhost', BUNDLER_PORT, 'the app bundler');

  const databaseUrl = resolveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await startServer(
    loadConfig({
      ...environment,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: environment.JWT_SECRET || EPHEMERAL_JWT_SECRET,
      LOG_LEVEL: environment.LOG_LEVEL || 'warn',
      HOST: target.apiHost,
      PORT: String(API_PORT),
      CORS_ORIGINS: target.corsOrigins.join(','),
    }),
  );
  try {
    const apiUrl = server.listeningOrigin;
    const accounts = await seedDemoAccounts(apiUrl, toCalendarDate(new Date()));
    process.stdout.write(formatSummary(target.appInstruction, apiUrl, accounts));
    await runBundler(target, apiUrl);
  } finally {
    await server.close();
  }
});
