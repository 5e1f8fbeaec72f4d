import { expect, test } from 'vitest';
import { createChangeQueue } from '../../src/services/database/changeQueue';
import { applyMigrations } from '../../src/services/database/migrations';
import { createRecordReader } from '../../src/services/database/recordReader';
import { createRowRepository } from '../../src/services/database/rowRepository';
import { openSqliteConnection } from '../setup/sqliteConnection';
import { TODAY } from '../support/fixtures';

const RANGE = { start: '2026-11-16', end: '2026-11-22' };
const ROW_KEY = { entity: 'dayLog', key: TODAY };

test.each([
  ['findProfile', createRecordReader, [], 'entity=? AND key=?'],
  ['findDay', createRecordReader, [TODAY], 'entity=? AND key=?'],
  ['listDays', createRecordReader, [RANGE], 'entity=? AND key>? AND key<?'],
  ['listDaysBefore', createRecordReader, [TODAY, 1], 'entity=? AND key<?'],
  ['listLoggedYears', createRecordReader, [], 'entity=? AND key<?'],
  ['findLatestGoal', createRecordReader, [TODAY], 'entity=? AND key<?'],
  ['listPayStubs', createRecordReader, [RANGE], 'entity=? AND key>? AND key<?'],
  ['listAllRows', createRecordReader, [], 'entity=?'],
  ['findRows', createRowRepository, [[ROW_KEY]], 'entity=? AND key=?'],
  ['removeEntries', createChangeQueue, [[ROW_KEY]], 'entity=? AND key=?'],
  ['listPendingChanges', createChangeQueue, [ROW_KEY, 500], '(entity,key)>(?,?)'],
])(
  '%s searches an index without a table scan or sort',
  async (method, createRepository, parameters, constraint) => {
    const connection = openSqliteConnection();
    await applyMigrations(connection);
    const steps = [];
    async function explainStatement(sql, values) {
      steps.push(...(await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values)));
      return [];
    }
    const repository = createRepository(
      { getAllAsync: explainStatement, runAsync: explainStatement },
      'user',
    );
    await repository[method](...parameters);

    const details = steps.map(({ detail }) => detail);
    expect(details.find((detail) => detail.startsWith('SEARCH'))).toContain(
      `(user_id=? AND ${constraint})`,
    );
    expect(details.join('\n')).not.toMatch(/SCAN (entity_rows|change_queue|r|q)\b|TEMP B-TREE/);
  },
);
