import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';
import { readEnvironment } from './environment';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/kilowage_dev';
const URL_INSTRUCTION =
  'set DATABASE_URL, in the environment or in .env, to postgres://user:password@host:port/database';
const UNDEFINED_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase: () => Promise<void>;
}

class ConnectionError extends Error {
  readonly sqlState: string | undefined;

  constructor({ user, host, port, database }: Client, cause: unknown) {
    const serverError = cause instanceof DatabaseError ? cause : undefined;
    super(
      `Cannot connect to PostgreSQL at ${user}@${host}:${port}/${database} ` +
        `(${serverError?.message ?? 'unreachable, or a password is required'}). ` +
        `Start PostgreSQL, or ${URL_INSTRUCTION}.`,
    );
    this.sqlState = serverError?.code;
  }
}

/** Names the operating-system user when the URL has none, because `pg` relies on `$USER`. */
export function resolveDatabaseUrl(): string {
  const { DATABASE_URL, PGUSER } = readEnvironment();
  const databaseUrl = DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) throw new Error(`DATABASE_URL is not a URL; ${URL_INSTRUCTION}.`);
  const url = new URL(databaseUrl);
  url.username ||= PGUSER || userInfo().username;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: unknown) => {
    throw new ConnectionError(client, cause);
  });
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

function createDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenanceStatement(
    databaseUrl,
    `create database ${identifier} template template0 encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'select 1');
  } catch (error) {
    const isMissing =
      error instanceof ConnectionError && error.sqlState === UNDEFINED_DATABASE_SQLSTATE;
    if (!isMissing) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty database with a random name on the server of `resolveDatabaseUrl`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `kilowage_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(resolveDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl);
  return {
    databaseUrl,
    dropDatabase: () =>
      runMaintenanceStatement(databaseUrl, `drop database if exists ${databaseName} with (force)`),
  };
}
