import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { listReputationEvents } from './events.js';
import { getLeaderboard } from './leaderboard.js';
import { leaderboardQuerySchema, leaderboardSchema, reputationEventPageSchema } from './schemas.js';

export const reputationRoutes: Routes = async (app, { context }) => {
  app.get(
    '/leaderboard',
    {
      schema: {
        operationId: 'getLeaderboard',
        querystring: leaderboardQuerySchema,
        response: { 200: leaderboardSchema },
      },
    },
    (request) => getLeaderboard(context, request.userId, request.query),
  );

  app.get(
    '/account/reputation-events',
    {
      schema: {
        operationId: 'listReputationEvents',
        querystring: pageQuerySchema,
        response: { 200: reputationEventPageSchema },
      },
    },
    (request) => listReputationEvents(context, request.userId, request.query),
  );
};
