import { endsSentence, type Line } from './lines.js';
import type { Marker } from './markers.js';

const MAX_MISSING_NUMBER_COUNT = 5;

/** Splits `text` before each of `numbers` that stands between two sentences. */
function splitBeforeNumbers(text: string, numbers: number[]): string[] {
  const matches = [...text.matchAll(new RegExp(` (?=(?:${numbers.join('|')})\\. \\p{Lu})`, 'gu'))];
  const spaceIndexes = matches
    .map(({ index }) => index)
    .filter((index) => endsSentence(text.slice(0, index)) || /[)\]]/.test(text.charAt(index - 1)));
  return [-1, ...spaceIndexes].map((spaceIndex, index) => text.slice(spaceIndex + 1, spaceIndexes[index]));
}

/** Starts a line at each number that `markers` skip and that the publisher ran into the previous paragraph. */
export function splitAtMissingNumbers(lines: Line[], markers: Marker[]): Line[] {
  const missingNumbersByLine = new Map<Line, number[]>();
  for (const [index, marker] of markers.entries()) {
    const next = markers[index + 1] ?? marker;
    const missingCount = next.number - marker.number - 1;
    if (missingCount > 0 && missingCount <= MAX_MISSING_NUMBER_COUNT) {
      const numbers = Array.from({ length: missingCount }, (_, offset) => marker.number + offset + 1);
      lines.slice(marker.lineIndex, next.lineIndex).forEach((line) => missingNumbersByLine.set(line, numbers));
    }
  }
  return lines.flatMap((line) => {
    const numbers = missingNumbersByLine.get(line);
    return numbers ? splitBeforeNumbers(line.text, numbers).map((text) => ({ ...line, text })) : [line];
  });
}
