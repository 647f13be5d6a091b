import { readdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { createPdf } from '../../dev/seed/pdf.js';
import { uploads, type UploadPurpose } from '../../src/db/schema/files.js';
import { convertToAttachment } from '../../src/modules/files/attachments.js';
import type { TestMember } from './members.js';
import { testApp } from './test-app.js';

export const SAMPLE_PDF = createPdf('Order');

const DEFAULTS_BY_PURPOSE = {
  document: { name: 'order.pdf', mimeType: 'application/pdf' },
  certificate: { name: 'certificate.pdf', mimeType: 'application/pdf' },
  avatar: { name: 'photo.jpg', mimeType: 'image/jpeg', width: 40, height: 40 },
  post_image: { name: 'photo.jpg', mimeType: 'image/jpeg', width: 40, height: 20 },
  post_video: { name: 'video.mp4', mimeType: 'video/mp4', width: 720, height: 1280, durationMs: 10_000 },
};

/** Inserts an upload with any purpose, size or duration, without processing. Its blob is `SAMPLE_PDF`. */
export async function createUpload(owner: { id: string }, overrides: Partial<typeof uploads.$inferInsert> = {}) {
  const { purpose = 'document' } = overrides;
  const [upload] = await testApp.db
    .insert(uploads)
    .values({
      ownerId: owner.id,
      purpose,
      sizeBytes: SAMPLE_PDF.length,
      createdAt: testApp.clock.getNow(),
      ...DEFAULTS_BY_PURPOSE[purpose],
      ...overrides,
    })
    .returning();
  await testApp.context.blobStore.writeBlob(upload.id, Readable.from(SAMPLE_PDF), SAMPLE_PDF.length);
  return convertToAttachment(upload);
}

interface UploadOptions {
  purpose?: UploadPurpose;
  name?: string;
  content?: Buffer;
}

/** Sends `POST /uploads` as the app does, and returns the response. */
export function sendUpload(
  member: TestMember,
  { purpose = 'document', name = 'order.pdf', content = SAMPLE_PDF }: UploadOptions = {},
) {
  const form = new FormData();
  form.append('name', name);
  form.append('file', new Blob([content]), 'cached-file');
  return testApp.app.inject({
    method: 'POST',
    url: `/api/v1/uploads?purpose=${purpose}`,
    headers: { authorization: `Bearer ${member.accessToken}` },
    payload: form,
  });
}

export function downloadUpload(member: TestMember, uploadId: string, headers: Record<string, string> = {}) {
  return testApp.app.inject({
    url: `/api/v1/uploads/${uploadId}/content`,
    headers: { authorization: `Bearer ${member.accessToken}`, ...headers },
  });
}

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function listBlobKeys() {
  const entries = await readdir(testApp.blobDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
