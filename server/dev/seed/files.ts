import { Readable } from 'node:stream';
import type { Context } from '../../src/context.js';
import type { UploadPurpose } from '../../src/db/schema/files.js';
import type { Attachment } from '../../src/modules/files/attachments.js';
import { storeUpload } from '../../src/modules/files/store.js';

export { createPdf } from './pdf.js';

interface SeedFile {
  name: string;
  content: Buffer;
  purpose?: UploadPurpose;
}

/** Stores `content` through the real upload path. */
export function storeSeedFile(
  context: Context,
  ownerId: string,
  { name, content, purpose = 'document' }: SeedFile,
): Promise<Attachment> {
  return storeUpload(context, ownerId, { purpose, name, content: Readable.from(content) });
}
