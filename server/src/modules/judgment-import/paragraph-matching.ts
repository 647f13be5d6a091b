import type { ParsedParagraph } from './paragraphs/types.js';

type ComparableParagraph = Pick<ParsedParagraph, 'label' | 'isLabelGenerated' | 'opinionIndex' | 'text'>;

export type StoredParagraph = ComparableParagraph & { id: string };

/** The share of a stored paragraph's word pairs that its successor must hold. */
const MIN_OVERLAP = 0.6;
/** The same share where the court's number is unchanged, as after a correction. */
const MIN_OVERLAP_WITH_SAME_LABEL = 0.2;
/** A word pair in more paragraphs than this does not nominate them as candidates. */
const MAX_PARAGRAPHS_PER_BIGRAM = 20;

function getWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function getBigrams(text: string): Set<string> {
  const words = ['', ...getWords(text), ''];
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

function getTextKey({ text }: ComparableParagraph): string {
  return getWords(text).join(' ');
}

function getLabelKey({ opinionIndex, label }: ComparableParagraph): string {
  return `${opinionIndex}:${label}`;
}

function hasSameCourtLabel(first: ComparableParagraph, second: ComparableParagraph): boolean {
  const isCourtLabel = first.label !== null && !first.isLabelGenerated && !second.isLabelGenerated;
  return isCourtLabel && getLabelKey(first) === getLabelKey(second);
}

function indexBy<Item>(items: Item[], getKeys: (item: Item) => Iterable<string>): Map<string, Item[]> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = itemsByKey.get(key) ?? [];
      group.push(item);
      itemsByKey.set(key, group);
    }
  }
  return itemsByKey;
}

type Pair = { stored: StoredParagraph; parsed: ComparableParagraph };
type PairFinder = (stored: StoredParagraph[], parsed: ComparableParagraph[]) => Pair[];

function createKeyPairFinder(getKey: (paragraph: ComparableParagraph) => string): PairFinder {
  return (storedParagraphs, parsedParagraphs) => {
    const storedByKey = indexBy(storedParagraphs, (stored) => [getKey(stored)]);
    return parsedParagraphs.flatMap((parsed) => {
      const stored = storedByKey.get(getKey(parsed))?.shift();
      return stored ? [{ stored, parsed }] : [];
    });
  };
}

/** Returns the pairs of similar paragraphs, most similar first. */
const findSimilarPairs: PairFinder = (storedParagraphs, parsedParagraphs) => {
  const candidates = parsedParagraphs.map((parsed) => ({ parsed, bigrams: getBigrams(parsed.text) }));
  const candidatesByBigram = indexBy(candidates, ({ bigrams }) => bigrams);
  return storedParagraphs
    .flatMap((stored) => {
      const storedBigrams = [...getBigrams(stored.text)];
      const groups = storedBigrams.map((bigram) => candidatesByBigram.get(bigram) ?? []);
      const nominees = new Set(groups.filter((group) => group.length <= MAX_PARAGRAPHS_PER_BIGRAM).flat());
      return [...nominees].flatMap(({ parsed, bigrams }) => {
        const sharedCount = storedBigrams.filter((bigram) => bigrams.has(bigram)).length;
        const minOverlap = hasSameCourtLabel(stored, parsed) ? MIN_OVERLAP_WITH_SAME_LABEL : MIN_OVERLAP;
        const similarity = sharedCount / (storedBigrams.length + bigrams.size - sharedCount);
        return sharedCount / storedBigrams.length >= minOverlap ? [{ stored, parsed, similarity }] : [];
      });
    })
    .sort((first, second) => second.similarity - first.similarity);
};

const PAIR_FINDERS = [
  createKeyPairFinder((paragraph) => `${getLabelKey(paragraph)} ${getTextKey(paragraph)}`),
  createKeyPairFinder(getTextKey),
  findSimilarPairs,
];

/** Returns, for each parsed paragraph, the id of the stored paragraph that it succeeds. */
export function matchParagraphIds(
  storedParagraphs: StoredParagraph[],
  parsedParagraphs: ComparableParagraph[],
): (string | undefined)[] {
  const unmatched = new Set(storedParagraphs);
  const ids = new Map<ComparableParagraph, string>();
  for (const findPairs of PAIR_FINDERS) {
    if (unmatched.size === 0) {
      break;
    }
    const remaining = parsedParagraphs.filter((parsed) => !ids.has(parsed));
    for (const { stored, parsed } of findPairs([...unmatched], remaining)) {
      if (unmatched.has(stored) && !ids.has(parsed)) {
        unmatched.delete(stored);
        ids.set(parsed, stored.id);
      }
    }
  }
  return parsedParagraphs.map((parsed) => ids.get(parsed));
}
