import { endsIntroduction, endsListItem, endsSentence, isProse, isUpperCase, type Line } from './lines.js';
import { findQuotedLines } from './quotations.js';

/** A number at the start of a line. It can number a paragraph, a list item, a quotation or nothing at all. */
export interface Marker {
  lineIndex: number;
  indent: number;
  style: MarkerStyle;
  /** As printed, such as `12` or `12A`. */
  label: string;
  number: number;
  /** The line without the number. */
  text: string;
  /** True for the first marker of a list or a quotation. */
  isIntroduced: boolean;
  isQuoted: boolean;
  /** The evidence, at most 1, that the marker starts one of the court's paragraphs. */
  score: number;
}

type MarkerStyle = 'period' | 'parenthesis' | 'parentheses' | 'brackets' | 'bare';
type ParsedMarker = Pick<Marker, 'style' | 'label' | 'number' | 'text'>;

const MARKER_PATTERNS: [MarkerStyle, RegExp][] = [
  ['period', /^(?:Para(?:graph)? |¶ ?)?([\d०-९]{1,4}(?:-?[A-D](?=\. ))?) ?\.(?![\d.]|\s\d{1,2}\. ?\d)[-)]? ?/],
  // `4.1` opens paragraph 4 where the court prints no `4.` of its own, and stays in the text.
  ['period', /^(?=(\d{1,3})\.[01]\.?(?: [^\p{Ll}\d]|$))/u],
  ['parenthesis', /^(\d{1,4})[)\]] ?/],
  ['parentheses', /^\((\d{1,3})\)\.? ?/],
  ['brackets', /^\[(\d{1,3})\]\.? ?/],
  ['bare', /^(?:¶ ?)?(\d{1,3})[,:]? (?=["“]?\p{Lu})/u],
];

const FOOTNOTE_VOCABULARY = /\b(?:ibid|supra|at (?:page|para)|SCC|AIR)\b|^see /i;

/** The score of a marker that is selected only to complete a sequence. */
export const NESTED_SCORE = -0.001;
const WEAK_SCORE = 0.3;
export const PLAUSIBLE_SCORE = 0.7;
const DEVANAGARI_ZERO = 0x966;

export function parseMarker(lineText: string): ParsedMarker | undefined {
  for (const [style, pattern] of MARKER_PATTERNS) {
    const [prefix = '', label] = pattern.exec(lineText) ?? [];
    if (label) {
      const digits = label.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
      const number = parseInt(digits, 10);
      return number > 0
        ? { style, label: label.replace(/^0+/, ''), number, text: lineText.slice(prefix.length) }
        : undefined;
    }
  }
  return undefined;
}

/** True for a sentence that leads into a list, and for the ellipsis that opens an extract. A heading is neither. */
function isIntroduction(text: string): boolean {
  return /^["“][.…x* ]*$/.test(text) || (endsIntroduction(text) && (isProse(text) || /^\p{Ll}/u.test(text)));
}

/** Scores a marker from the text on both sides of it. */
function scoreContext(
  { style, text }: ParsedMarker,
  previousText: string,
  followingText: string,
  isWrapped: boolean,
): number {
  const isMidSentence = isWrapped && isProse(previousText) && !endsSentence(previousText);
  const isReference = /\b(?:articles?|sections?|rules?|paragraphs?|paras?|page|nos?\.|arts?\.)$/i.test(
    previousText.slice(-12),
  );
  const isInSentence = isWrapped ? isReference || /^\p{Ll}/u.test(followingText) : isReference && isProse(previousText);
  if (isInSentence || endsListItem(previousText)) {
    return NESTED_SCORE;
  }
  if (style === 'bare') {
    const isLikeFootnote = FOOTNOTE_VOCABULARY.test(followingText.slice(0, 150));
    const isSentence = isProse(followingText) || (endsSentence(text) && !isLikeFootnote);
    const score = isLikeFootnote ? WEAK_SCORE : PLAUSIBLE_SCORE;
    return isSentence && !isMidSentence ? score : NESTED_SCORE;
  }
  if (!isProse(followingText)) {
    return (endsSentence(text) || endsIntroduction(text)) && !isUpperCase(text) ? PLAUSIBLE_SCORE : WEAK_SCORE;
  }
  return isMidSentence || style === 'parentheses' ? PLAUSIBLE_SCORE : 1;
}

/** Finds every line that starts with a number. */
export function findMarkers(lines: Line[], isWrapped: boolean): Marker[] {
  const quotedLines = findQuotedLines(lines);
  return lines.flatMap((line, lineIndex) => {
    const unquotedText = line.text.replace(/^["“'‘―]+ ?/, '');
    const marker = parseMarker(unquotedText);
    if (!marker) {
      return [];
    }
    const previousText = lines[lineIndex - 1]?.text ?? '';
    const leadingText = isUpperCase(previousText) ? (lines[lineIndex - 2]?.text ?? '') : previousText;
    const isIntroduced = unquotedText !== line.text || isIntroduction(leadingText);
    const followingText =
      isWrapped || !marker.text ? `${marker.text} ${lines[lineIndex + 1]?.text ?? ''}` : marker.text;
    const isQuoted = unquotedText !== line.text || quotedLines.has(line);
    const isSubparagraph = marker.text === unquotedText;
    const score = Math.min(
      scoreContext(marker, previousText, followingText.trim(), isWrapped),
      isIntroduced || isSubparagraph ? WEAK_SCORE : 1,
      isQuoted ? NESTED_SCORE : 1,
    );
    return [{ ...marker, lineIndex, indent: line.indent, isIntroduced, isQuoted, score }];
  });
}
