import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { definePreparedQuery, getOnlyRow } from '../../db/queries.js';
import { practiceAreaEnum, type PracticeArea } from '../../db/schema/columns.js';
import type { MemberSearchQuery } from './schemas.js';

const MAX_WORD_COUNT = 8;
const MIN_TYPO_WORD_LENGTH = 3;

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

/** `tsquery` text for `member_search_terms`. Null matches nothing. */
interface TermQueries {
  exactName: string | null;
  namePrefix: string | null;
  anyField: string | null;
  misspeltName: string | null;
}

// The function that builds the index also splits the search text, so both normalize words alike.
const getWordsQuery = definePreparedQuery((db) =>
  db
    .select({ words: sql<string[]>`words`, jurisdictionWords: sql<string[]>`jurisdiction_words` })
    .from(
      sql`
      split_search_words(${sql.placeholder('query')}) words,
      split_search_words(${sql.placeholder('jurisdiction')}) jurisdiction_words
    `,
    )
    .prepare('split_member_search_words'),
);

const buildPracticeAreaTerm = (area: PracticeArea): string => `'a:${area.toLowerCase().replaceAll(' ', '')}'`;

/** A title on its own stays, because it may be the start of a name: "adv" finds Advani. */
function removeTitles(words: string[]): string[] {
  const nameWords = words.filter((word) => !TITLES.has(word));
  return nameWords.length > 0 ? nameWords : words;
}

const listExactTerms = (word: string): string[] => [`'n:${word}'`];
const listPrefixTerms = (word: string): string[] => [`'n:${word}':*`];

/** Adds the terms of every name that is one edit away from `word`. */
function listTypoTerms(word: string): string[] {
  const characters = [...word];
  if (characters.length < MIN_TYPO_WORD_LENGTH) {
    return listPrefixTerms(word);
  }
  const editTerms = characters.flatMap((character, index) => {
    const replaceCharacters = (count: number, text: string): string =>
      characters.toSpliced(index, count, text).join('');
    const substitution = replaceCharacters(1, '?');
    const insertion = replaceCharacters(0, '?');
    const deletion = replaceCharacters(1, '');
    const transposition = replaceCharacters(2, (characters[index + 1] ?? '') + character);
    return [`'t:${substitution}'`, `'t:${insertion}'`, `'n:${deletion}'`, `'n:${transposition}'`];
  });
  return [...listPrefixTerms(word), ...editTerms];
}

function listAnyFieldTerms(word: string): string[] {
  const areas = practiceAreaEnum.enumValues.filter((area) =>
    area
      .toLowerCase()
      .split(' ')
      .some((areaWord) => areaWord.startsWith(word)),
  );
  return [...listPrefixTerms(word), `'j:${word}':*`, ...areas.map(buildPracticeAreaTerm)];
}

export async function buildTermQueries(
  db: Database,
  { query, jurisdiction, practiceArea }: MemberSearchQuery,
): Promise<TermQueries> {
  const { words, jurisdictionWords } = await getWordsQuery(db).execute({ query, jurisdiction }).then(getOnlyRow);
  const filterTerms = [
    ...jurisdictionWords.slice(0, MAX_WORD_COUNT).map((word) => `'j:${word}'`),
    ...(practiceArea ? [buildPracticeAreaTerm(practiceArea)] : []),
  ];
  if (words.length === 0) {
    return { exactName: null, namePrefix: null, anyField: filterTerms.join(' & ') || null, misspeltName: null };
  }
  const searchWords = removeTitles(words).slice(0, MAX_WORD_COUNT);
  const buildQuery = (listTerms: (word: string) => string[]): string =>
    [...searchWords.map((word) => `(${listTerms(word).join(' | ')})`), ...filterTerms].join(' & ');
  return {
    exactName: buildQuery(listExactTerms),
    namePrefix: buildQuery(listPrefixTerms),
    anyField: buildQuery(listAnyFieldTerms),
    misspeltName: buildQuery(listTypoTerms),
  };
}
