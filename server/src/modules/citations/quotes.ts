import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { buildJudgmentTextAccessCondition, buildJudgmentVisibilityCondition } from '../../authorization/judgments.js';
import type { Context } from '../../context.js';
import {
  buildSubquery,
  definePreparedQuery,
  nowPlaceholder,
  viewerIdPlaceholder,
  type SqlValue,
} from '../../db/queries.js';
import { judgments, paragraphs } from '../../db/schema/judgments.js';
import { requireFound } from '../../utils/errors.js';

export const quoteSchema = z
  .object({
    paragraphId: z.string(),
    judgmentId: z.string(),
    judgmentTitle: z.string(),
    citation: z.string().nullable(),
    label: z.string().nullable(),
    isLabelGenerated: z.boolean(),
    opinionTitle: z.string().nullish().describe('Set when the judgment has several opinions'),
    text: z.string().nullable().describe('Null when the judgment is locked for the viewer'),
  })
  .meta({ id: 'Quote' });

export type Quote = z.output<typeof quoteSchema>;

const MAX_QUOTE_LENGTH = 600;

/** Selects a quoted paragraph as `viewerId` may see it. Null without a paragraph or for a withdrawn judgment. */
export function selectQuote(
  paragraphId: SqlValue<string>,
  viewerId: SqlValue<string>,
  now: SqlValue<Date>,
): SQL<Quote | null> {
  return buildSubquery(sql`
    select json_build_object(
      'paragraphId', ${paragraphs.id},
      'judgmentId', ${judgments.id},
      'judgmentTitle', ${judgments.title},
      'citation', ${judgments.citation},
      'label', ${paragraphs.label},
      'isLabelGenerated', ${paragraphs.isLabelGenerated},
      'opinionTitle', (
        select case when last_paragraph.opinion_index > 0 then ${paragraphs.opinionTitle} end
        from paragraphs last_paragraph
        where last_paragraph.judgment_id = ${judgments.id} and last_paragraph.position is not null
        order by last_paragraph.position desc limit 1
      ),
      'text', case
        when not ${buildJudgmentTextAccessCondition(viewerId, now)} then null
        when length(${paragraphs.text}) > ${MAX_QUOTE_LENGTH} then left(${paragraphs.text}, ${MAX_QUOTE_LENGTH}) || '…'
        else ${paragraphs.text}
      end
    )
    from ${paragraphs} join ${judgments} on ${judgments.id} = ${paragraphs.judgmentId}
    where ${paragraphs.id} = ${paragraphId} and ${buildJudgmentVisibilityCondition()}
  `);
}

const getQuoteQuery = definePreparedQuery((db) =>
  db
    .select({ quote: selectQuote(sql`requested.id`, viewerIdPlaceholder, nowPlaceholder) })
    .from(sql`(values (${sql.placeholder('paragraphId')}::uuid)) requested (id)`)
    .prepare('get_quote'),
);

export async function getQuote({ db, clock }: Context, viewerId: string, paragraphId: string): Promise<Quote> {
  const [row] = await getQuoteQuery(db).execute({ viewerId, paragraphId, now: clock.getNow() });
  return requireFound(row?.quote, 'Paragraph');
}

/** Throws a 404 unless `paragraphId` is absent or `userId` may read the paragraph. */
export async function assertParagraphReadable(
  { db, clock }: Context,
  userId: string,
  paragraphId: string | null | undefined,
): Promise<void> {
  if (!paragraphId) {
    return;
  }
  const [paragraph] = await db
    .select({ id: paragraphs.id })
    .from(paragraphs)
    .innerJoin(judgments, eq(judgments.id, paragraphs.judgmentId))
    .where(
      and(
        eq(paragraphs.id, paragraphId),
        buildJudgmentVisibilityCondition(),
        buildJudgmentTextAccessCondition(userId, clock.getNow()),
      ),
    );
  requireFound(paragraph, 'Paragraph');
}
