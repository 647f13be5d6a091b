import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { noContentResponse } from '../../utils/schemas.js';
import { bookmarkPageSchema, bookmarkParamsSchema, saveBookmarkBodySchema } from './schemas.js';
import { deleteBookmark, listBookmarks, saveBookmark } from './service.js';

export const bookmarkRoutes: Routes = async (app, { context }) => {
  app.get(
    '/bookmarks',
    { schema: { operationId: 'listBookmarks', querystring: pageQuerySchema, response: { 200: bookmarkPageSchema } } },
    (request) => listBookmarks(context, request.userId, request.query),
  );

  app.put(
    '/bookmarks/:paragraphId',
    {
      schema: {
        operationId: 'saveBookmark',
        params: bookmarkParamsSchema,
        body: saveBookmarkBodySchema,
        response: noContentResponse,
      },
    },
    (request) => saveBookmark(context, request.userId, request.params.paragraphId, request.body.note),
  );

  app.delete(
    '/bookmarks/:paragraphId',
    { schema: { operationId: 'deleteBookmark', params: bookmarkParamsSchema, response: noContentResponse } },
    (request) => deleteBookmark(context, request.userId, request.params.paragraphId),
  );
};
