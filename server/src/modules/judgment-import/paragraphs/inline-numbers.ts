import { endsSentence, type Line } from './lines.js';
import type { Marker } from './markers.js';

interface InlineNumber {
  line: Line;
  /** The offset of the space before the number. */
  offset: number;
  number: number;
}

/** After the last marker no later number confirms the sequence, so it needs this many members. */
const MIN_TRAILING_NUMBER_COUNT = 2;

/** Finds the numbers that stand between two sentences of `line`. */
function findInlineNumbers(line: Line): InlineNumber[] {
  return [...line.text.matchAll(/ (\d{1,4})\.(?= \p{Lu})/gu)]
    .filter(({ index }) => endsSentence(line.text.slice(0, index)) || /[)\]]/.test(line.text.charAt(index - 1)))
    .map((match) => ({ line, offset: match.index, number: Number(match[1]) }));
}

function findMissingNumbers(lines: Line[], marker: Marker, next?: Marker): InlineNumber[] {
  if (next && next.number <= marker.number + 1) {
    return [];
  }
  const candidates = lines.slice(marker.lineIndex, next?.lineIndex).flatMap(findInlineNumbers);
  if (next) {
    return candidates.filter(({ number }) => number > marker.number && number < next.number);
  }
  const sequence = candidates.filter(({ number }, index) => number === marker.number + index + 1);
  return sequence.length >= MIN_TRAILING_NUMBER_COUNT ? sequence : [];
}

/** Starts a line at each number that `markers` lack and that the publisher ran into the previous paragraph. */
export function splitAtMissingNumbers(lines: Line[], markers: Marker[]): Line[] {
  const missingNumbers = markers.flatMap((marker, index) => findMissingNumbers(lines, marker, markers[index + 1]));
  return lines.flatMap((line) => {
    const offsets = missingNumbers.filter((missing) => missing.line === line).map(({ offset }) => offset);
    return [-1, ...offsets].map((offset, index) => ({ ...line, text: line.text.slice(offset + 1, offsets[index]) }));
  });
}
