import type { ChangeEnvelope, PullResponse, PushResult } from '@kilowage/core';
import type { Session } from '../auth/SessionRepository';
import { runTransaction, type Database } from '../database/connection';
import { ApiError } from '../http/ApiError';
import { MAX_CHANGES_PER_PAGE } from '../limits';
import { getRowIdentity, resolveBatch } from './resolveBatch';
import {
  lockUser,
  preparePageQuery,
  selectMatchingRows,
  upsertRows,
  type PageQuery,
  type SyncRow,
} from './syncQueries';
import type { ChangeValidation } from './validateChange';

const INITIAL_CURSOR = new Date(0).toISOString();

type Page = Omit<PullResponse, 'serverTime'>;

function toChange({ entity, key, updatedAt, changeId, data }: SyncRow): ChangeEnvelope {
  const deleted = data === null;
  return {
    entity,
    key,
    updatedAt,
    changeId,
    deleted,
    data: deleted ? null : (JSON.parse(data) as ChangeEnvelope['data']),
  };
}

/** A client keeps the loser of a conflict, so it must have seen each version that it replaces. */
function assertReplacedRowsPulled(
  storedRows: SyncRow[],
  winningChanges: ChangeEnvelope[],
  cursor: string,
): void {
  const unpulledRows = new Set(
    storedRows.filter(({ storedAt }) => storedAt.toISOString() > cursor).map(getRowIdentity),
  );
  if (winningChanges.some((change) => unpulledRows.has(getRowIdentity(change)))) {
    throw new ApiError('pull_required');
  }
}

/** Each method returns undefined when `session` is revoked. */
export class SyncRepository {
  private readonly pageQuery: PageQuery;

  constructor(private readonly database: Database) {
    this.pageQuery = preparePageQuery(database);
  }

  async readPage({ sessionId }: Session, since = INITIAL_CURSOR): Promise<Page | undefined> {
    const results = await this.pageQuery.execute({ sessionId, since });
    if (results.length === 0) return undefined;
    const rows = results.slice(0, MAX_CHANGES_PER_PAGE).flatMap(({ page }) => page ?? []);
    return {
      changes: rows.map(toChange),
      cursor: rows.at(-1)?.storedAt.toISOString() ?? since,
      hasMore: results.length > MAX_CHANGES_PER_PAGE,
    };
  }

  /** Resolves only after the commit, so an `applied` result is durable. */
  applyBatch(
    session: Session,
    batch: ChangeValidation[],
    cursor?: string | null,
  ): Promise<PushResult[] | undefined> {
    const validChanges = batch.flatMap((item) => (item.status === 'valid' ? item.change : []));
    return runTransaction(this.database, async (transaction) => {
      if (!(await lockUser(transaction, session))) return undefined;
      const storedRows = await selectMatchingRows(transaction, session.userId, validChanges);
      const { results, winningChanges } = resolveBatch(storedRows.map(toChange), batch);
      if (cursor) assertReplacedRowsPulled(storedRows, winningChanges, cursor);
      if (winningChanges.length > 0) await upsertRows(transaction, session.userId, winningChanges);
      return results;
    });
  }
}
