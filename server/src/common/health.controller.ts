import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Database } from './database';
import { ApiError } from './errors';
import { defineRoute, type Route } from './route';

export function createHealthRoutes(database: Database): Route[] {
  return [
    defineRoute({
      operationId: 'getHealth',
      summary: 'Check that the server and its database answer',
      method: 'get',
      path: '/health',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
      handle: async () => {
        await database.execute(sql`SELECT 1`).catch(() => {
          throw new ApiError(503, 'database_unavailable', 'PostgreSQL does not answer');
        });
        return { status: 'ok' as const };
      },
    }),
  ];
}
