import { findEndMatterStart, omitRecordOfProceedings } from './end-matter.js';
import { splitAtMissingNumbers } from './inline-numbers.js';
import { countCharacters, isProse, type Line } from './lines.js';
import { findMarkers, type Marker } from './markers.js';
import { selectParagraphMarkers } from './numbering.js';
import { findOpinionHeadings, type OpinionHeading } from './opinion-headings.js';

export interface Opinion {
  title: string | null;
  lines: Line[];
  /** The court's paragraph numbers, indexed into `lines`. Empty for an unnumbered opinion. */
  markers: Marker[];
  /** The signatures and whatever follows them. */
  endMatter: Line[];
}

/** A table of contents or an epigraph can put this many lines between a heading and its running text. */
const MAX_LINES_BEFORE_TEXT = 6;
/** `Leave granted.` and the like can precede paragraph 1. */
const MAX_OPENING_LENGTH = 300;
const MAX_USUAL_PARAGRAPH_LENGTH = 8000;
/** The share of a numbered opinion that can lie before its first number, after its last or in overlong paragraphs. */
const MAX_UNNUMBERED_SHARE = 0.6;
const MAX_UNNUMBERED_SHARE_OF_LIKELY_LIST = 0.25;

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
    return unnumberedShare > MAX_UNNUMBERED_SHARE_OF_LIKELY_LIST;
  }
  const followsUnnumberedFirstParagraph = first.number === 2 && first.score === 1;
  return (
    leadingLength > MAX_OPENING_LENGTH && unnumberedShare > MAX_UNNUMBERED_SHARE && !followsUnnumberedFirstParagraph
  );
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
