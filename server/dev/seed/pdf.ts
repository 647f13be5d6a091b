const MAX_LINE_LENGTH = 80;
const LINES_PER_PAGE = 34;
const FIRST_PAGE_OBJECT_NUMBER = 5;

const escapeText = (text: string): string => text.replace(/[\\()]/g, '\\$&');

function wrapParagraph(paragraph: string): string[] {
  return [...(paragraph.match(new RegExp(`\\S.{0,${MAX_LINE_LENGTH}}(?=\\s|$)`, 'g')) ?? []), ''];
}

function buildPageObjects(title: string, lines: string[], objectNumber: number): string[] {
  const body = lines.map((line) => `(${escapeText(line)}) '`).join('\n');
  const content = `BT /Title 18 Tf 72 760 Td (${escapeText(title)}) Tj /Body 13 Tf 19 TL T*\n${body}\nET`;
  return [
    `<< /Type /Page /Parent 2 0 R /Contents ${objectNumber + 1} 0 R >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
}

/** Builds an A4 PDF of Latin-1 text, with `title` at the top of each page. */
export function createPdf(title: string, paragraphs: string[] = []): Buffer {
  const lines = paragraphs.flatMap(wrapParagraph);
  const pages = Array.from({ length: Math.max(1, Math.ceil(lines.length / LINES_PER_PAGE)) }, (_, index) => ({
    objectNumber: FIRST_PAGE_OBJECT_NUMBER + 2 * index,
    lines: lines.slice(index * LINES_PER_PAGE, (index + 1) * LINES_PER_PAGE),
  }));
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((page) => `${page.objectNumber} 0 R`).join(' ')}]
/MediaBox [0 0 595 842] /Resources << /Font << /Title 3 0 R /Body 4 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Times-Bold /Encoding /WinAnsiEncoding >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Times-Roman /Encoding /WinAnsiEncoding >>',
    ...pages.flatMap((page) => buildPageObjects(title, page.lines, page.objectNumber)),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}
