import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { definePreparedQuery, getOnlyRow } from '../../db/queries.js';
import { practiceAreaEnum, type PracticeArea } from '../../db/schema/columns.js';
import type { MemberSearchQuery } from './schemas.js';

const MAX_WORD_COUNT = 8;

const TITLES = new Set([
  'adv',
  'advocate',
  'dr',
  'esq',
  'justice',
  'miss',
  'mr',
  'mrs',
  'ms',
  'prof',
  'senior',
  'shri',
  'smt',
  'sr',
  'अधिवक्ता',
  'श्री',
  'श्रीमती',
]);

interface SearchWord {
  text: string;
  typoVariants: string[];
}

/** `tsquery` text for `member_search_terms`. Null matches nothing. */
interface TermQueries {
  exactName: string | null;
  namePrefix: string | null;
  anyField: string | null;
  misspeltName: string | null;
}

// The database splits the search text with the functions that build the index, so both normalize words alike.
const getWordsQuery = definePreparedQuery((db) =>
  db
    .select({
      words: sql<SearchWord[]>`coalesce(
        json_agg(json_build_object('text', word, 'typoVariants', array(select list_typo_variants(word)))), '[]'
      )`,
      jurisdictionWords: sql<string[]>`split_search_words(${sql.placeholder('jurisdiction')})`,
    })
    .from(sql`unnest(split_search_words(${sql.placeholder('query')})) word`)
    .prepare('split_member_search_words'),
);

const buildPracticeAreaTerm = (area: PracticeArea): string => `'a:${area.toLowerCase().replaceAll(' ', '')}'`;

/** A title on its own stays, because it may be the start of a name: "adv" finds Advani. */
function removeTitles(words: SearchWord[]): SearchWord[] {
  const nameWords = words.filter(({ text }) => !TITLES.has(text));
  return nameWords.length > 0 ? nameWords : words;
}

const listExactTerms = ({ text }: SearchWord): string[] => [`'n:${text}'`];
const listPrefixTerms = ({ text }: SearchWord): string[] => [`'n:${text}':*`];

function listTypoTerms(word: SearchWord): string[] {
  return [...listPrefixTerms(word), ...word.typoVariants.map((variant) => `'t:${variant}'`)];
}

function listAnyFieldTerms(word: SearchWord): string[] {
  const areas = practiceAreaEnum.enumValues.filter((area) =>
    area
      .toLowerCase()
      .split(' ')
      .some((areaWord) => areaWord.startsWith(word.text)),
  );
  return [...listPrefixTerms(word), `'j:${word.text}':*`, ...areas.map(buildPracticeAreaTerm)];
}

export async function buildTermQueries(
  db: Database,
  { query, jurisdiction, practiceArea }: MemberSearchQuery,
): Promise<TermQueries> {
  const { words, jurisdictionWords } = await getWordsQuery(db).execute({ query, jurisdiction }).then(getOnlyRow);
  const filterTerms = [
    ...jurisdictionWords.map((word) => `'j:${word}'`),
    ...(practiceArea ? [buildPracticeAreaTerm(practiceArea)] : []),
  ];
  if (words.length === 0) {
    return { exactName: null, namePrefix: null, anyField: filterTerms.join(' & ') || null, misspeltName: null };
  }
  const searchWords = removeTitles(words).slice(0, MAX_WORD_COUNT);
  const buildQuery = (listTerms: (word: SearchWord) => string[]): string =>
    [...searchWords.map((word) => `(${listTerms(word).join(' | ')})`), ...filterTerms].join(' & ');
  return {
    exactName: buildQuery(listExactTerms),
    namePrefix: buildQuery(listPrefixTerms),
    anyField: buildQuery(listAnyFieldTerms),
    misspeltName: buildQuery(listTypoTerms),
  };
}
