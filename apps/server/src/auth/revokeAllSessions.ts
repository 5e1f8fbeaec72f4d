import { runWithConnection } from '../database/connection';
import { sessions } from '../database/schema';

/**
 * Signs every client out and returns the number of sessions revoked. A client uploads all its
 * rows at its next sign-in, which fills in what a restored backup lacks.
 */
export function revokeAllSessions(databaseUrl: string): Promise<number> {
  return runWithConnection(databaseUrl, async (connection) => {
    const { rowCount } = await connection.delete(sessions);
    return rowCount ?? 0;
  });
}
