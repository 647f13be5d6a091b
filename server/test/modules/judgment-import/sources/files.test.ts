import { describe, expect, it } from 'vitest';
import { createPdf } from '../../../../dev/seed/pdf.js';
import { parseParagraphs } from '../../../../src/modules/judgment-import/paragraphs/parser.js';
import { readDocumentRecord } from '../../../../src/modules/judgment-import/sources/files.js';
import { writeTemporaryFile } from '../../../support/judgment-files.js';

const METADATA = {
  title: 'Asha Stores v. Port Board',
  court: 'Sample Court',
  decidedOn: '2021-05-04',
  citation: '2021 SMPL 77',
};
const HEADER = ['Sample Court', '2021 SMPL 77', 'Asha Stores v. Port Board', 'Decided on: 4 May 2021', 'JUDGMENT'];
const BODY = ['1. Leave granted.', '2. The appeal is allowed.'];

function buildHtml(body: string) {
  return `<html><head><script>run()</script></head><body><nav>Home</nav><p>${HEADER.join('<br>')}</p>${body}</body></html>`;
}

function buildXmlParagraph(number: string, content: string) {
  return `<paragraph>\n<num>${number}</num>\n<content>\n${content}</content></paragraph>`;
}

function buildXml(...paragraphs: string[]) {
  return `<akomaNtoso><judgment><meta>
    <FRBRWork><FRBRdate date="2021-05-04" name="judgment"/><FRBRauthor href="#court"/><FRBRname value="${METADATA.title}"/></FRBRWork>
    <TLCOrganization eId="court" showAs="Sample Court"/></meta>
    <header><p><neutralCitation>2021 SMPL 77</neutralCitation></p></header>
    <judgmentBody>${paragraphs.map((content, index) => buildXmlParagraph(`${index + 1}.`, content)).join('')}</judgmentBody>
  </judgment></akomaNtoso>`;
}

async function readDocument(name: string, content: string | Buffer) {
  const record = await readDocumentRecord(await writeTemporaryFile(name, content));
  const body = parseParagraphs(record.text).filter(({ kind }) => kind === 'body');
  return { ...record, body: body.map(({ label, text }) => `${label}. ${text}`) };
}

it.each([
  ['judgment.txt', `\uFEFF${[...HEADER, ...BODY].join('\r\n')}`],
  ['judgment.PDF', createPdf(HEADER[0], [...HEADER.slice(1), ...BODY])],
  ['judgment.html', buildHtml('<p>1.&nbsp;Leave\n<b>granted</b>.</p><p>2. The appeal is allowed.</p>')],
  ['judgment.xml', buildXml('<p>Leave <i>granted</i>.</p>', '<p>The appeal is allowed.</p>')],
])('reads the fields and paragraphs of %s', async (name, content) => {
  expect(await readDocument(name, content)).toMatchObject({ ...METADATA, body: BODY });
});

describe('markup', () => {
  it('numbers the items of HTML lists as a browser does', async () => {
    const html = buildHtml(
      '<ol><li>We ask:<ol type="i"><li>Was it served?</li></ol></li></ol><ol start="2"><li><p>It was.</p></li></ol>',
    );

    expect((await readDocument('judgment.html', html)).body).toEqual(['1. We ask:\n(i) Was it served?', '2. It was.']);
  });

  it('decodes HTML in the encoding that it declares', async () => {
    const html = Buffer.from(`<meta charset="iso-8859-1">${buildHtml('<p>1. The fine is £5.</p>')}`, 'latin1');

    expect((await readDocument('judgment.html', html)).body).toEqual(['1. The fine is £5.']);
  });

  it.each([
    ['judgment.html', buildHtml('<p>1. The tribunal said:</p><blockquote><p>2. It is late.</p></blockquote>')],
    [
      'judgment.xml',
      buildXml(
        `<p>The tribunal said:</p><embeddedStructure>${buildXmlParagraph('2.', '<p>It is late.</p>')}</embeddedStructure>`,
      ),
    ],
  ])('keeps a quoted paragraph of %s inside the one that quotes it', async (name, content) => {
    expect((await readDocument(name, content)).body).toEqual(['1. The tribunal said:\n2. It is late.']);
  });
});

it.each([
  [
    'bare.txt',
    BODY.join('\n'),
    'Cannot determine title (supply it with --title), court (supply it with --court), decidedOn',
  ],
  ['dates.txt', ['Decided on: 5 May 2021', ...HEADER, ...BODY].join('\n'), 'found 2021-05-05 and 2021-05-04'],
  ['empty.txt', '', 'The file has no text'],
  ['latin1.txt', Buffer.from('£5', 'latin1'), 'not valid for encoding utf-8'],
  ['scan.pdf', createPdf(''), 'The PDF has no text layer'],
  ['broken.pdf', 'not a PDF', 'Invalid PDF structure'],
  ['other.xml', '<feed/>', 'Expected an Akoma Ntoso document'],
  ['truncated.xml', buildXml('<p>Leave granted.</p>').slice(0, -40), 'The XML is truncated'],
  ['judgment.docx', 'text', 'Unsupported file type'],
])('refuses %s', async (name, content, message) => {
  await expect(readDocument(name, content)).rejects.toThrow(message);
});
