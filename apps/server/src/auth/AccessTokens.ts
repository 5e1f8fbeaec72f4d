import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LruMap } from 'toad-cache';
import { z } from 'zod';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from '../limits';
import type { Session } from './SessionRepository';

const ALGORITHM = 'HS256';
const CLAIMS_CACHE_SIZE = 20_000;

const payloadSchema = z.object({ sub: z.uuid(), sid: z.uuid(), exp: z.number() });

export interface AccessTokenClaims extends Session {
  expiresAtMs: number;
}

export class AccessTokens {
  private readonly signingKey: Uint8Array;
  /** Caches signature checks only. Expiry and revocation are checked on every request. */
  private readonly claimsCache = new LruMap<AccessTokenClaims>(CLAIMS_CACHE_SIZE);

  constructor(jwtSecret: string) {
    this.signingKey = new TextEncoder().encode(jwtSecret);
  }

  signToken({ userId, sessionId }: Session): Promise<string> {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setIssuedAt()
      .setExpirationTime(`${ACCESS_TOKEN_LIFETIME_SECONDS}s`)
      .sign(this.signingKey);
  }

  /** Returns the claims of a validly signed `token`, also when it has expired. */
  async readClaims(token: string): Promise<AccessTokenClaims | undefined> {
    const cachedClaims = this.claimsCache.get(token);
    if (cachedClaims) return cachedClaims;
    const { data: payload } = payloadSchema.safeParse(await this.verifySignature(token));
    if (!payload) return undefined;
    const claims = { userId: payload.sub, sessionId: payload.sid, expiresAtMs: payload.exp * 1000 };
    this.claimsCache.set(token, claims);
    return claims;
  }

  private async verifySignature(token: string): Promise<JWTPayload | undefined> {
    try {
      return (await jwtVerify(token, this.signingKey, { algorithms: [ALGORITHM] })).payload;
    } catch (error) {
      // jose checks expiry only after the signature.
      return error instanceof errors.JWTExpired ? error.payload : undefined;
    }
  }
}
