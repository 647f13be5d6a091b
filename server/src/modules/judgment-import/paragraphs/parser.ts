import { joinDisplayLines, joinLines, splitIntoRows } from './blocks.js';
import { FOOTNOTES_HEADING, separateFootnotes } from './footnotes.js';
import { measureWrapWidth, splitLines, type Line } from './lines.js';
import { splitHeadingFromNumber } from './opinion-headings.js';
import { splitOpinions } from './opinions.js';
import { removePageArtifacts } from './page-artifacts.js';
import { splitPreamble } from './preamble.js';
import { removeReportHeaders } from './report-headers.js';
import { buildOpinionSections, type Section } from './sections.js';
import { removeSignatureStamps } from './signature-stamps.js';
import type { ParsedParagraph } from './types.js';

/** The spaces at which publishers run separate elements into one line. */
const ELEMENT_BOUNDARY = new RegExp(
  ` (?:${[
    '(?<=^(?:J U D G M E N T|JUDGMENT|O R D E R) )(?=.{1,60}\\bC?J\\b)',
    '(?<=^The (?:following )?Judge?ments? (?:of the Court )?w\\w{2,3} delivered (?:by )?)(?=[A-Z]{3})',
    '(?<=[\\w)]\\.? )(?=[.…]{5,100} ?(?:CJI|J)\\b)',
    '(?<=^[.…]{5,100} ?J\\.? \\([^()]{3,50}\\) )',
  ].join('|')})`,
);

function splitMergedElements(line: Line): Line[] {
  return line.text
    .split(ELEMENT_BOUNDARY)
    .flatMap(splitHeadingFromNumber)
    .map((text) => ({ ...line, text }));
}

function buildRows(section: Section, opinionIndex: number, opinionTitle: string | null): ParsedParagraph[] {
  const { kind, blocks, label = null, isLabelGenerated = false } = section;
  return splitIntoRows(blocks.join('\n')).map((text, index) => ({
    kind,
    label,
    isLabelGenerated,
    isContinuation: index > 0,
    opinionIndex,
    opinionTitle,
    text,
  }));
}

/** Splits a judgment's text into the rows that the reader shows. */
export function parseParagraphs(text: string): ParsedParagraph[] {
  const { lines: pageLines, footnotes } = separateFootnotes(splitLines(removeReportHeaders(text)));
  const lines = removePageArtifacts(removeSignatureStamps(pageLines)).flatMap(splitMergedElements);
  const wrapWidth = measureWrapWidth(lines);
  const { frontMatter, headnote, appearances, body, author } = splitPreamble(lines);
  const preamble: Section[] = [
    { kind: 'front_matter', blocks: joinDisplayLines(frontMatter) },
    { kind: 'headnote', blocks: joinLines(headnote, wrapWidth && measureWrapWidth(headnote)) },
    { kind: 'front_matter', blocks: joinDisplayLines(appearances) },
  ];
  const notes: Section[] =
    footnotes.length > 0 ? [{ kind: 'end_matter', blocks: [FOOTNOTES_HEADING, ...footnotes] }] : [];
  return splitOpinions(body, author, wrapWidth !== null).flatMap((opinion, index, opinions) => {
    const sections: Section[] = [
      ...(index === 0 ? preamble : []),
      ...buildOpinionSections(opinion, wrapWidth),
      { kind: 'end_matter', blocks: joinDisplayLines(opinion.endMatter) },
      ...(index === opinions.length - 1 ? notes : []),
    ];
    return sections.flatMap((section) => buildRows(section, index, opinion.title));
  });
}
