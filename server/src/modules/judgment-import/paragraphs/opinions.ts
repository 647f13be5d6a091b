import { splitAtMissingNumbers } from './inline-numbers.js';
import { countCharacters, endsSentence, isProse, type Line } from './lines.js';
import { findMarkers, type Marker } from './markers.js';
import { selectParagraphMarkers } from './numbering.js';
import { findOpinionHeadings, parseStandaloneHeading, type OpinionHeading } from './opinion-headings.js';

export interface Opinion {
  title: string | null;
  lines: Line[];
  /** The court's paragraph numbers, indexed into `lines`. Empty for an unnumbered opinion. */
  markers: Marker[];
  /** The signatures and whatever follows them. */
  endMatter: Line[];
}

const SIGNATURE =
  /^(?:[.…_ -]{4,}[ ,]*(?:C\.?J\.?I?|J)\b|\(?sd\/|Headnotes prepared by|(?:[([][\p{L} .]{3,50}[)\]] |.{0,25}\d{4}\.? )?(?:Judge|Chief Justice|Member ?\(\w+\)|Chairperson)$|[([]Justice [\p{L} .]{3,50}[)\]])/iu;
const RECORD_OF_PROCEEDINGS = /^ITEM NO\b/;
/** A table of contents or an epigraph can put this many lines between a heading and its running text. */
const MAX_LINES_BEFORE_TEXT = 6;
/** `Leave granted.` and the like can precede paragraph 1. */
const MAX_OPENING_LENGTH = 300;
const MAX_USUAL_PARAGRAPH_LENGTH = 8000;

/** Drops the headings that are signatures or attributions, which neither new numbering nor running text follows. */
function confirmHeadings(headings: OpinionHeading[], markers: Marker[], lines: Line[]): OpinionHeading[] {
  return headings.filter(({ lineIndex, isCertain, isInline }, index) => {
    const endIndex = headings[index + 1]?.lineIndex ?? lines.length;
    const nextMarker = markers.find((marker) => marker.lineIndex >= lineIndex && marker.lineIndex < endIndex);
    const previousMarker = markers.findLast((marker) => marker.lineIndex < lineIndex);
    if (nextMarker && nextMarker.number <= Math.min(2, previousMarker?.number ?? 1)) {
      return true;
    }
    const openingEndIndex = Math.min(endIndex, lineIndex + MAX_LINES_BEFORE_TEXT);
    const openingLines = lines.slice(isInline ? lineIndex : lineIndex + 1, openingEndIndex);
    return (isCertain || lineIndex === 0) && openingLines.some(({ text }) => isProse(text));
  });
}

/** True where the numbers belong to a list or a quotation inside an opinion that has no paragraph numbers. */
function isEmbeddedList(markers: Marker[], lines: Line[]): boolean {
  const [first] = markers;
  if (!first) {
    return false;
  }
  const leadingLength = countCharacters(lines.slice(0, first.lineIndex).filter(({ text }) => isProse(text)));
  const unnumberedLength = markers
    .map(({ lineIndex }, index) => countCharacters(lines.slice(lineIndex + 1, markers[index + 1]?.lineIndex)))
    .filter((length, index) => length > MAX_USUAL_PARAGRAPH_LENGTH || index === markers.length - 1)
    .reduce((sum, length) => sum + length, leadingLength);
  const unnumberedShare = unnumberedLength / countCharacters(lines);
  if ((first.isIntroduced && leadingLength > 0) || leadingLength > MAX_USUAL_PARAGRAPH_LENGTH) {
    return unnumberedShare > 0.25;
  }
  const followsUnnumberedFirstParagraph = first.number === 2 && first.score === 1;
  return leadingLength > MAX_OPENING_LENGTH && unnumberedShare > 0.6 && !followsUnnumberedFirstParagraph;
}

/** The index of the first line of the signatures at or after `fromIndex`, or the line count. */
function findEndMatterStart(lines: Line[], fromIndex: number): number {
  for (let index = fromIndex; index < lines.length; index += 1) {
    const text = lines[index]?.text ?? '';
    const isSignature = SIGNATURE.test(text) && /^(?:\P{Ll}|sd)/u.test(text);
    const isJudgeName = parseStandaloneHeading(text) !== undefined;
    if (!isSignature && !isJudgeName) {
      continue;
    }
    // A judge's name, the place and the date can precede the line that identifies a signature.
    const start =
      lines.findLastIndex((line, lineIndex) => lineIndex < index && (isProse(line.text) || endsSentence(line.text))) +
      1;
    const isFollowedByText = lines
      .slice(index + 1, index + 3)
      .some((line) => isProse(line.text) && line.text.length > 50);
    if (!isFollowedByText || /^[.…_]/.test(text)) {
      return index - start <= 3 && start >= fromIndex ? start : index;
    }
  }
  return lines.length;
}

function buildOpinion(
  title: string | null,
  allLines: Line[],
  allMarkers: Marker[],
  startIndex: number,
  endIndex: number,
): Opinion {
  const markers = allMarkers
    .filter(({ lineIndex }) => lineIndex >= startIndex && lineIndex < endIndex)
    .map((marker) => ({ ...marker, lineIndex: marker.lineIndex - startIndex }));
  const lines = allLines.slice(startIndex, endIndex);
  const endMatter = lines.splice(findEndMatterStart(lines, (markers.at(-1)?.lineIndex ?? 0) + 1));
  return { title, lines, markers: isEmbeddedList(markers, lines) ? [] : markers, endMatter };
}

/** Omits the registry's record of proceedings, which follows the signatures and has numbers of its own. */
function omitRecordOfProceedings(lines: Line[]): Line[] {
  const signatureIndex = lines.findLastIndex(({ text }) => /^[.…]/.test(text) && SIGNATURE.test(text));
  const recordIndex = lines.findIndex(({ text }, index) => index > signatureIndex && RECORD_OF_PROCEEDINGS.test(text));
  return signatureIndex >= 0 && recordIndex >= 0 ? lines.slice(0, recordIndex) : lines;
}

function findStructure(lines: Line[], isWrapped: boolean): { headings: OpinionHeading[]; markers: Marker[] } {
  const opinionLines = omitRecordOfProceedings(lines);
  const candidates = findOpinionHeadings(opinionLines);
  const candidateIndexes = candidates.map(({ lineIndex }) => lineIndex);
  const markers = selectParagraphMarkers(findMarkers(opinionLines, isWrapped), candidateIndexes);
  return { headings: confirmHeadings(candidates, markers, opinionLines), markers };
}

/** Splits a numbered opinion wherever its numbering starts again without a heading. */
function splitAtRestarts(opinion: Opinion): Opinion[] {
  const { title, lines, markers, endMatter } = opinion;
  const restart = markers.find(({ number }, index) => number === 1 && (markers[index - 1]?.number ?? 0) > 1);
  if (!restart) {
    return [opinion];
  }
  const remainder = buildOpinion(null, [...lines, ...endMatter], markers, restart.lineIndex, Infinity);
  return [buildOpinion(title, lines, markers, 0, restart.lineIndex), ...splitAtRestarts(remainder)];
}

/** Splits the court's text into its opinions and finds the paragraph numbers of each. */
export function splitOpinions(bodyLines: Line[], author: string | null, isWrapped: boolean): Opinion[] {
  const initialStructure = findStructure(bodyLines, isWrapped);
  const lines = splitAtMissingNumbers(bodyLines, initialStructure.markers);
  const { headings, markers } = lines.length > bodyLines.length ? findStructure(lines, isWrapped) : initialStructure;
  const starts =
    headings[0]?.lineIndex === 0 ? headings : [{ lineIndex: 0, title: author, isInline: true }, ...headings];
  return starts.flatMap(({ lineIndex, title, isInline }, index) => {
    const startIndex = isInline ? lineIndex : lineIndex + 1;
    return splitAtRestarts(buildOpinion(title, lines, markers, startIndex, starts[index + 1]?.lineIndex ?? Infinity));
  });
}
