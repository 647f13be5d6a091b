import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema } from '../../utils/schemas.js';
import { attachmentSchema } from '../files/attachments.js';
import { fileNameSchema } from '../files/names.js';

const folderSummarySchema = z.object({ id: z.string(), name: z.string() }).meta({ id: 'FolderSummary' });

export const storageEntrySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    path: z.array(folderSummarySchema).describe('The enclosing folders, outermost first'),
    file: attachmentSchema.nullable().describe('Null for a folder'),
    childCount: z.number(),
    isFavourite: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'StorageEntry' });

export const storageEntryPageSchema = createPageSchema(storageEntrySchema).meta({ id: 'StorageEntryPage' });

export const listEntriesQuerySchema = pageQuerySchema.extend({
  view: z.enum(['folder', 'subfolders', 'favourites', 'recent', 'search']).default('folder'),
  folderId: idSchema.optional().describe('For the folder and subfolders views. Omit it for the root'),
  query: createTextSchema(0, 255).default('').describe('For the search view. A name must contain every word'),
});

const parentIdSchema = idSchema.nullable().describe('Null for the root');

export const entryParamsSchema = z.object({ entryId: idSchema });

export const createFolderBodySchema = z.object({
  clientId: idSchema.describe('Repeating a clientId returns the existing entry'),
  name: fileNameSchema,
  parentId: parentIdSchema.default(null),
});

export const addFileBodySchema = createFolderBodySchema.extend({
  uploadId: idSchema.describe('An own document is listed as it is; any other readable upload is copied'),
});

export const renameEntryBodySchema = z.object({ name: fileNameSchema });
export const moveEntryBodySchema = z.object({ parentId: parentIdSchema });
export const setFavouriteBodySchema = z.object({ isFavourite: z.boolean() });

export type FolderSummary = z.output<typeof folderSummarySchema>;
export type StorageEntry = z.output<typeof storageEntrySchema>;
export type ListEntriesQuery = z.output<typeof listEntriesQuerySchema>;
export type CreateFolderBody = z.output<typeof createFolderBodySchema>;
export type AddFileBody = z.output<typeof addFileBodySchema>;
