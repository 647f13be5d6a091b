import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { buildSubquery, definePreparedQuery } from '../../db/queries.js';
import { paragraphs } from '../../db/schema/judgments.js';
import { ApiError } from '../../utils/errors.js';
import { buildPage, decodeCursor, type Page } from '../../utils/pagination.js';
import { addCitationLinks } from '../citations/links.js';
import type { Paragraph, ParagraphReference, ParagraphsQuery } from './schemas.js';
import { judgmentIdPlaceholder, requireJudgment } from './service.js';

/** Most judgments fit in one page, and a page arrives within the app's request timeout on a slow network. */
const PARAGRAPH_PAGE_SIZE = 250;

const getParagraphsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: paragraphs.id,
      position: sql<number>`${paragraphs.position}`,
      kind: paragraphs.kind,
      label: paragraphs.label,
      isLabelGenerated: paragraphs.isLabelGenerated,
      isContinuation: paragraphs.isContinuation,
      opinionIndex: paragraphs.opinionIndex,
      opinionTitle: paragraphs.opinionTitle,
      text: paragraphs.text,
    })
    .from(paragraphs)
    .where(
      and(eq(paragraphs.judgmentId, judgmentIdPlaceholder), gt(paragraphs.position, sql.placeholder('afterPosition'))),
    )
    .orderBy(paragraphs.position)
    .limit(PARAGRAPH_PAGE_SIZE + 1)
    .prepare('list_paragraphs'),
);

export async function listParagraphs(
  context: Context,
  viewerId: string,
  judgmentId: string,
  { cursor, textHash }: ParagraphsQuery,
): Promise<Page<Paragraph>> {
  const afterPosition = cursor ? decodeCursor(cursor, z.int32()) : -1;
  const rows = await getParagraphsQuery(context.db).execute({ judgmentId, afterPosition });
  // Reading the hash after the rows also detects an import that commits between the two queries.
  const judgment = await requireJudgment(context, viewerId, judgmentId);
  if (!judgment.isReadable) {
    throw new ApiError(403, 'judgment_locked', `Judgment ${judgmentId} requires the Pro plan`);
  }
  if (textHash !== undefined && textHash !== judgment.textHash) {
    throw new ApiError(409, 'judgment_changed', `textHash is not the current hash of judgment ${judgmentId}`);
  }

  const { items, nextCursor } = buildPage(rows, PARAGRAPH_PAGE_SIZE, ({ position }) => position);
  const linkedItems = await addCitationLinks(context.db, items, ({ text }) => text);
  return {
    items: linkedItems.map((item) => ({
      ...item,
      citationLinks: item.citationLinks.filter((link) => link.judgmentId !== null && link.judgmentId !== judgmentId),
    })),
    nextCursor,
  };
}

/** Selects the row of `paragraphs` that matches `condition`, or null. */
export function selectParagraphReference(condition: SQL): SQL<ParagraphReference | null> {
  return buildSubquery(sql`
    select json_build_object(
      'paragraphId', ${paragraphs.id},
      'label', ${paragraphs.label},
      'isLabelGenerated', ${paragraphs.isLabelGenerated}
    )
    from ${paragraphs} where ${condition}
  `);
}
