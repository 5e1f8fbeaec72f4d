import {
  getYear,
  parsePayStubKey,
  PROFILE_KEY,
  type CalendarDate,
  type DateRange,
  type DayLog,
  type EntityName,
  type EntityRow,
  type Goal,
  type PayProfile,
  type PayStub,
} from '@kilowage/core';
import type { SqlConnection } from '../platform/types';

/** Typed reads of live rows. Each is an index range scan, so its cost is independent of history size. */
export interface RecordReader {
  findProfile(): Promise<PayProfile | null>;
  findDay(date: CalendarDate): Promise<DayLog | null>;
  /** Oldest first. */
  listDays(range: DateRange): Promise<DayLog[]>;
  /** The nearest logged days before `date`, newest first. */
  listDaysBefore(date: CalendarDate, limit: number): Promise<DayLog[]>;
  /** Newest first. */
  listLoggedYears(): Promise<number[]>;
  /** The goal with the latest `periodStart` on or before `date`. */
  findLatestGoal(date: CalendarDate): Promise<Goal | null>;
  /** The pay stubs whose `periodStart` lies in `range`, oldest first. */
  listPayStubs(range: DateRange): Promise<PayStub[]>;
  /** Every live row of the entities that this version knows. */
  listAllRows(): Promise<EntityRow[]>;
}

type RowOf<Entity extends EntityName> = Extract<EntityRow, { entity: Entity }>;

export function createRecordReader(sql: SqlConnection, userId: string): RecordReader {
  async function selectRows<Entity extends EntityName>(
    entity: Entity,
    clause: string,
    ...parameters: (string | number)[]
  ): Promise<RowOf<Entity>[]> {
    const records = await sql.getAllAsync<{ key: string; data: string }>(
      `SELECT key, data FROM entity_rows WHERE user_id = ? AND entity = ? AND data IS NOT NULL ${clause}`,
      [userId, entity, ...parameters],
    );
    return records.map(
      ({ key, data }) => ({ entity, key, data: JSON.parse(data) }) as RowOf<Entity>,
    );
  }

  async function selectDays(clause: string, ...parameters: (string | number)[]): Promise<DayLog[]> {
    const rows = await selectRows('dayLog', clause, ...parameters);
    return rows.map(({ key, data }) => ({ ...data, date: key }));
  }

  return {
    async findProfile() {
      const [row] = await selectRows('payProfile', 'AND key = ?', PROFILE_KEY);
      return row?.data ?? null;
    },

    findDay: async (date) => (await selectDays('AND key = ?', date))[0] ?? null,
    listDays: ({ start, end }) => selectDays('AND key BETWEEN ? AND ? ORDER BY key', start, end),
    listDaysBefore: (date, limit) =>
      selectDays('AND key < ? ORDER BY key DESC LIMIT ?', date, limit),

    async listLoggedYears() {
      // A loose index scan: one seek for each year.
      const rows = await sql.getAllAsync<{ year: string }>(
        `WITH RECURSIVE years (year) AS (
           VALUES ('9999')
           UNION ALL
           SELECT (
             SELECT substr(key, 1, 4) FROM entity_rows
             WHERE user_id = ? AND entity = 'dayLog' AND data IS NOT NULL AND key < year
             ORDER BY key DESC LIMIT 1
           ) FROM years WHERE year IS NOT NULL
         )
         SELECT year FROM years WHERE year < '9999'`,
        [userId],
      );
      return rows.map(({ year }) => getYear(year));
    },

    async findLatestGoal(date) {
      const [row] = await selectRows('goal', 'AND key <= ? ORDER BY key DESC LIMIT 1', date);
      return row ? { ...row.data, periodStart: row.key } : null;
    },

    async listPayStubs({ start, end }) {
      const rows = await selectRows(
        'payStub',
        'AND key BETWEEN ? AND ? ORDER BY key',
        start,
        `${end}/9999`,
      );
      return rows.map(({ key, data }) => {
        const period = parsePayStubKey(key);
        return { ...data, periodStart: period.start, periodEnd: period.end };
      });
    },

    listAllRows: async () => [
      ...(await selectRows('payProfile', '')),
      ...(await selectRows('dayLog', 'ORDER BY key')),
      ...(await selectRows('goal', 'ORDER BY key')),
      ...(await selectRows('payStub', 'ORDER BY key')),
    ],
  };
}
