const HASH_SEEDS = [0x811c9dc5, 0x9e3779b9];
const FNV_PRIME = 0x01000193;

/** FNV-1a, reduced to a non-negative PostgreSQL integer. */
function hashText(text: string, seed: number): number {
  let hash = seed;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 1;
}

/** The hashes of each pair of consecutive words. */
export function getWordPairHashes(words: string[]): number[] {
  const hashes: number[] = [];
  for (let index = 1; index < words.length; index += 1) {
    for (const seed of HASH_SEEDS) {
      hashes.push(hashText(words[index] ?? '', hashText(words[index - 1] ?? '', seed)));
    }
  }
  return hashes;
}

/** A Bloom filter of one byte per word pair, in the bit order of PostgreSQL's `get_bit`. */
export function buildPhraseFilter(hashes: number[]): Buffer {
  const filter = Buffer.alloc(1 + hashes.length / HASH_SEEDS.length);
  for (const hash of hashes) {
    const bitIndex = hash % (filter.length * 8);
    const byteIndex = Math.floor(bitIndex / 8);
    filter[byteIndex] = (filter[byteIndex] ?? 0) | (1 << (bitIndex % 8));
  }
  return filter;
}
