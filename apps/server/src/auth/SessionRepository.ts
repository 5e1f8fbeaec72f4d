import { randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, lte, notExists } from 'drizzle-orm';
import { runTransaction, type Database, type Transaction } from '../database/connection';
import { refreshTokens, sessions, users } from '../database/schema';
import { REFRESH_TOKEN_LIFETIME_MS } from '../limits';
import { generateRefreshToken, hashRandomValue } from './secrets';
import { matchVerifiedUser, type UserRecord } from './UserRepository';

export interface Session {
  userId: string;
  sessionId: string;
}

export interface SessionGrant {
  session: Session;
  refreshToken: string;
}

async function issueRefreshToken(
  transaction: Transaction,
  session: Session,
  predecessorHash: string | null,
): Promise<SessionGrant> {
  const refreshToken = generateRefreshToken();
  await transaction.insert(refreshTokens).values({
    tokenHash: hashRandomValue(refreshToken),
    sessionId: session.sessionId,
    predecessorHash,
    expiresAt: new Date(Date.now() + REFRESH_TOKEN_LIFETIME_MS),
  });
  return { session, refreshToken };
}

async function deleteExpiredSessions(transaction: Transaction, userId: string): Promise<void> {
  const unexpiredTokens = transaction
    .select()
    .from(refreshTokens)
    .where(and(eq(refreshTokens.sessionId, sessions.id), gt(refreshTokens.expiresAt, new Date())));
  await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), notExists(unexpiredTokens)));
}

/** A session is revoked by deleting its row. */
export class SessionRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when the password changed, or the user was deleted, after `user` was read. */
  createSession(user: UserRecord): Promise<SessionGrant | undefined> {
    return runTransaction(this.database, async (transaction) => {
      const [lockedUser] = await transaction
        .select({ id: users.id })
        .from(users)
        .where(matchVerifiedUser(user))
        .for('share');
      if (!lockedUser) return undefined;
      await deleteExpiredSessions(transaction, user.id);
      const sessionId = randomUUID();
      await transaction.insert(sessions).values({ id: sessionId, userId: user.id });
      return issueRefreshToken(transaction, { userId: user.id, sessionId }, null);
    });
  }

  async hasSession({ sessionId }: Session): Promise<boolean> {
    return (await this.database.$count(sessions, eq(sessions.id, sessionId))) > 0;
  }

  /**
   * Accepts the last used token, whose response may have been lost, and its successors.
   * Any other token of the session has been copied, so its use revokes the session.
   */
  rotateRefreshToken(refreshToken: string): Promise<SessionGrant | undefined> {
    const tokenHash = hashRandomValue(refreshToken);
    const now = new Date();
    return runTransaction(this.database, async (transaction) => {
      const [row] = await transaction
        .select()
        .from(refreshTokens)
        .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
        .where(and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, now)))
        .for('update', { of: sessions });
      if (!row) return undefined;

      const { id: sessionId, userId, lastUsedTokenHash } = row.sessions;
      if (![tokenHash, row.refresh_tokens.predecessorHash].includes(lastUsedTokenHash)) {
        await transaction.delete(sessions).where(eq(sessions.id, sessionId));
        return undefined;
      }
      await transaction
        .update(sessions)
        .set({ lastUsedTokenHash: tokenHash })
        .where(eq(sessions.id, sessionId));
      await transaction
        .delete(refreshTokens)
        .where(and(eq(refreshTokens.sessionId, sessionId), lte(refreshTokens.expiresAt, now)));
      return issueRefreshToken(transaction, { userId, sessionId }, tokenHash);
    });
  }

  async revokeSession(refreshToken: string): Promise<void> {
    const sessionIds = this.database
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, hashRandomValue(refreshToken)));
    await this.database.delete(sessions).where(inArray(sessions.id, sessionIds));
  }
}
