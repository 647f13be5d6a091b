import type { Routes } from '../../context.js';
import { noContentResponse } from '../../utils/schemas.js';
import { addFile, createFolder } from './create.js';
import { listEntries } from './listing.js';
import {
  addFileBodySchema,
  createFolderBodySchema,
  entryParamsSchema,
  listEntriesQuerySchema,
  moveEntryBodySchema,
  renameEntryBodySchema,
  setFavouriteBodySchema,
  storageEntryPageSchema,
  storageEntrySchema,
} from './schemas.js';
import { deleteEntry, moveEntry, renameEntry, setFavourite } from './update.js';

export const storageRoutes: Routes = async (app, { context }) => {
  app.get(
    '/storage/entries',
    {
      schema: {
        operationId: 'listStorageEntries',
        querystring: listEntriesQuerySchema,
        response: { 200: storageEntryPageSchema },
      },
    },
    (request) => listEntries(context, request.userId, request.query),
  );

  app.post(
    '/storage/folders',
    { schema: { operationId: 'createFolder', body: createFolderBodySchema, response: { 200: storageEntrySchema } } },
    (request) => createFolder(context, request.userId, request.body),
  );

  app.post(
    '/storage/files',
    { schema: { operationId: 'addStorageFile', body: addFileBodySchema, response: { 200: storageEntrySchema } } },
    (request) => addFile(context, request.userId, request.body),
  );

  const entryChangeSchema = { params: entryParamsSchema, response: noContentResponse };

  app.put(
    '/storage/entries/:entryId/name',
    { schema: { ...entryChangeSchema, operationId: 'renameStorageEntry', body: renameEntryBodySchema } },
    (request) => renameEntry(context, request.userId, request.params.entryId, request.body.name),
  );

  app.put(
    '/storage/entries/:entryId/parent',
    { schema: { ...entryChangeSchema, operationId: 'moveStorageEntry', body: moveEntryBodySchema } },
    (request) => moveEntry(context, request.userId, request.params.entryId, request.body.parentId),
  );

  app.put(
    '/storage/entries/:entryId/favourite',
    { schema: { ...entryChangeSchema, operationId: 'setStorageFavourite', body: setFavouriteBodySchema } },
    (request) => setFavourite(context, request.userId, request.params.entryId, request.body.isFavourite),
  );

  app.delete(
    '/storage/entries/:entryId',
    { schema: { ...entryChangeSchema, operationId: 'deleteStorageEntry' } },
    (request) => deleteEntry(context, request.userId, request.params.entryId),
  );
};
