/** A `tsvector` keeps 256 positions per word, so it loses none in a passage of this length. */
export const MAX_PASSAGE_WORD_COUNT = 250;
/** Consecutive passages of a paragraph share this many words, so a phrase of this length is whole in one. */
export const PASSAGE_OVERLAP_WORD_COUNT = 32;
export const TITLE_PASSAGE_INDEX = 0;

const POSITION_BYTE_LENGTH = 4;

export function getPosition(passageIndex: number, wordIndex: number): number {
  return passageIndex * MAX_PASSAGE_WORD_COUNT + wordIndex;
}

export function getPassageIndex(position: number): number {
  return Math.floor(position / MAX_PASSAGE_WORD_COUNT);
}

export function encodePositions(positions: number[]): Buffer {
  const buffer = Buffer.allocUnsafe(positions.length * POSITION_BYTE_LENGTH);
  positions.forEach((position, index) => buffer.writeUInt32BE(position, index * POSITION_BYTE_LENGTH));
  return buffer;
}

export function decodePositions(buffer: Buffer): number[] {
  const positions: number[] = [];
  for (let offset = 0; offset < buffer.length; offset += POSITION_BYTE_LENGTH) {
    positions.push(buffer.readUInt32BE(offset));
  }
  return positions;
}
