import { randomBytes } from 'node:crypto';

/** Shared by the servers that one process starts, so that they accept each other's tokens. */
export const EPHEMERAL_JWT_SECRET = randomBytes(48).toString('base64');

/** Every simulated phone shares the loopback address. */
const RAISED_IP_LIMIT = '1000000000';

export function createTestEnvironment(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: EPHEMERAL_JWT_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
    MAX_REQUESTS_PER_IP: RAISED_IP_LIMIT,
    MAX_AUTH_ATTEMPTS_PER_IP: RAISED_IP_LIMIT,
  };
}
