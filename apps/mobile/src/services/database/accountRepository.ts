import type { CalendarDate, DecimalString, ExtraType } from '@kilowage/core';
import type { SqlConnection } from '../platform/types';

/** Conveniences that stay on this phone. */
export interface AccountPreferences {
  lastExtraQuantities?: Partial<Record<ExtraType, DecimalString>>;
  isRecoverySuggestionDismissed?: boolean;
  /** The start of the latest period whose pay stub suggestion was dismissed. */
  dismissedStubPeriodStart?: CalendarDate;
}

export interface AccountRecord {
  email: string;
  cursor: string | null;
  /** Null until a pull has completed since the last sign-in. */
  lastPulledAt: string | null;
  serverOffsetMs: number;
  preferences: AccountPreferences;
}

export interface AccountRepository {
  findAccount(): Promise<AccountRecord | null>;
  /** Creates the account's row, or resets its sync position and cancels a pending wipe. */
  resetAccount(email: string, serverOffsetMs: number): Promise<void>;
  /** A null `lastPulledAt` keeps the stored one. */
  saveSyncPosition(
    position: Pick<AccountRecord, 'cursor' | 'lastPulledAt' | 'serverOffsetMs'>,
  ): Promise<void>;
  /** Merges `patch` recursively. */
  updatePreferences(patch: AccountPreferences): Promise<void>;
}

export function createAccountRepository(sql: SqlConnection, userId: string): AccountRepository {
  return {
    async findAccount() {
      const [record] = await sql.getAllAsync<
        Omit<AccountRecord, 'preferences'> & { preferences: string }
      >(
        `SELECT email, cursor, last_pulled_at AS lastPulledAt, server_offset_ms AS serverOffsetMs, preferences
         FROM accounts WHERE user_id = ?`,
        [userId],
      );
      return record
        ? { ...record, preferences: JSON.parse(record.preferences) as AccountPreferences }
        : null;
    },

    async resetAccount(email, serverOffsetMs) {
      await sql.runAsync(
        `INSERT INTO accounts (user_id, email, server_offset_ms) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET email = excluded.email, server_offset_ms = excluded.server_offset_ms,
           cursor = NULL, last_pulled_at = NULL, is_wipe_pending = 0`,
        [userId, email, serverOffsetMs],
      );
    },

    async saveSyncPosition({ cursor, lastPulledAt, serverOffsetMs }) {
      await sql.runAsync(
        `UPDATE accounts SET cursor = ?, last_pulled_at = coalesce(?, last_pulled_at), server_offset_ms = ?
         WHERE user_id = ?`,
        [cursor, lastPulledAt, serverOffsetMs, userId],
      );
    },

    async updatePreferences(patch) {
      await sql.runAsync(
        'UPDATE accounts SET preferences = json_patch(preferences, ?) WHERE user_id = ?',
        [JSON.stringify(patch), userId],
      );
    },
  };
}
