import { DomUtils, parseDocument } from 'htmlparser2';
import { FOOTNOTES_HEADING } from '../paragraphs/footnotes.js';
import { decodeText, type JudgmentMetadata, type SourceDocument } from './document.js';
import { convertMarkupToText, indentBlock, type MarkupElement, type MarkupNode } from './markup.js';

const BLOCK_ELEMENT = /^(?:p|block|heading|subheading|crossHeading|listIntroduction|tocItem|tr|br|eol)$/;
const NESTED_ELEMENT = /^(?:embeddedStructure|quotedStructure|subparagraph|blockList|list)$/;

function getLocalName({ name }: MarkupElement): string {
  return name.slice(name.indexOf(':') + 1);
}

function findElements(localName: string, nodes: MarkupNode[] = []): MarkupElement[] {
  return DomUtils.findAll((element) => getLocalName(element) === localName, nodes);
}

function formatElement(element: MarkupElement, content: string): string {
  const name = getLocalName(element);
  if (name === 'meta') {
    return '';
  }
  if (name === 'authorialNote') {
    return `[${element.attribs.marker ?? '*'}]`;
  }
  if (name === 'num' || name === 'td' || name === 'th') {
    return `${content.trim().replace(/^\d+$/, name === 'num' ? '$&.' : '$&')} `;
  }
  if (NESTED_ELEMENT.test(name)) {
    return `\n${indentBlock(content)}\n`;
  }
  // No line break precedes a block, so a `num` stays on the first line of its content.
  return BLOCK_ELEMENT.test(name) ? `${content}\n` : content;
}

function readMetadata({ children }: MarkupElement): JudgmentMetadata {
  const work = findElements('FRBRWork', children)[0]?.children;
  const courtId = findElements('FRBRauthor', work)[0]?.attribs.href?.slice(1);
  const court = findElements('TLCOrganization', children).find(({ attribs }) => attribs.eId === courtId);
  // Publishers write a placeholder date, named `dummy` or `unknown`, when they have none.
  const date = findElements('FRBRdate', work).find(({ attribs }) => !/dummy|unknown/i.test(attribs.name ?? ''));
  const [citation] = [...findElements('cite', children), ...findElements('neutralCitation', children)];
  return {
    title:
      findElements('FRBRname', work)[0]?.attribs.value ??
      findElements('FRBRalias', work).find(({ attribs }) => attribs.name === 'title')?.attribs.value,
    court: court?.attribs.showAs,
    decidedOn: date?.attribs.date?.slice(0, 10),
    citation: citation && DomUtils.textContent(citation).trim(),
  };
}

export function readAkomaNtoso(bytes: Uint8Array): SourceDocument {
  const xml = decodeText(bytes);
  const [root] = findElements('akomaNtoso', parseDocument(xml, { xmlMode: true }).children);
  const [judgment] = findElements('judgment', root?.children);
  if (!judgment) {
    throw new Error('Expected an Akoma Ntoso document with a <judgment> element');
  }
  if (!/<\/(?:\w+:)?akomaNtoso\s*>/.test(xml)) {
    throw new Error('The XML is truncated: </akomaNtoso> is missing');
  }
  const footnotes = findElements('authorialNote', judgment.children).map(
    ({ attribs, children }) => `[${attribs.marker ?? '*'}] ${convertMarkupToText(children, formatElement)}`,
  );
  const text = convertMarkupToText(judgment.children, formatElement);
  return {
    text: footnotes.length > 0 ? [text, FOOTNOTES_HEADING, ...footnotes].join('\n') : text,
    metadata: readMetadata(judgment),
  };
}
