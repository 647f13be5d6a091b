import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Converts search text to a `tsquery` that requires each word as a prefix. Punctuation is never an operator. */
export function buildPrefixQuery(searchText: string): string {
  const words = searchText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.map((word) => `${word}:*`).join(' & ');
}

/** Matches a `buildWordVector` column. The `prefixQuery` placeholder takes the result of `buildPrefixQuery`. */
export function buildWordMatchCondition(vectorColumn: SQLWrapper): SQL {
  return sql`${vectorColumn} @@ to_tsquery('simple', ${sql.placeholder('prefixQuery')})`;
}
