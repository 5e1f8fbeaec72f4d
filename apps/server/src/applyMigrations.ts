import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithConnection } from './database/connection';

// This module stays directly under src/, so that the path also resolves from the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Instances that start together are serialized by a lock that ends with the connection. */
export function applyMigrations(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async (connection) => {
    await connection.execute(sql`select pg_advisory_lock(hashtext('kilowage.migrations'))`);
    await migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
