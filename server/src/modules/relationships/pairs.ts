import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Matches the rows whose two `columns` hold the two `memberIds`, in either order. */
export function buildPairCondition(
  [firstColumn, secondColumn]: [SQLWrapper, SQLWrapper],
  [firstId, secondId]: [string, string],
): SQL {
  return sql`(${firstColumn}, ${secondColumn}) in ((${firstId}, ${secondId}), (${secondId}, ${firstId}))`;
}
