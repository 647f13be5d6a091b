import { parse as parseContentDisposition } from 'content-disposition';
import { expect, it } from 'vitest';
import { signedOutClient } from '../../support/client.js';
import { createMember } from '../../support/members.js';
import { createConnectedMembers, createMessage, listMessages } from '../../support/messages.js';
import { addToStorage, listEntries } from '../../support/storage.js';
import { setUpTestApp } from '../../support/test-app.js';
import { createUpload, downloadUpload, SAMPLE_PDF, sendUpload } from '../../support/uploads.js';

const UNUSUAL_NAMES = ['order 1.pdf', 'order%201.pdf', '50% share #2.pdf', 'आदेश.pdf'];

setUpTestApp();

async function downloadOwnFile(file: Parameters<typeof sendUpload>[1], headers = {}) {
  const member = await createMember();
  const { uploadId } = (await sendUpload(member, file)).json();
  return downloadUpload(member, uploadId, headers);
}

it('keeps names and bytes through upload, Storage, chat and download', async () => {
  const { sender, recipient } = await createConnectedMembers();
  for (const name of UNUSUAL_NAMES) {
    const attachment = (await sendUpload(sender, { name, content: Buffer.from(`%PDF-${name}`) })).json();
    await addToStorage(sender, attachment);
    await createMessage(sender, recipient, { uploadId: attachment.uploadId });
  }

  const receivedFiles = await Promise.all(
    (await listMessages(recipient, sender)).map(async ({ attachment }) => ({
      name: attachment.name,
      content: (await downloadUpload(recipient, attachment.uploadId)).body,
    })),
  );

  expect(await listEntries(sender)).toHaveLength(4);
  expect(receivedFiles).toEqual(UNUSUAL_NAMES.map((name) => ({ name, content: `%PDF-${name}` })));
});

it.each([...UNUSUAL_NAMES, '"quoted".pdf'])('names the download %s', async (name) => {
  const { headers } = await downloadOwnFile({ name });

  expect(parseContentDisposition(headers['content-disposition']).parameters.filename).toBe(name);
});

it('serves a chat file to its recipient only', async () => {
  const { sender, recipient } = await createConnectedMembers();
  const { uploadId } = await createUpload(sender);
  await createMessage(sender, recipient, { uploadId });

  const responses = await Promise.all(
    [recipient, await createMember(), await createMember({ isStaff: true }), signedOutClient].map((client) =>
      client.get(`/uploads/${uploadId}/content`),
    ),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 404, 404, 401]);
});

it.each([
  ['bytes=2-4', 206, '234', 'bytes 2-4/10'],
  ['bytes=7-', 206, '789', 'bytes 7-9/10'],
  ['bytes=-2', 206, '89', 'bytes 8-9/10'],
  ['bytes=8-99', 206, '89', 'bytes 8-9/10'],
  ['bytes=0-1,5-6', 200, '0123456789', undefined],
  ['malformed', 200, '0123456789', undefined],
  ['bytes=10-', 416, expect.stringContaining('range_not_satisfiable'), 'bytes */10'],
])('answers the range %s with %i', async (range, ...expectedResponse) => {
  const { statusCode, body, headers } = await downloadOwnFile({ content: Buffer.from('0123456789') }, { range });

  expect([statusCode, body, headers['content-range']]).toEqual(expectedResponse);
});

it('ignores a range whose If-Range does not match', async () => {
  const response = await downloadOwnFile({}, { range: 'bytes=0-1', 'if-range': '"other"' });

  expect(response.rawPayload).toEqual(SAMPLE_PDF);
});

it('answers a matching ETag with 304 only for a member who has access', async () => {
  const owner = await createMember();
  const { uploadId } = await createUpload(owner);
  const headers = { 'if-none-match': (await downloadUpload(owner, uploadId)).headers.etag };

  expect((await downloadUpload(owner, uploadId, headers)).statusCode).toBe(304);
  expect((await downloadUpload(await createMember(), uploadId, headers)).statusCode).toBe(404);
});

it.each([
  ['page.html', '<!doctype html><script>document.title = "ran"</script>'],
  ['image.svg', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"><script/></svg>'],
])('serves %s as inert data', async (name, source) => {
  const { headers } = await downloadOwnFile({ name, content: Buffer.from(source) });

  expect(headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});
