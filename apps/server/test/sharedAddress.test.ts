import { createTestEnvironment } from '@kilowage/dev/serverProcess';
import { expect, it } from 'vitest';
import { loadConfig } from '../src/config';
import { createUser, runConcurrently } from './support/api';
import { createDayChanges } from './support/changes';
import { createScopedDatabase, startScopedServer } from './support/servers';

it('lets 200 phones behind one IP address sign up and sync at once under the default limits', async () => {
  const databaseUrl = await createScopedDatabase();
  const { DATABASE_URL, JWT_SECRET } = createTestEnvironment(databaseUrl);
  const { maxRequestsPerIp, maxAuthAttemptsPerIp } = loadConfig({ DATABASE_URL, JWT_SECRET });
  const { baseUrl } = await startScopedServer({
    databaseUrl,
    config: { maxRequestsPerIp, maxAuthAttemptsPerIp },
  });

  const sessions = await runConcurrently(200, () => createUser(baseUrl));
  await Promise.all(
    sessions.map(async (session) => {
      const changes = createDayChanges(7);
      const { cursor } = await session.pullAllPages();
      expect((await session.pushChanges(changes)).status).toBe(200);
      expect((await session.pullAllPages(cursor)).changes).toEqual(changes);
    }),
  );
});
