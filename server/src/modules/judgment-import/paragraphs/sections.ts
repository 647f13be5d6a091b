import { joinLines, splitIntoRows, startsListItem } from './blocks.js';
import { endsIntroduction, endsListItem, endsSentence, isUpperCase, type Line } from './lines.js';
import type { Opinion } from './opinions.js';
import type { ParagraphKind } from './types.js';

/** A paragraph or other part of a judgment, of any length. */
export interface Section {
  kind: ParagraphKind;
  blocks: string[];
  label?: string;
  isLabelGenerated?: boolean;
}

const MAX_HEADING_LENGTH = 100;
const MAX_HEADING_LINE_COUNT = 3;
/** Unnumbered text has no printed unit to preserve, so it is split into shorter paragraphs. */
const MAX_GENERATED_PARAGRAPH_LENGTH = 2500;

function isHeading(text: string): boolean {
  if (text.length > MAX_HEADING_LENGTH || /emphasis|^[X* ]+$|\b(?:allowed|dismissed)\b/i.test(text)) {
    return false;
  }
  const isOpenEnded = /[\p{L}\d):?\-–—]$/u.test(text) && !endsListItem(text);
  return (
    /^(?:\(?[A-Z]{1,4}[.)] ?)?\p{Lu}/u.test(text) && (isOpenEnded || (isUpperCase(text) && /\p{Lu}{5}\.$/u.test(text)))
  );
}

/** Counts the lines at the end of a paragraph that are the heading of the next one. */
function countHeadingLines(lines: Line[], minTextLineCount: number): number {
  const textLineCount = Math.max(minTextLineCount, lines.findLastIndex(({ text }) => !isHeading(text)) + 1);
  const lastText = lines[textLineCount - 1]?.text;
  const isTextComplete = lastText === undefined || endsSentence(lastText) || /[)\]]/.test(lastText.slice(-1));
  const count = lines.length - textLineCount;
  return isTextComplete && count > 0 && count <= MAX_HEADING_LINE_COUNT ? count : 0;
}

function buildNumberedSections({ lines, markers }: Opinion, wrapWidth: number | null): Section[] {
  const buildSections = (sectionLines: Line[], labels: Partial<Section>, minTextLineCount: number): Section[] => {
    const textLineCount = sectionLines.length - countHeadingLines(sectionLines, minTextLineCount);
    return [
      { kind: 'body', ...labels, blocks: joinLines(sectionLines.slice(0, textLineCount), wrapWidth) },
      { kind: 'heading', blocks: sectionLines.slice(textLineCount).map(({ text }) => text) },
    ];
  };
  const openingLabels = markers[0]?.number === 2 ? { label: '1', isLabelGenerated: true } : {};
  return [
    ...buildSections(lines.slice(0, markers[0]?.lineIndex), openingLabels, 0),
    ...markers.flatMap(({ lineIndex, label, text }, index) => {
      const next = markers[index + 1];
      const paragraphLines = lines
        .slice(lineIndex, next?.lineIndex)
        .map((line, offset) => (offset === 0 ? { ...line, text } : line))
        .filter((line) => line.text);
      return buildSections(paragraphLines, { label }, next ? 1 : paragraphLines.length);
    }),
  ];
}

/** Numbers the blocks of an unnumbered opinion. Lists and quotations stay with the text that introduces them. */
function buildGeneratedSections({ lines }: Opinion, wrapWidth: number | null): Section[] {
  const groups: string[][] = [];
  for (const block of joinLines(lines, wrapWidth)) {
    const group = groups.at(-1);
    if (group && (startsListItem(block) || /^["“]/.test(block) || endsIntroduction(group.at(-1) ?? ''))) {
      group.push(block);
    } else {
      groups.push([block]);
    }
  }
  let paragraphCount = 0;
  return groups
    .flatMap((group) => splitIntoRows(group.join('\n'), MAX_GENERATED_PARAGRAPH_LENGTH))
    .map((text, index, texts) => {
      if (isUpperCase(text) && isHeading(text) && index < texts.length - 1) {
        return { kind: 'heading', blocks: [text] };
      }
      paragraphCount += 1;
      return { kind: 'body', blocks: [text], label: String(paragraphCount), isLabelGenerated: true };
    });
}

/** Splits an opinion into its paragraphs and headings. */
export function buildOpinionSections(opinion: Opinion, wrapWidth: number | null): Section[] {
  return opinion.markers.length > 0
    ? buildNumberedSections(opinion, wrapWidth)
    : buildGeneratedSections(opinion, wrapWidth);
}
