import { DomUtils, parseDocument } from 'htmlparser2';
import { decodeText, type SourceDocument } from './document.js';
import { convertMarkupToText, indentBlock, type MarkupElement } from './markup.js';
import { convertPagesToDocument } from './page-layout.js';
import type { TextRun } from './printed-lines.js';

const OMITTED_ELEMENT = /^(?:head|title|script|style|noscript|template|nav|button|select|svg)$/;
const BLOCK_ELEMENT =
  /^(?:p|div|h[1-6]|br|hr|pre|tr|table|ol|ul|d[ltd]|section|article|main|header|footer|aside|center|address)$/;
const CHARSET_DECLARATION = /<meta[^>]+charset=["']?([\w-]+)/i;
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const DEFAULT_FONT_SIZE = 12;

/** The label that a browser draws before a list item. */
function getListItemLabel(item: MarkupElement): string {
  const list = item.parent;
  if (!list || !('attribs' in list) || list.name !== 'ol') {
    return '';
  }
  const items = DomUtils.getElementsByTagName('li', list.children, false);
  const number = items
    .slice(0, items.indexOf(item) + 1)
    .reduce((previous, { attribs }) => Number(attribs.value ?? previous + 1), Number(list.attribs.start ?? 1) - 1);
  switch (list.attribs.type?.toLowerCase()) {
    case 'a':
      return `(${(number + 9).toString(36)}) `;
    case 'i':
      return `(${'x'.repeat(number / 10)}${ROMAN_UNITS[number % 10]}) `;
    default:
      return `${number}. `;
  }
}

function formatElement(element: MarkupElement, content: string): string {
  const { name } = element;
  if (OMITTED_ELEMENT.test(name)) {
    return '';
  }
  if (name === 'li') {
    const [firstLine, ...otherLines] = content.trim().split('\n');
    return `\n${getListItemLabel(element)}${firstLine}\n${indentBlock(otherLines.join('\n'))}\n`;
  }
  if (name === 'blockquote') {
    return `\n${indentBlock(content)}\n`;
  }
  if (name === 'td' || name === 'th') {
    return `${content.trim()} `;
  }
  return BLOCK_ELEMENT.test(name) ? `\n${content}\n` : content;
}

function getStyleLength({ attribs }: MarkupElement, property: string): number | undefined {
  const value = new RegExp(`(?:^|;)\\s*${property}:\\s*([\\d.]+)p[tx]`).exec(attribs.style ?? '')?.[1];
  return value === undefined ? undefined : Number(value);
}

function isPositionedLine(element: MarkupElement): boolean {
  return (
    element.name === 'p' &&
    getStyleLength(element, 'top') !== undefined &&
    getStyleLength(element, 'left') !== undefined
  );
}

function convertToTextRun(element: MarkupElement): TextRun {
  return {
    text: DomUtils.textContent(element),
    left: getStyleLength(element, 'left') ?? 0,
    baseline: getStyleLength(element, 'top') ?? 0,
    width: 0,
    fontSize: getStyleLength(element, 'line-height') ?? DEFAULT_FONT_SIZE,
  };
}

export function readHtml(bytes: Uint8Array): SourceDocument {
  const declaredEncoding = CHARSET_DECLARATION.exec(decodeText(bytes.subarray(0, 2048), 'latin1'))?.[1];
  const { children } = parseDocument(decodeText(bytes, declaredEncoding));
  const paragraphs = DomUtils.getElementsByTagName('p', children);
  // A PDF converter writes one container for each page and one positioned element for each printed line.
  if (paragraphs.length > 0 && paragraphs.every(isPositionedLine)) {
    const pages = [...new Set(paragraphs.map(({ parent }) => parent))];
    return convertPagesToDocument(
      pages.map((page) => paragraphs.filter(({ parent }) => parent === page).map(convertToTextRun)),
    );
  }
  // Browsers draw a soft hyphen only at a line break.
  return { text: convertMarkupToText(children, formatElement).replace(/(?<=\p{Ll})\u00AD(?=\p{Ll})/gu, '') };
}
