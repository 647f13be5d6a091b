const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
/** Bounds the number of variants of a long word. */
const VARIANT_PREFIX_LENGTH = 8;

function getMaxEditCount(wordLength: number): number {
  return [MIN_LENGTH_FOR_ONE_EDIT, MIN_LENGTH_FOR_TWO_EDITS].filter((minLength) => wordLength >= minLength).length;
}

function deleteCharacters(characters: string[], maxDeletionCount: number): string[] {
  const shorterVariants =
    maxDeletionCount > 0
      ? characters.flatMap((_, index) => deleteCharacters(characters.toSpliced(index, 1), maxDeletionCount - 1))
      : [];
  return [characters.join(''), ...shorterVariants];
}

/** The lookup keys of the symmetric delete algorithm (SymSpell): two spelling variants share at least one. */
export function getDeletionVariants(word: string): string[] {
  return [...new Set(deleteCharacters([...word].slice(0, VARIANT_PREFIX_LENGTH), getMaxEditCount(word.length)))];
}

export function isSpellingVariant(first: string, second: string): boolean {
  return isWithinEditDistance(first, second, getMaxEditCount(Math.max(first.length, second.length)));
}

/** Whether at most `maxEditCount` insertions, deletions, substitutions or transpositions make the words equal. */
function isWithinEditDistance(first: string, second: string, maxEditCount: number): boolean {
  if (first === second) {
    return true;
  }
  if (maxEditCount === 0 || Math.abs(first.length - second.length) > maxEditCount) {
    return false;
  }
  if (first[0] === second[0]) {
    return isWithinEditDistance(first.slice(1), second.slice(1), maxEditCount);
  }
  const isWithinAfterEdit = (firstOffset: number, secondOffset: number): boolean =>
    isWithinEditDistance(first.slice(firstOffset), second.slice(secondOffset), maxEditCount - 1);
  const isTransposed = first[0] === second[1] && first[1] === second[0];
  return (
    isWithinAfterEdit(1, 1) ||
    isWithinAfterEdit(1, 0) ||
    isWithinAfterEdit(0, 1) ||
    (isTransposed && isWithinAfterEdit(2, 2))
  );
}
