import type { PDFPageProxy } from 'pdfjs-dist';
import type { SourceDocument } from './document.js';
import { convertPagesToDocument } from './page-layout.js';
import type { TextRun } from './printed-lines.js';

/** Text at a steeper slope is a watermark or a stamp in the margin. */
const MAX_SLOPE = 0.2;

async function readTextRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item)) {
      return [];
    }
    const [directionX, directionY, , , x, y] = item.transform;
    const [left, baseline] = viewport.convertToViewportPoint(x, y);
    const [nextLeft, nextBaseline] = viewport.convertToViewportPoint(x + directionX, y + directionY);
    const isHorizontal = Math.abs(nextBaseline - baseline) <= (nextLeft - left) * MAX_SLOPE;
    return isHorizontal
      ? [{ text: item.str.replaceAll('\0', ''), left, baseline, width: item.width, fontSize: item.height }]
      : [];
  });
}

export async function readPdf(bytes: Uint8Array): Promise<SourceDocument> {
  // Loaded on demand, so that the other commands start without it.
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const task = getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS, isEvalSupported: false });
  try {
    const pdf = await task.promise;
    const runsByPage: TextRun[][] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      runsByPage.push(await readTextRuns(page));
      page.cleanup();
    }
    const document = convertPagesToDocument(runsByPage);
    if (!document.text.trim()) {
      throw new Error('The PDF has no text layer. Run OCR on it and import the result.');
    }
    return document;
  } finally {
    await task.destroy();
  }
}
