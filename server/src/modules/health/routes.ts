import { z } from 'zod';
import type { Routes } from '../../context.js';
import { assertDatabaseReachable } from '../../db/client.js';
import { ApiError } from '../../utils/errors.js';

export const healthRoutes: Routes = async (app, { context }) => {
  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      logLevel: 'warn',
      schema: { operationId: 'getHealth', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await assertDatabaseReachable(context.db).catch(() => {
        throw new ApiError(503, 'database_unavailable', 'The database does not answer');
      });
      return { status: 'ok' as const };
    },
  );
};
