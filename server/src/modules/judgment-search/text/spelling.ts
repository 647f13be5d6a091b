/** `word` and each result of deleting one of its characters. */
export function getDeletionVariants(word: string): string[] {
  const characters = [...word];
  return [word, ...characters.map((_, index) => characters.toSpliced(index, 1).join(''))];
}

/** Whether at most `maxEditCount` insertions, deletions, substitutions or transpositions make the words equal. */
export function isWithinEditDistance(first: string, second: string, maxEditCount: number): boolean {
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
