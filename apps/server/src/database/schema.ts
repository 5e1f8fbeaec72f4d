import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  recoveryCodeHash: text('recovery_code_hash'),
  createdAt: timestamp('created_at', TIMESTAMP_OPTIONS).notNull().defaultNow(),
});

export const deletedUsers = pgTable('deleted_users', {
  userIdHash: text('user_id_hash').primaryKey(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null until the first refresh. */
    lastUsedTokenHash: text('last_used_token_hash'),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

/** A superseded token stays until it expires, so that its reuse is detected. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The token that was exchanged for this one. Null for the first token of a session. */
    predecessorHash: text('predecessor_hash'),
    expiresAt: timestamp('expires_at', TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index('refresh_tokens_session_id_index').on(table.sessionId, table.expiresAt)],
);

export const syncRows = pgTable(
  'sync_rows',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    entity: text('entity').notNull(),
    key: text('key').notNull(),
    /** The client's timestamp, verbatim. */
    updatedAt: text('updated_at').notNull(),
    changeId: uuid('change_id').notNull(),
    /** JSON text, because jsonb refuses NUL and lone surrogates. Null in a tombstone. */
    data: text('data'),
    /** The pull cursor: the server's timestamp, strictly increasing per user. */
    storedAt: timestamp('stored_at', TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entity, table.key] }),
    uniqueIndex('sync_rows_cursor_index').on(table.userId, table.storedAt),
  ],
);

/** rate-limiter-flexible dictates these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
