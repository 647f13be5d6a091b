import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../support/members.js';
import { createConnectedMembers, createMessage } from '../../support/messages.js';
import {
  addToStorage,
  createFolder,
  createStoredFile,
  getPlanStatus,
  getUsedBytes,
  listEntryNames,
} from '../../support/storage.js';
import { setUpTestApp } from '../../support/test-app.js';
import { createUpload, downloadUpload, SAMPLE_PDF } from '../../support/uploads.js';

setUpTestApp();

it('numbers concurrent files of one name instead of overwriting', async () => {
  const member = await createMember();
  await createStoredFile(member, 'ORDER.pdf');

  const entries = await Promise.all([createStoredFile(member, 'order.pdf'), createStoredFile(member, 'order.pdf')]);

  expect(entries.map(({ file }) => file.name).toSorted()).toEqual(['order (2).pdf', 'order (3).pdf']);
});

it('keeps a numbered name within the length limit', async () => {
  const member = await createMember();
  const name = `${'आ'.repeat(251)}.pdf`;
  await createStoredFile(member, name);

  expect((await createStoredFile(member, name)).name).toBe(`${'आ'.repeat(230)} (2).pdf`);
});

it('creates one folder for a repeated clientId', async () => {
  const member = await createMember();
  const body = { clientId: randomUUID(), name: 'WP 12/2026' };
  await member.post('/storage/folders', body);

  expect((await member.post('/storage/folders', body)).statusCode).toBe(200);
  expect(await listEntryNames(member)).toEqual(['WP 12/2026']);
});

it('refuses a second folder of the same name', async () => {
  const member = await createMember();
  await createFolder(member, 'Matters');

  const response = await member.post('/storage/folders', { clientId: randomUUID(), name: 'matters' });

  expect(response.json().code).toBe('entry_name_taken');
});

it("refuses a file or another member's folder as the parent", async () => {
  const member = await createMember();
  const attachment = await createUpload(member);

  for (const parent of [await createStoredFile(member), await createFolder(await createMember(), 'Private')]) {
    expect((await addToStorage(member, attachment, { parentId: parent.id })).statusCode).toBe(404);
  }
});

it('splits the usage by kind, counting a shared Storage file once', async () => {
  const { sender, recipient } = await createConnectedMembers();
  const { file } = await createStoredFile(sender);
  await createMessage(sender, recipient, { uploadId: file.uploadId });
  await createUpload(sender, { sizeBytes: 30 });
  await createUpload(sender, { sizeBytes: 4, purpose: 'post_image' });

  expect(await getPlanStatus(sender)).toMatchObject({
    storage: { used: file.sizeBytes + 34 },
    storageSplit: { fileBytes: file.sizeBytes, attachmentBytes: 30, mediaBytes: 4 },
  });
});

describe('saving an attachment', () => {
  async function sendFile() {
    const { sender, recipient } = await createConnectedMembers();
    const attachment = await createUpload(sender);
    const message = await createMessage(sender, recipient, { uploadId: attachment.uploadId });
    return { sender, recipient, attachment, message };
  }

  it('makes a copy that outlives the message', async () => {
    const { sender, recipient, attachment, message } = await sendFile();
    const { file } = (await addToStorage(recipient, attachment)).json();

    await sender.delete(`/messages/${message.id}`);

    expect((await downloadUpload(recipient, attachment.uploadId)).statusCode).toBe(404);
    expect((await downloadUpload(recipient, file.uploadId)).rawPayload).toEqual(SAMPLE_PDF);
  });

  it('counts one copy for concurrent requests with one clientId', async () => {
    const { recipient, attachment } = await sendFile();
    const clientId = randomUUID();

    await Promise.all([1, 2, 3].map(() => addToStorage(recipient, attachment, { clientId })));

    expect(await getUsedBytes(recipient)).toBe(SAMPLE_PDF.length);
  });

  it('is refused when the quota is full', async () => {
    const { recipient, attachment } = await sendFile();
    await createUpload(recipient, { sizeBytes: 1e9 });

    expect((await addToStorage(recipient, attachment)).json().code).toBe('plan_limit_reached');
  });

  it('gives 404 to a member who cannot read it', async () => {
    const { attachment } = await sendFile();

    expect((await addToStorage(await createMember(), attachment)).statusCode).toBe(404);
  });
});
