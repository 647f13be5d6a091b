import { mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { deleteStaleTemporaryDirectories } from '../../../src/modules/files/temporary-files.js';
import { setPlan } from '../../../src/modules/plans/subscriptions.js';
import { createMember, type TestMember } from '../../support/members.js';
import { getUsedBytes } from '../../support/storage.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { createImage, createUpload, downloadUpload, listBlobKeys, sendUpload } from '../../support/uploads.js';

const FILE_PART_HEADER = '--boundary\r\nContent-Disposition: form-data; name="file"; filename="book.pdf"\r\n\r\n';
const CLOSING_BOUNDARY = '\r\n--boundary--\r\n';

setUpTestApp();

let temporaryDirectory: string;

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pilcrow-test-'));
  vi.stubEnv('TMPDIR', temporaryDirectory);
});

afterAll(async () => {
  vi.unstubAllEnvs();
  await rm(temporaryDirectory, { recursive: true });
});

const listFilesOnDisk = async () => [...(await listBlobKeys()), ...(await readdir(temporaryDirectory))];

async function createMemberUsing(usedBytes: number) {
  const member = await createMember();
  await createUpload(member, { sizeBytes: usedBytes });
  return member;
}

/** Starts an upload over a socket, with no Content-Length. The caller writes the file's bytes to `body`. */
function startChunkedUpload(member: TestMember, signal?: AbortSignal) {
  const body = new PassThrough();
  body.write(FILE_PART_HEADER);
  const response = fetch(`${testApp.app.listeningOrigin}/api/v1/uploads?purpose=document`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.accessToken}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
    duplex: 'half',
    body,
    signal,
  });
  return { body, response };
}

function sendChunkedUpload(member: TestMember, sizeBytes: number) {
  const { body, response } = startChunkedUpload(member);
  body.write(Buffer.alloc(sizeBytes));
  body.end(CLOSING_BOUNDARY);
  return response;
}

describe('quota', () => {
  it('refuses 20 MB at 990 MB used', async () => {
    const response = await sendUpload(await createMemberUsing(990e6), { content: Buffer.alloc(20e6) });

    expect(response.statusCode).toBe(403);
    expect(response.json()).toMatchObject({ code: 'plan_limit_reached', details: { kind: 'storage' } });
  });

  it('accepts a file that fills the quota exactly', async () => {
    const member = await createMemberUsing(1e9 - 100);

    await sendUpload(member, { content: Buffer.alloc(100) });

    expect(await getUsedBytes(member)).toBe(1e9);
  });

  it('stores one of three 20 MB uploads at 970 MB used, when two are concurrent and one is chunked', async () => {
    const member = await createMemberUsing(970e6);
    const initialFiles = await listFilesOnDisk();
    const content = Buffer.alloc(20e6);

    const responses = await Promise.all([sendUpload(member, { content }), sendUpload(member, { content })]);
    const chunkedResponse = await sendChunkedUpload(member, 20e6);

    expect(responses.map(({ statusCode }) => statusCode).toSorted()).toEqual([200, 403]);
    expect(chunkedResponse.status).toBe(403);
    expect(await getUsedBytes(member)).toBe(990e6);
    expect(await listFilesOnDisk()).toHaveLength(initialFiles.length + 1);
  });

  it.each(['avatar', 'certificate'] as const)('does not apply to the purpose %s', async (purpose) => {
    const member = await createMemberUsing(1.5e9);

    const response = await sendUpload(member, { purpose, content: await createImage().png().toBuffer() });

    expect(response.statusCode).toBe(200);
    expect(await getUsedBytes(member)).toBe(1.5e9);
  });

  it('stops uploads after a downgrade and keeps the existing files', async () => {
    const member = await createMember({ plan: 'pro' });
    const { uploadId } = await createUpload(member, { sizeBytes: 2e9 });

    await setPlan(testApp.db, member.email, 'free', null);

    expect((await sendUpload(member)).statusCode).toBe(403);
    expect((await member.get(`/uploads/${uploadId}`)).statusCode).toBe(200);
  });
});

describe('size cap', () => {
  it('accepts exactly 25 MB', async () => {
    expect((await sendChunkedUpload(await createMember(), 25e6)).status).toBe(200);
  });

  it.each([25e6 + 1, 40e6])('refuses %i bytes and keeps none', async (sizeBytes) => {
    const initialFiles = await listFilesOnDisk();

    const response = await sendChunkedUpload(await createMember(), sizeBytes);

    expect(response.status).toBe(413);
    expect(await response.json()).toMatchObject({ code: 'file_too_large' });
    expect(await listFilesOnDisk()).toEqual(initialFiles);
  });
});

describe('incomplete requests', () => {
  it('leaves no bytes and no usage after the client aborts', async () => {
    const member = await createMember();
    const initialFiles = await listFilesOnDisk();
    const controller = new AbortController();
    const { body, response } = startChunkedUpload(member, controller.signal);
    body.write(Buffer.alloc(1e6));
    await expect.poll(listFilesOnDisk).not.toEqual(initialFiles);

    controller.abort();

    await expect(response).rejects.toThrow('aborted');
    await expect.poll(listFilesOnDisk).toEqual(initialFiles);
    expect(await getUsedBytes(member)).toBe(0);
  });

  it.each([100, 1e6])('refuses a body that ends after %i bytes with no closing boundary', async (sizeBytes) => {
    const { body, response } = startChunkedUpload(await createMember());

    body.end(Buffer.alloc(sizeBytes));

    expect(await (await response).json()).toMatchObject({ code: 'invalid_multipart' });
  });

  it("deletes a killed process's temporary directory without disturbing an upload in progress", async () => {
    const staleDirectory = await mkdtemp(path.join(temporaryDirectory, 'pilcrow-upload-'));
    await utimes(staleDirectory, 0, 0);
    const { body, response } = startChunkedUpload(await createMember());
    body.write(Buffer.alloc(1e6));
    await expect.poll(() => readdir(temporaryDirectory)).toHaveLength(2);

    await deleteStaleTemporaryDirectories();
    body.end(CLOSING_BOUNDARY);

    expect((await response).status).toBe(200);
    expect(await readdir(temporaryDirectory)).toEqual([]);
  });

  it('refuses a JSON body', async () => {
    const member = await createMember();

    expect((await member.post('/uploads?purpose=document', {})).json().code).toBe('invalid_multipart');
  });

  it('refuses an empty file', async () => {
    expect((await sendUpload(await createMember(), { content: Buffer.alloc(0) })).json().code).toBe('file_empty');
  });

  it.each([' ', 'a\0.pdf', 'a'.repeat(256)])('refuses the invalid name %#', async (name) => {
    expect((await sendUpload(await createMember(), { name })).json().code).toBe('validation_failed');
  });
});

describe('type detection', () => {
  it('takes the type from the content', async () => {
    expect((await sendUpload(await createMember(), { name: 'photo.jpg' })).json().mimeType).toBe('application/pdf');
  });

  it.each(['504b0304ffff', '89504e470d0a1a0a00', '494433040000007f7f7f', '49492a00ffffffff', '1a45dfa3ff'])(
    'stores a document that ends inside the signature %s',
    async (hexadecimal) => {
      const member = await createMember();
      const content = Buffer.from(hexadecimal, 'hex');

      const { uploadId } = (await sendUpload(member, { content })).json();

      expect((await downloadUpload(member, uploadId)).rawPayload).toEqual(content);
    },
  );
});
