import { findCitations } from '../../citations/parser.js';
import type { ParsedParagraph } from '../paragraphs/types.js';

const EQUIVALENT_CITATIONS = /^Equivalent citations:((?:.*\n(?!\w+:)(?=.*\d)(?!.*\p{Ll}))*.*)/mu;
/** What a line may hold beside the judgment's own citations. */
const CITATION_LABEL = /neutral citation(?: n(?:umber|o))?|citation|ncn?|(?:non\W*)?reportable|[^\p{L}\d]/giu;
/** Further down, a citation on a line of its own can be a footnote. */
const MAX_HEADER_LINE_COUNT = 30;

/** The text before the headnote and the first opinion. */
export function getFrontMatter(paragraphs: ParsedParagraph[]): string {
  const endIndex = paragraphs.findIndex(({ kind }) => kind !== 'front_matter');
  return paragraphs
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .map(({ text }) => text)
    .join('\n');
}

function findStandaloneCitations(line: string): string[] {
  const citations = findCitations(line).map(({ start, end }) => line.slice(start, end));
  const otherText = citations.reduce((text, citation) => text.replace(citation, ''), line);
  return otherText.replace(CITATION_LABEL, '') ? [] : citations;
}

/** Finds the citations that `frontMatter` gives for the judgment itself, the court's own first. */
export function findOwnCitations(frontMatter: string): string[] {
  const [equivalentsBlock = '', equivalents = ''] = EQUIVALENT_CITATIONS.exec(frontMatter) ?? [];
  const [headerText = ''] = frontMatter.replace(equivalentsBlock, '').split(/^CITATOR INFO/m);
  const citations = [
    ...headerText.split('\n').slice(0, MAX_HEADER_LINE_COUNT).flatMap(findStandaloneCitations),
    ...equivalents.split(',').map((citation) => citation.replaceAll('\n', ' ').trim()),
  ];
  return [...new Set(citations)].filter((citation) => /\d/.test(citation) && /\p{L}/u.test(citation));
}
