import { sql, type SQL } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The unstemmed words of `text`. Without `translate`, the parser reads `Mumbai/Pune` as one file path. */
export function buildWordVector(text: SQL): SQL {
  return sql`to_tsvector('simple', translate(${text}, '/.-<>@', '      '))`;
}
