import { z } from 'zod';
import { createPageSchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema } from '../../utils/schemas.js';
import { quoteSchema } from '../citations/quotes.js';

const bookmarkSchema = z
  .object({
    id: z.string().describe('The id of the bookmarked paragraph'),
    note: z.string(),
    quote: quoteSchema.nullable().describe('Null when the judgment was withdrawn'),
    createdAt: z.date(),
  })
  .meta({ id: 'Bookmark' });

export const bookmarkPageSchema = createPageSchema(bookmarkSchema).meta({ id: 'BookmarkPage' });
export const bookmarkParamsSchema = z.object({ paragraphId: idSchema });
export const saveBookmarkBodySchema = z.object({ note: createTextSchema(0, 2000) });

export type Bookmark = z.output<typeof bookmarkSchema>;
