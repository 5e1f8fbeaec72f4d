import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { ERROR_RESPONSE, type RouteScope } from './routeSchema';

export function registerHealthRoute(scope: RouteScope, database: Database): void {
  scope.get(
    '/health',
    {
      schema: {
        summary: 'Check that the database answers a query',
        response: { 200: z.object({ status: z.literal('ok') }), ...ERROR_RESPONSE },
      },
    },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
}
