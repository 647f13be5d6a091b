import type { ParsedParagraph } from './types.js';

/** Splits a judgment's text into the rows that the reader shows. */
export function parseParagraphs(text: string): ParsedParagraph[] {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const isNumbered = lines.some((line) => line.startsWith('1. '));
  const paragraphs: ParsedParagraph[] = [];
  let opinion: Pick<ParsedParagraph, 'opinionIndex' | 'opinionTitle'> = { opinionIndex: 0, opinionTitle: null };
  let lastNumber = 0;
  for (const line of lines) {
    const defaults = { label: null, isLabelGenerated: false, isContinuation: false, ...opinion };
    const marker = `${lastNumber + 1}. `;
    const previous = paragraphs.at(-1);
    if (/^[A-Z][\w. ]{2,40}, (?:C\.)?J\.(?: \(\w+\))?$/.test(line)) {
      opinion = { opinionIndex: opinion.opinionIndex + (lastNumber > 0 ? 1 : 0), opinionTitle: line };
      lastNumber = 0;
    } else if (!isNumbered || line.startsWith(marker)) {
      lastNumber += 1;
      const body = isNumbered ? line.slice(marker.length) : line;
      paragraphs.push({
        ...defaults,
        kind: 'body',
        label: String(lastNumber),
        isLabelGenerated: !isNumbered,
        text: body,
      });
    } else if (previous?.kind === 'body') {
      previous.text += `\n${line}`;
    } else {
      paragraphs.push({ ...defaults, kind: 'front_matter', text: line });
    }
  }
  return paragraphs;
}
