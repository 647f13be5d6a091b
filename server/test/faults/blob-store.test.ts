import { rename, rm, writeFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createLogger } from '../../src/utils/logging.js';
import { createMember } from '../support/members.js';
import { getUsedBytes } from '../support/storage.js';
import { setUpTestApp, testApp } from '../support/test-app.js';
import { createUpload, downloadUpload, SAMPLE_PDF, sendUpload } from '../support/uploads.js';

setUpTestApp({ logger: createLogger('silent') });

/** Puts a regular file at the blob directory's path, which fails every operation, even for root. */
async function runDuringOutage<Result>(operation: () => Promise<Result>) {
  const { blobDirectory } = testApp;
  await rename(blobDirectory, `${blobDirectory}-offline`);
  await writeFile(blobDirectory, '');
  try {
    return await operation();
  } finally {
    await rm(blobDirectory);
    await rename(`${blobDirectory}-offline`, blobDirectory);
  }
}

it('answers 503 when a blob write fails', async () => {
  const member = await createMember();

  const response = await runDuringOutage(() => sendUpload(member));

  expect([response.statusCode, response.json().code]).toEqual([503, 'blob_store_unavailable']);
});

it('answers 503 when a blob read fails', async () => {
  const member = await createMember();
  const { uploadId } = await createUpload(member);

  const response = await runDuringOutage(() => downloadUpload(member, uploadId));

  expect([response.statusCode, response.json().code]).toEqual([503, 'blob_store_unavailable']);
});

it('stores the retry of a failed upload once', async () => {
  const member = await createMember();
  await runDuringOutage(() => sendUpload(member));

  const { uploadId } = (await sendUpload(member)).json();

  expect((await downloadUpload(member, uploadId)).rawPayload).toEqual(SAMPLE_PDF);
  expect(await getUsedBytes(member)).toBe(SAMPLE_PDF.length);
});
