import type { AuthResponse, TokenPair } from '@kilowage/core';
import { ApiError } from '../http/ApiError';
import type { AccessTokens } from './AccessTokens';
import type { SessionGrant, SessionRepository } from './SessionRepository';
import type { UserRecord } from './UserRepository';

export class TokenIssuer {
  constructor(
    private readonly accessTokens: AccessTokens,
    private readonly sessionRepository: SessionRepository,
  ) {}

  async startSession(user: UserRecord): Promise<AuthResponse> {
    const grant = await this.sessionRepository.createSession(user);
    if (!grant) throw new ApiError('invalid_credentials');
    return {
      ...(await this.createTokenPair(grant)),
      user: { id: user.id, email: user.email, createdAt: user.createdAt.toISOString() },
      serverTime: new Date().toISOString(),
    };
  }

  /** Returns undefined when `refreshToken` is unknown, expired or superseded. */
  async refreshSession(refreshToken: string): Promise<TokenPair | undefined> {
    const grant = await this.sessionRepository.rotateRefreshToken(refreshToken);
    return grant && this.createTokenPair(grant);
  }

  private async createTokenPair({ session, refreshToken }: SessionGrant): Promise<TokenPair> {
    return { accessToken: await this.accessTokens.signToken(session), refreshToken };
  }
}
