import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError';
import type { AccessTokenClaims, AccessTokens } from './AccessTokens';
import type { Session, SessionRepository } from './SessionRepository';
import type { UserRepository } from './UserRepository';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `Authenticator.requireAccessToken` and `Authenticator.requireSession`. */
    session: Session;
  }
}

/** Resolves the bearer token of a request to a sign-in session. */
export class Authenticator {
  constructor(
    private readonly accessTokens: AccessTokens,
    private readonly sessionRepository: SessionRepository,
    private readonly userRepository: UserRepository,
  ) {}

  /** An `onRequest` hook for a route whose own query checks that the session is not revoked. */
  readonly requireAccessToken = async (request: FastifyRequest): Promise<void> => {
    const claims = await this.readBearerClaims(request);
    if (!claims || claims.expiresAtMs <= Date.now()) return this.rejectToken(request);
    request.session = claims;
  };

  /** An `onRequest` hook, so that no body is read for a revoked session. */
  readonly requireSession = async (request: FastifyRequest): Promise<void> => {
    await this.requireAccessToken(request);
    if (!(await this.sessionRepository.hasSession(request.session)))
      await this.rejectToken(request);
  };

  /** Throws `account_deleted` if the bearer token names a deleted user, else `invalid_token`. */
  async rejectToken(request: FastifyRequest): Promise<never> {
    const isDeleted = await this.isAccountDeleted(request);
    throw new ApiError(isDeleted ? 'account_deleted' : 'invalid_token');
  }

  /**
   * Requires a deletion record: a user who is merely absent, as after a restore from a backup,
   * must not cause a client to wipe its data.
   */
  async isAccountDeleted(request: FastifyRequest): Promise<boolean> {
    const claims = await this.readBearerClaims(request);
    return claims !== undefined && this.userRepository.isUserDeleted(claims.userId);
  }

  private async readBearerClaims(request: FastifyRequest): Promise<AccessTokenClaims | undefined> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    return token === undefined ? undefined : this.accessTokens.readClaims(token);
  }
}
