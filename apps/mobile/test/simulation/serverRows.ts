import { queryDatabase } from '@kilowage/dev/database';
import { revokeAllSessions } from '@kilowage/dev/testServer';
import { decodeChange } from '../../src/services/database/rowCodec';

/** Direct access to one user's rows in PostgreSQL. */
export function createServerRows(databaseUrl: string, userId: string) {
  const selectRows = () =>
    queryDatabase(databaseUrl, 'select * from sync_rows where user_id = $1', [userId]);
  let backupRows = [];

  return {
    createBackup: async () => void (backupRows = await selectRows()),

    async restoreBackup() {
      await queryDatabase(databaseUrl, 'delete from sync_rows where user_id = $1', [userId]);
      await queryDatabase(
        databaseUrl,
        'insert into sync_rows select * from json_populate_recordset(null::sync_rows, $1)',
        [JSON.stringify(backupRows)],
      );
      await revokeAllSessions(databaseUrl);
    },

    listRows: async () =>
      (await selectRows()).map((row) =>
        decodeChange({ ...row, updatedAt: row.updated_at, changeId: row.change_id }),
      ),
  };
}
