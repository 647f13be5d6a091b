import { sql, type SQL, type Table } from 'drizzle-orm';
import { z } from 'zod';
import { buildSubquery } from './queries.js';

const COUNT_CAP = 100;

export const cappedCountSchema = z.number().describe(`${COUNT_CAP} means ${COUNT_CAP} or more`);

/** Counts at most `COUNT_CAP` rows of `table`, so the cost does not grow with the data. */
export function selectCappedCount(table: Table, condition: SQL | undefined): SQL<number> {
  return buildSubquery(
    sql`select count(*)::int from (select from ${table} where ${condition} limit ${sql.raw(String(COUNT_CAP))}) counted_row`,
  );
}
