import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { runTransaction, type Database } from '../database/connection';
import { deletedUsers, sessions, users } from '../database/schema';
import { hashRandomValue } from './secrets';

export type UserRecord = typeof users.$inferSelect;

/**
 * Matches `user` only while its password is the one that was verified. Verification is slow and
 * holds no lock, so a password change can commit in the meantime.
 */
export function matchVerifiedUser(user: UserRecord): SQL {
  return sql`${eq(users.id, user.id)} and ${eq(users.passwordHash, user.passwordHash)}`;
}

/** Each `email` is already trimmed and in lower case. An update returns whether a user matched. */
export class UserRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when `email` is taken. */
  async createUser(email: string, passwordHash: string): Promise<UserRecord | undefined> {
    const [user] = await this.database
      .insert(users)
      .values({ email, passwordHash })
      .onConflictDoNothing({ target: users.email })
      .returning();
    return user;
  }

  async findUser(column: 'id' | 'email', value: string): Promise<UserRecord | undefined> {
    const [user] = await this.database.select().from(users).where(eq(users[column], value));
    return user;
  }

  async setRecoveryCode(user: UserRecord, recoveryCodeHash: string): Promise<boolean> {
    const { rowCount } = await this.database
      .update(users)
      .set({ recoveryCodeHash })
      .where(matchVerifiedUser(user));
    return rowCount === 1;
  }

  /** Revokes every session of the user except `currentSessionId`. */
  changePassword(
    user: UserRecord,
    passwordHash: string,
    currentSessionId: string,
  ): Promise<boolean> {
    const otherSessionsFilter = ne(sessions.id, currentSessionId);
    return this.replaceCredentials(matchVerifiedUser(user), { passwordHash }, otherSessionsFilter);
  }

  /** Consumes the recovery code and revokes every session of the user. */
  resetPassword(email: string, recoveryCodeHash: string, passwordHash: string): Promise<boolean> {
    return this.replaceCredentials(
      sql`${eq(users.email, email)} and ${eq(users.recoveryCodeHash, recoveryCodeHash)}`,
      { passwordHash, recoveryCodeHash: null },
    );
  }

  /** Cascades to the user's sessions and rows. Returns undefined when the user is absent. */
  deleteUser(userId: string): Promise<UserRecord | undefined> {
    return runTransaction(this.database, async (transaction) => {
      const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
      if (user)
        await transaction.insert(deletedUsers).values({ userIdHash: hashRandomValue(userId) });
      return user;
    });
  }

  async isUserDeleted(userId: string): Promise<boolean> {
    const filter = eq(deletedUsers.userIdHash, hashRandomValue(userId));
    return (await this.database.$count(deletedUsers, filter)) > 0;
  }

  private replaceCredentials(
    userFilter: SQL,
    credentials: Partial<UserRecord>,
    revokedSessionsFilter?: SQL,
  ): Promise<boolean> {
    return runTransaction(this.database, async (transaction) => {
      const [user] = await transaction.update(users).set(credentials).where(userFilter).returning();
      if (!user) return false;
      await transaction
        .delete(sessions)
        .where(and(eq(sessions.userId, user.id), revokedSessionsFilter));
      return true;
    });
  }
}
