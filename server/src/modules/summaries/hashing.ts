// The committed weights depend on these exact functions.

/** 30 bits keep a hash a small integer in V8, which is several times faster in sets and arithmetic. */
const HASH_MASK = 2 ** 30 - 1;

/** FNV-1a. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash & HASH_MASK;
}

/** The training reports lack every occurrence of "judgment" and "order", so no feature may contain them. */
export function hashWords(text: string): number[] {
  const words = text
    .toLowerCase()
    .replace(/judgment|order/g, '')
    .replace(/\d+/g, '0')
    .match(/[\p{L}\p{M}]+|0/gu);
  return words?.map(hashText) ?? [];
}

export function hashWordPairs(wordHashes: number[]): number[] {
  return wordHashes.map(
    (hash, index) => (Math.imul(index > 0 ? wordHashes[index - 1]! : 1, 0x9e3779b1) ^ (hash >>> 1)) & HASH_MASK,
  );
}

export function deduplicateHashes(hashes: number[]): number[] {
  const distinctHashes: number[] = [];
  for (const hash of new Int32Array(hashes).sort()) {
    if (hash !== distinctHashes.at(-1)) {
      distinctHashes.push(hash);
    }
  }
  return distinctHashes;
}
