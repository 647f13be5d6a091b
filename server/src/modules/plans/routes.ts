import type { Routes } from '../../context.js';
import { planStatusSchema } from './schemas.js';
import { getPlanStatus } from './usage.js';

export const planRoutes: Routes = async (app, { context }) => {
  app.get('/plan', { schema: { operationId: 'getPlan', response: { 200: planStatusSchema } } }, (request) =>
    getPlanStatus(context, request.userId),
  );
};
