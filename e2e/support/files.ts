import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { Member } from './members';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A one-page PDF that shows `text`. Readers rebuild its missing cross-reference table. */
export function createPdfFile(name = 'Order.pdf', text = 'The appeal is allowed.'): TestFile {
  const content = `BT /Body 18 Tf 72 760 Td (${text}) Tj ET`;
  const source = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Count 1 /Kids [3 0 R] >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R
/Resources << /Font << /Body << /Type /Font /Subtype /Type1 /BaseFont /Times-Roman >> >> >> >> endobj
4 0 obj << /Length ${content.length} >> stream
${content}
endstream endobj
trailer << /Root 1 0 R >>
%%EOF`;
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(source) };
}

export function createImageFile(name = 'Photo.png'): TestFile {
  return { name, mimeType: 'image/png', buffer: readFileSync(path.resolve(__dirname, '../../assets/icon.png')) };
}

/** Clicks `trigger`, which opens a document or photo picker, and chooses `files`. */
export async function chooseFiles(page: Page, trigger: Locator, files: TestFile[]) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles(files);
}

/** Uploads through the API and returns the attachment. */
export async function uploadFile(member: Member, file: TestFile, purpose = 'document') {
  const form = new FormData();
  form.append('name', file.name);
  form.append('file', new Blob([new Uint8Array(file.buffer)]), 'cached-file');
  return (await member.api.post('/uploads', form, { params: { purpose } })).data;
}
