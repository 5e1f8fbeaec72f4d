import { createHmac } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { ServerConfig } from '../config';
import type { Database } from '../database/connection';
import { rateLimits } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { consumePoint } from '../http/rateLimit';
import { AUTH_ATTEMPT_WINDOW_SECONDS, MAX_FAILED_ATTEMPTS_PER_ACCOUNT } from '../limits';

/** Counted separately, so that a user who is locked out by wrong passwords can still reset. */
const CREDENTIAL_KINDS = ['password', 'recoveryCode'] as const;
type CredentialKind = (typeof CREDENTIAL_KINDS)[number];

function createLimiter(database: Database, keyPrefix: string, points: number): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix,
    points,
    duration: AUTH_ATTEMPT_WINDOW_SECONDS,
  });
}

/** Counts sign-in and recovery attempts in PostgreSQL, so that the limits hold across instances. */
export class AttemptThrottle {
  private readonly ipLimiter: RateLimiterPostgres;
  private readonly accountLimiter: RateLimiterPostgres;

  constructor(
    database: Database,
    private readonly config: ServerConfig,
  ) {
    this.ipLimiter = createLimiter(database, 'ip', config.maxAuthAttemptsPerIp);
    this.accountLimiter = createLimiter(database, 'account', MAX_FAILED_ATTEMPTS_PER_ACCOUNT);
  }

  /** A `preHandler` hook for each route that hashes a password. */
  readonly limitIpAttempts = (request: FastifyRequest): Promise<void> =>
    consumePoint(this.ipLimiter, this.deriveKey('ip', request.ip));

  /**
   * Runs `verifyCredential` unless the account has reached its limit of failures. The attempt is
   * counted beforehand, so that concurrent guesses cannot exceed the limit, and is refunded when
   * it succeeds or is refused.
   */
  async limitAccountFailures(
    kind: CredentialKind,
    email: string,
    verifyCredential: () => Promise<boolean>,
  ): Promise<boolean> {
    const key = this.deriveKey(kind, email);
    try {
      await consumePoint(this.accountLimiter, key);
    } catch (error) {
      if (error instanceof ApiError) await this.accountLimiter.reward(key);
      throw error;
    }
    const isValid = await verifyCredential();
    if (isValid) await this.accountLimiter.reward(key);
    return isValid;
  }

  async clearAccountFailures(email: string): Promise<void> {
    await Promise.all(
      CREDENTIAL_KINDS.map((kind) => this.accountLimiter.delete(this.deriveKey(kind, email))),
    );
  }

  /** A keyed hash, because addresses are guessable and the table must not reveal them. */
  private deriveKey(kind: CredentialKind | 'ip', address: string): string {
    return createHmac('sha256', this.config.jwtSecret).update(`${kind}:${address}`).digest('hex');
  }
}
