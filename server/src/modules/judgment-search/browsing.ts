import { and, count, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/client.js';
import { definePreparedQuery, getOnlyRow, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { judgments } from '../../db/schema/judgments.js';
import { runWithCustomPlans } from '../../db/transactions.js';
import { buildPage, decodeCursor, rowLimitPlaceholder, type PageQuery } from '../../utils/pagination.js';
import { selectJudgmentListing } from '../judgments/listing.js';
import { buildDateOrder, buildFilterCondition, hasFilters } from './filters.js';
import { judgmentSearchQuerySchema, type JudgmentSearchPage, type JudgmentSearchQuery } from './schemas.js';

type ListJudgments = (viewerId: string, now: Date, page: PageQuery) => Promise<JudgmentSearchPage>;

const MAX_COUNTED_ROWS = 1000;

const dateKeySchema = z.tuple([z.iso.date().refine((date) => date >= '0001'), z.uuid()]);

/** Prepares the list for the filters and order of `request`. An empty `statementName` gives unnamed statements. */
function prepareList(db: Executor, request: JudgmentSearchQuery, statementName = ''): ListJudgments {
  const condition = buildFilterCondition(request);
  const [operator, firstDate] = request.sort === 'oldest' ? [sql`>`, '-infinity'] : [sql`<`, 'infinity'];
  const cursorKey = sql`(${sql.placeholder('cursorDate')}::date, ${sql.placeholder('cursorId')}::uuid)`;
  const listQuery = db
    .select({ ...selectJudgmentListing(viewerIdPlaceholder, nowPlaceholder), snippet: sql<null>`null` })
    .from(judgments)
    .where(and(condition, sql`(${judgments.decidedOn}, ${judgments.id}) ${operator} ${cursorKey}`))
    .orderBy(...buildDateOrder(request.sort))
    .limit(rowLimitPlaceholder)
    .prepare(statementName);
  const countQuery = db
    .select({ rowCount: count() })
    .from(sql`(select from ${judgments} where ${condition} limit ${MAX_COUNTED_ROWS + 1}) counted`)
    .prepare(statementName && `${statementName}_count`);

  return async (viewerId, now, { cursor, limit }) => {
    const [cursorDate, cursorId] = cursor ? decodeCursor(cursor, dateKeySchema) : [firstDate, null];
    const rows = await listQuery.execute({ viewerId, now, cursorDate, cursorId, rowLimit: limit + 1 });
    const rowCount = cursor ? Infinity : getOnlyRow(await countQuery.execute()).rowCount;
    return {
      ...buildPage(rows, limit, (row) => [row.decidedOn, row.id]),
      totalCount: rowCount <= MAX_COUNTED_ROWS ? rowCount : null,
    };
  };
}

const getDefaultList = definePreparedQuery((db) =>
  prepareList(db, judgmentSearchQuerySchema.parse({}), 'list_judgments'),
);

/** Lists the library by date, for a request without a query. */
export function browseJudgments(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  viewerId: string,
  request: JudgmentSearchQuery,
): Promise<JudgmentSearchPage> {
  return hasFilters(request) || request.sort === 'oldest'
    ? runWithCustomPlans(db, (executor) => prepareList(executor, request)(viewerId, clock.getNow(), request))
    : getDefaultList(db)(viewerId, clock.getNow(), request);
}
