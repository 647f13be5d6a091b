import { and, eq, sql, type SQL } from 'drizzle-orm';
import { buildJudgmentTextAccessCondition, buildJudgmentVisibilityCondition } from '../../authorization/judgments.js';
import type { Context } from '../../context.js';
import { buildSubquery, definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { searchDocuments, searchPassages } from '../../db/schema/judgment-search.js';
import { judgments, paragraphs } from '../../db/schema/judgments.js';
import { selectJudgmentListing } from '../judgments/listing.js';
import type { Search } from './matching.js';
import { formatPhraseQuery } from './query-parser.js';
import type { ScoredDocument } from './reranking.js';
import type { JudgmentListItem, Snippet } from './schemas.js';
import { buildExcerpt, getHighlighting, type Highlighting } from './snippets.js';
import type { TextRange } from './text/words.js';

type SnippetSource = Omit<Snippet, 'highlights'> & TextRange;

/** The first passage that meets `condition` and has a phrase of the query, if it has phrases. */
function selectPassage(condition: SQL, order: SQL): SQL {
  const phrases = sql`${sql.placeholder('phrases')}::tsquery`;
  return sql`(
    select json_build_object(
      'paragraphId', id, 'label', label, 'isLabelGenerated', is_label_generated, 'text', text,
      'start', start_offset, 'end', end_offset
    )
    from (
      select paragraph.*, start_offset, end_offset
      from ${searchPassages} passage join ${paragraphs} paragraph on paragraph.id = passage.paragraph_id
      where passage.document_id = ${searchDocuments.id} and ${condition} and coalesce(passage.words @@ ${phrases}, true)
      order by ${order}
      limit 1
    ) source
  )`;
}

/** The best passage, preferably not the cause title. Word positions only suggest where a phrase is, hence the scan. */
function selectSnippetSource(): SQL<SnippetSource | null> {
  const indexes = sql`result."passageIndexes"`;
  const bestPassage = selectPassage(
    sql`passage_index = any(${indexes})`,
    sql`paragraph.kind <> 'body', array_position(${indexes}, passage_index)`,
  );
  const firstPhrasePassage = selectPassage(sql`${sql.placeholder('phrases')}::tsquery is not null`, sql`passage_index`);
  return buildSubquery(sql`
    select coalesce(${bestPassage}, ${firstPhrasePassage})
    where ${buildJudgmentTextAccessCondition(viewerIdPlaceholder, nowPlaceholder)}
  `);
}

const getResultsQuery = definePreparedQuery((db) =>
  db
    .select({ ...selectJudgmentListing(viewerIdPlaceholder, nowPlaceholder), source: selectSnippetSource() })
    .from(searchDocuments)
    .innerJoin(
      sql`json_to_recordset(${sql.placeholder('results')}) as result(id integer, rank integer, "passageIndexes" integer[])`,
      sql`result.id = ${searchDocuments.id}`,
    )
    .innerJoin(judgments, and(eq(judgments.id, searchDocuments.judgmentId), buildJudgmentVisibilityCondition()))
    .orderBy(sql`result.rank`)
    .prepare('list_judgment_search_results'),
);

function buildSnippet({ text, start, end, ...paragraph }: SnippetSource, highlighting: Highlighting): Snippet | null {
  const excerpt = buildExcerpt(text, { start, end }, highlighting);
  return excerpt && { ...paragraph, ...excerpt };
}

/** The result cards of `documents`, in order. The text of a locked judgment never leaves the database. */
export async function loadResults(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  viewerId: string,
  { query, terms }: Search,
  documents: ScoredDocument[],
): Promise<JudgmentListItem[]> {
  const rows = await getResultsQuery(db).execute({
    viewerId,
    now: clock.getNow(),
    results: JSON.stringify(documents.map(({ id, passageIndexes }, rank) => ({ id, rank, passageIndexes }))),
    phrases: query.phrases.map(formatPhraseQuery).join(' | ') || null,
  });
  const highlighting = getHighlighting(query, terms);
  return rows.map(({ source, ...listing }) => ({ ...listing, snippet: source && buildSnippet(source, highlighting) }));
}
