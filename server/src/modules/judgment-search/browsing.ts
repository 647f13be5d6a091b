import { and, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { judgments } from '../../db/schema/judgments.js';
import { buildPage, decodeCursor } from '../../utils/pagination.js';
import { selectJudgmentListing } from '../judgments/listing.js';
import { buildDateOrder, buildFilterCondition } from './filters.js';
import type { JudgmentSearchPage, JudgmentSearchQuery } from './schemas.js';

const MAX_COUNTED_ROWS = 1000;

const dateKeySchema = z.tuple([z.iso.date().refine((date) => date >= '0001'), z.uuid()]);

function buildCursorCondition(cursor: string, sort: JudgmentSearchQuery['sort']): SQL {
  const [decidedOn, id] = decodeCursor(cursor, dateKeySchema);
  const operator = sort === 'oldest' ? sql`>` : sql`<`;
  return sql`(${judgments.decidedOn}, ${judgments.id}) ${operator} (${decidedOn}::date, ${id}::uuid)`;
}

async function countJudgments(db: Executor, condition: SQL): Promise<number | null> {
  const rowCount = await db.$count(
    sql`(select from ${judgments} where ${condition} limit ${MAX_COUNTED_ROWS + 1}) counted`,
  );
  return rowCount <= MAX_COUNTED_ROWS ? rowCount : null;
}

/** Lists the library by date, for a request without a query. */
export async function browseJudgments(
  { db, clock }: Pick<Context, 'clock'> & { db: Executor },
  viewerId: string,
  request: JudgmentSearchQuery,
): Promise<JudgmentSearchPage> {
  const { cursor, limit, sort } = request;
  const condition = buildFilterCondition(request);
  const rows = await db
    .select({ ...selectJudgmentListing(viewerId, clock.getNow()), snippet: sql<null>`null` })
    .from(judgments)
    .where(and(condition, cursor ? buildCursorCondition(cursor, sort) : undefined))
    .orderBy(...buildDateOrder(sort))
    .limit(limit + 1);
  const totalCount = cursor ? null : await countJudgments(db, condition);
  return { ...buildPage(rows, limit, (row) => [row.decidedOn, row.id]), totalCount };
}
