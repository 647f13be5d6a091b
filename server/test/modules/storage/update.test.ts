import { describe, expect, it } from 'vitest';
import { createMember } from '../../support/members.js';
import { createConnectedMembers, createMessage, listMessages } from '../../support/messages.js';
import {
  createFolder,
  createStoredFile,
  deleteEntry,
  getPlanStatus,
  getUsedBytes,
  listEntries,
  listEntryNames,
  moveEntry,
  renameEntry,
} from '../../support/storage.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { downloadUpload, listBlobKeys, SAMPLE_PDF } from '../../support/uploads.js';

setUpTestApp();

async function sendStoredFile() {
  const { sender, recipient } = await createConnectedMembers();
  const entry = await createStoredFile(sender, 'draft.pdf');
  const message = await createMessage(sender, recipient, { uploadId: entry.file.uploadId });
  return { sender, recipient, entry, message };
}

describe('moving', () => {
  it('updates the item count of both folders', async () => {
    const member = await createMember();
    const entry = await createStoredFile(member, 'order.pdf', await createFolder(member, 'A'));

    await moveEntry(member, entry, await createFolder(member, 'B'));

    expect(await listEntries(member)).toMatchObject([
      { name: 'A', childCount: 0 },
      { name: 'B', childCount: 1 },
    ]);
  });

  it.each(['A', 'C'])('refuses to move A of A/B/C into %s', async (targetName) => {
    const member = await createMember();
    const folderA = await createFolder(member, 'A');
    const folderC = await createFolder(member, 'C', await createFolder(member, 'B', folderA));
    const entry = await createStoredFile(member, 'order.pdf', folderC);

    const response = await moveEntry(member, folderA, targetName === 'A' ? folderA : folderC);

    expect(response.json().code).toBe('folder_cycle');
    expect(await listEntries(member, { folderId: folderC.id })).toEqual([entry]);
  });

  it('refuses to move the inner X of X/X to the root', async () => {
    const member = await createMember();
    const innerFolder = await createFolder(member, 'X', await createFolder(member, 'X'));
    const entry = await createStoredFile(member, 'order.pdf', innerFolder);

    const response = await moveEntry(member, innerFolder, null);

    expect(response.json().code).toBe('entry_name_taken');
    expect(await listEntries(member, { folderId: innerFolder.id })).toEqual([entry]);
  });

  it('allows one of two concurrent moves that would form a cycle', async () => {
    const member = await createMember();
    const [folderA, folderB] = await Promise.all([createFolder(member, 'A'), createFolder(member, 'B')]);

    const responses = await Promise.all([moveEntry(member, folderA, folderB), moveEntry(member, folderB, folderA)]);

    expect(responses.map(({ statusCode }) => statusCode).toSorted()).toEqual([204, 409]);
  });

  it('refuses a move that nests folders 21 deep', async () => {
    const member = await createMember();
    const outerFolder = await createFolder(member, 'Level');
    let innerFolder = outerFolder;
    for (let depth = 2; depth <= 20; depth++) {
      innerFolder = await createFolder(member, 'Level', innerFolder);
    }

    const response = await moveEntry(member, outerFolder, await createFolder(member, 'Archive'));

    expect(response.json().code).toBe('folder_too_deep');
  });
});

describe('renaming', () => {
  it('refuses a name that the folder already holds', async () => {
    const member = await createMember();
    await createStoredFile(member, 'a.pdf');

    const response = await renameEntry(member, await createStoredFile(member, 'b.pdf'), 'a.pdf');

    expect(response.json().code).toBe('entry_name_taken');
  });

  it('changes the name only in messages that are sent later', async () => {
    const { sender, recipient, entry } = await sendStoredFile();
    testApp.clock.advanceTime(1000);

    await renameEntry(sender, entry, 'final.pdf');
    await createMessage(sender, recipient, { uploadId: entry.file.uploadId });

    const messages = await listMessages(recipient, sender);
    expect(messages.map(({ attachment }) => attachment.name)).toEqual(['draft.pdf', 'final.pdf']);
  });
});

describe('deleting', () => {
  it('frees the bytes and usage of a renamed file in a nested folder', async () => {
    const member = await createMember();
    const folder = await createFolder(member, 'Outer');
    const entry = await createStoredFile(member, 'draft.pdf', await createFolder(member, 'Inner', folder));
    await renameEntry(member, entry, 'final.pdf');

    await deleteEntry(member, folder);

    expect(await getPlanStatus(member)).toMatchObject({ storage: { used: 0 }, storageSplit: { fileBytes: 0 } });
    expect(await listBlobKeys()).not.toContain(entry.file.uploadId);
  });

  it('keeps a sent file readable by its recipient', async () => {
    const { sender, recipient, entry } = await sendStoredFile();

    await deleteEntry(sender, entry);

    expect(await listEntryNames(sender)).toEqual([]);
    expect((await downloadUpload(recipient, entry.file.uploadId)).rawPayload).toEqual(SAMPLE_PDF);
  });

  it('counts a sent file against the sender until the message is deleted', async () => {
    const { sender, entry, message } = await sendStoredFile();

    await deleteEntry(sender, entry);
    expect(await getUsedBytes(sender)).toBe(SAMPLE_PDF.length);

    await sender.delete(`/messages/${message.id}`);
    expect(await getUsedBytes(sender)).toBe(0);
  });
});

it('lets no other member change an entry', async () => {
  const [owner, otherMember] = await Promise.all([createMember(), createMember()]);
  const entry = await createStoredFile(owner);

  await renameEntry(otherMember, entry, 'taken.pdf');
  await moveEntry(otherMember, entry, await createFolder(otherMember, 'Mine'));
  await otherMember.put(`/storage/entries/${entry.id}/favourite`, { isFavourite: true });
  await deleteEntry(otherMember, entry);

  expect(await listEntries(owner)).toEqual([entry]);
});
