import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import { Client, Pool } from 'pg';
import type { ServerConfig } from '../config';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = PgDatabase<NodePgQueryResultHKT>;

/** Below the phone's 15 s timeout, so that the phone receives the 503. */
const DATABASE_TIMEOUT_MS = 10_000;

export function openDatabase(config: ServerConfig, logger: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    keepAlive: true,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    // Releases the row locks of an instance that stops responding in mid-transaction.
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients
  // only, so each client has its own listener, and the pool's duplicate is discarded.
  pool.on('connect', (client) => {
    client.on('error', (err) => logger.warn({ err }, 'database connection lost'));
  });
  pool.on('error', () => undefined);
  return drizzle(pool);
}

/** Use instead of `database.transaction`, which never releases a client whose BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(operation);
    client.release();
    return result;
  } catch (error) {
    // The rollback may have failed too, so the connection is closed instead of reused.
    client.release(true);
    throw error;
  }
}

/** Runs a maintenance `operation` on a dedicated connection that has no query timeout. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  operation: (connection: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
  });
  await client.connect().catch((cause: unknown) => {
    const address = `${client.host}:${client.port}`;
    throw new Error(`Cannot connect to PostgreSQL at ${address}; check DATABASE_URL.`, { cause });
  });
  try {
    return await operation(drizzle(client));
  } finally {
    await client.end();
  }
}
