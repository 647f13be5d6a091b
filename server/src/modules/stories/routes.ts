import type { Routes } from '../../context.js';
import { noContentResponse } from '../../utils/schemas.js';
import { postParamsSchema } from '../posts/schemas.js';
import { storyRingListSchema } from './schemas.js';
import { listStoryRings, markStorySeen } from './service.js';

export const storyRoutes: Routes = async (app, { context }) => {
  app.get(
    '/stories',
    { schema: { operationId: 'listStoryRings', response: { 200: storyRingListSchema } } },
    (request) => listStoryRings(context, request.userId),
  );

  app.put(
    '/stories/:postId/view',
    { schema: { operationId: 'markStorySeen', params: postParamsSchema, response: noContentResponse } },
    (request) => markStorySeen(context, request.userId, request.params.postId),
  );
};
