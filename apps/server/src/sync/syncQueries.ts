import type { ChangeEnvelope } from '@kilowage/core';
import { and, eq, gt, max, sql } from 'drizzle-orm';
import type { Session } from '../auth/SessionRepository';
import type { Database, Transaction } from '../database/connection';
import { sessions, syncRows, users } from '../database/schema';
import { MAX_CHANGES_PER_PAGE } from '../limits';

export type SyncRow = typeof syncRows.$inferSelect;

export interface PageQuery {
  execute(parameters: { sessionId: string; since: string }): Promise<{ page: SyncRow | null }[]>;
}

/**
 * Checks the session and reads a page, plus one row, in a single round trip. A revoked session
 * yields no result; an empty page yields one result whose `page` is null.
 */
export function preparePageQuery(database: Database): PageQuery {
  const page = database
    .select()
    .from(syncRows)
    .where(
      and(eq(syncRows.userId, sessions.userId), gt(syncRows.storedAt, sql.placeholder('since'))),
    )
    .orderBy(syncRows.storedAt)
    .limit(MAX_CHANGES_PER_PAGE + 1)
    .as('page');
  return database
    .select()
    .from(sessions)
    .leftJoinLateral(page, sql`true`)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .orderBy(page.storedAt)
    .prepare('select_sync_page');
}

/** Locks the user's row until the transaction ends. Returns false when `session` is revoked. */
export async function lockUser(transaction: Transaction, session: Session): Promise<boolean> {
  const lockedUsers = await transaction
    .select({ id: users.id })
    .from(users)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(and(eq(users.id, session.userId), eq(sessions.id, session.sessionId)))
    .for('no key update', { of: users });
  return lockedUsers.length > 0;
}

/** Selects the stored rows that have the entity and key of one of `changes`. */
export function selectMatchingRows(
  transaction: Transaction,
  userId: string,
  changes: ChangeEnvelope[],
): Promise<SyncRow[]> {
  const entities = sql.param(changes.map(({ entity }) => entity));
  const keys = sql.param(changes.map(({ key }) => key));
  const identities = sql`select * from unnest(${entities}::text[], ${keys}::text[])`;
  return transaction
    .select()
    .from(syncRows)
    .where(
      and(
        eq(syncRows.userId, userId),
        sql`(${syncRows.entity}, ${syncRows.key}) in (${identities})`,
      ),
    );
}

/**
 * Gives each row its own `storedAt`, later than every stored one even if the clock has stepped
 * back. The caller holds `lockUser`, so rows become visible in `storedAt` order.
 */
export async function upsertRows(
  transaction: Transaction,
  userId: string,
  changes: ChangeEnvelope[],
): Promise<void> {
  const [latest] = await transaction
    .select({ storedAt: max(syncRows.storedAt) })
    .from(syncRows)
    .where(eq(syncRows.userId, userId));
  const firstStoredAtMs = Math.max(Date.now(), (latest?.storedAt?.getTime() ?? 0) + 1);
  const records = changes.map((change, index) => ({
    user_id: userId,
    entity: change.entity,
    key: change.key,
    updated_at: change.updatedAt,
    change_id: change.changeId,
    data: change.data && JSON.stringify(change.data),
    stored_at: new Date(firstStoredAtMs + index).toISOString(),
  }));
  // One JSON parameter, because building a statement with a parameter per value is slower.
  await transaction
    .insert(syncRows)
    .select(
      sql`select * from json_populate_recordset(null::${syncRows}, ${JSON.stringify(records)})`,
    )
    .onConflictDoUpdate({
      target: [syncRows.userId, syncRows.entity, syncRows.key],
      set: {
        updatedAt: sql`excluded.updated_at`,
        changeId: sql`excluded.change_id`,
        data: sql`excluded.data`,
        storedAt: sql`excluded.stored_at`,
      },
    });
}
