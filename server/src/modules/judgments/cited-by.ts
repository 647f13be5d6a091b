import { and, desc, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { buildJudgmentTextAccessCondition, buildJudgmentVisibilityCondition } from '../../authorization/judgments.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { judgments, paragraphs } from '../../db/schema/judgments.js';
import { buildPage, decodeCursor, rowLimitPlaceholder, type Page, type PageQuery } from '../../utils/pagination.js';
import { selectUnambiguousKeys } from '../citations/incoming.js';
import { selectJudgmentListing } from './listing.js';
import { selectParagraphReference } from './paragraphs.js';
import type { CitingJudgment } from './schemas.js';
import { judgmentIdPlaceholder, requireJudgment } from './service.js';

const cursorSchema = z.tuple([z.iso.date().refine((date) => date >= '0001'), z.uuid()]);

const getCitingJudgmentsQuery = definePreparedQuery((db) =>
  db
    .select({
      ...selectJudgmentListing(viewerIdPlaceholder, nowPlaceholder),
      citingParagraph: selectParagraphReference(sql`
        ${paragraphs.judgmentId} = ${judgments.id} and ${paragraphs.position} = incoming.first_position
        and ${buildJudgmentTextAccessCondition(viewerIdPlaceholder, nowPlaceholder)}
      `),
    })
    .from(judgments)
    .innerJoin(
      sql`(
        select citing_judgment_id, min(paragraph_position) as first_position from outgoing_citations
        where citation_key in ${selectUnambiguousKeys(judgmentIdPlaceholder)}
        group by citing_judgment_id
      ) incoming`,
      sql`incoming.citing_judgment_id = ${judgments.id}`,
    )
    .where(
      and(
        ne(judgments.id, judgmentIdPlaceholder),
        buildJudgmentVisibilityCondition(),
        sql`(${judgments.decidedOn}, ${judgments.id}) < (${sql.placeholder('cursorDate')}::date, ${sql.placeholder('cursorId')}::uuid)`,
      ),
    )
    .orderBy(desc(judgments.decidedOn), desc(judgments.id))
    .limit(rowLimitPlaceholder)
    .prepare('list_citing_judgments'),
);

/** The judgments that cite `judgmentId`, newest first. */
export async function listCitingJudgments(
  context: Context,
  viewerId: string,
  judgmentId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CitingJudgment>> {
  const [cursorDate, cursorId] = cursor ? decodeCursor(cursor, cursorSchema) : ['infinity', null];
  await requireJudgment(context, viewerId, judgmentId);
  const rows = await getCitingJudgmentsQuery(context.db).execute({
    viewerId,
    judgmentId,
    cursorDate,
    cursorId,
    rowLimit: limit + 1,
    now: context.clock.getNow(),
  });
  return buildPage(rows, limit, ({ decidedOn, id }) => [decidedOn, id]);
}
