import { and, gt, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { definePreparedQuery } from '../../db/queries.js';
import { searchDocuments, searchTerms } from '../../db/schema/judgment-search.js';
import { getInverseDocumentFrequency } from './bm25.js';
import type { ParsedQuery } from './query-parser.js';

export interface WeightedTerm {
  id: number;
  term: string;
  documentCount: number;
  /** The term's IDF, increased when the query repeats it. */
  weight: number;
}

const getTermsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: searchTerms.id,
      term: searchTerms.term,
      documentCount: searchTerms.documentCount,
      libraryDocumentCount: sql<number>`(select count(*)::integer from ${searchDocuments})`,
    })
    .from(searchTerms)
    .where(and(sql`${searchTerms.term} = any(${sql.placeholder('terms')})`, gt(searchTerms.documentCount, 0)))
    .prepare('list_search_terms'),
);

/** The query's terms that occur in the library, by descending weight. */
export async function getWeightedTerms(db: Database, query: ParsedQuery): Promise<WeightedTerm[]> {
  const frequencies = new Map<string, number>();
  query.terms.forEach((term) => frequencies.set(term, (frequencies.get(term) ?? 0) + 1));
  const rows = await getTermsQuery(db).execute({ terms: [...frequencies.keys(), ...query.phraseTerms] });
  return rows
    .map(({ libraryDocumentCount, ...row }) => {
      const inverseDocumentFrequency = getInverseDocumentFrequency(row.documentCount, libraryDocumentCount);
      return { ...row, weight: inverseDocumentFrequency * Math.sqrt(frequencies.get(row.term) ?? 1) };
    })
    .sort((first, second) => second.weight - first.weight || first.id - second.id);
}
