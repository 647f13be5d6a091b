import { millisecondsInHour } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import { afterEach, expect, it, vi } from 'vitest';
import { storeSeedFile } from '../../../dev/seed/files.js';
import { storageEntries } from '../../../src/db/schema/storage.js';
import { users } from '../../../src/db/schema/users.js';
import { releaseUploads } from '../../../src/modules/files/attachments.js';
import { orphanedBlobWorker, unreferencedUploadWorker } from '../../../src/workers/file-cleanup.js';
import { createMember } from '../../support/members.js';
import { createFolder, createStoredFile, deleteEntry, getUsedBytes } from '../../support/storage.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { createUpload, listBlobKeys, SAMPLE_PDF } from '../../support/uploads.js';

setUpTestApp();
afterEach(() => vi.restoreAllMocks());

async function runWorkersAfter(hours: number) {
  testApp.clock.advanceTime(hours * millisecondsInHour);
  await unreferencedUploadWorker.run(testApp.context);
  await orphanedBlobWorker.run(testApp.context);
}

/** Returns the key of a blob whose upload stopped after the write, as when its process is killed. */
async function createInterruptedBlob() {
  const { blobStore } = testApp.context;
  const { writeBlob } = blobStore;
  const writeSpy = vi.spyOn(blobStore, 'writeBlob').mockImplementationOnce(async (key, content, sizeBytes) => {
    await writeBlob(key, content, sizeBytes);
    throw new Error('Interrupted');
  });
  const { id } = await createMember();
  await expect(storeSeedFile(testApp.context, id, { name: 'a.pdf', content: SAMPLE_PDF })).rejects.toThrow(
    'Interrupted',
  );
  return writeSpy.mock.calls[0][0];
}

it.each([
  [23, true],
  [25, false],
])('after %i hours, an unattached upload exists: %s', async (hours, isExpected) => {
  const { uploadId } = await createUpload(await createMember());

  await runWorkersAfter(hours);

  expect((await listBlobKeys()).includes(uploadId)).toBe(isExpected);
});

it.each([
  [0.5, true],
  [2, false],
])('after %d hours, the blob of an interrupted upload exists: %s', async (hours, isExpected) => {
  const key = await createInterruptedBlob();

  await runWorkersAfter(hours);

  expect((await listBlobKeys()).includes(key)).toBe(isExpected);
});

it('frees unattached uploads across several batches and keeps a Storage file', async () => {
  const member = await createMember();
  await createStoredFile(member);
  await testApp.db.execute(sql`
    insert into uploads (owner_id, purpose, name, mime_type, size_bytes, created_at)
    select ${member.id}, 'document', 'a.pdf', 'application/pdf', 1, 'epoch' from generate_series(1, 1100)
  `);

  await runWorkersAfter(25);

  expect(await getUsedBytes(member)).toBe(SAMPLE_PDF.length);
});

it('keeps an upload that a newly created table references', async () => {
  const { uploadId } = await createUpload(await createMember());
  await testApp.db.execute(sql`create table exhibits (scan_id uuid references uploads on delete cascade)`);
  await testApp.db.execute(sql`insert into exhibits values (${uploadId})`);

  await runWorkersAfter(25);

  expect(await listBlobKeys()).toContain(uploadId);
});

it('deletes the blobs that a cascade from a deleted member leaves', async () => {
  const member = await createMember();
  const folder = await createFolder(member, 'Inner', await createFolder(member, 'Outer'));
  await createStoredFile(member, 'first.pdf', folder);
  const { file } = await createStoredFile(member, 'second.pdf', folder);
  await testApp.db.delete(users).where(eq(users.id, member.id));

  await runWorkersAfter(0);

  expect(await listBlobKeys()).not.toContain(file.uploadId);
});

it('retries a blob deletion that failed', async () => {
  const member = await createMember();
  const entry = await createStoredFile(member);
  vi.spyOn(testApp.context.blobStore, 'deleteBlob').mockRejectedValueOnce(new Error('Unavailable'));
  await deleteEntry(member, entry);
  expect(await listBlobKeys()).toContain(entry.file.uploadId);

  await runWorkersAfter(0);

  expect(await listBlobKeys()).not.toContain(entry.file.uploadId);
});

it('keeps an upload that is released while another transaction attaches it', async () => {
  const { db, context } = testApp;
  const { id: ownerId } = await createMember();
  const { uploadId } = await createUpload({ id: ownerId });
  const countLockWaits = () =>
    db.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`);

  const { release } = await db.transaction(async (transaction) => {
    await transaction
      .insert(storageEntries)
      .values({ ownerId, uploadId, clientId: uploadId, name: 'a', sortKey: 'a', createdAt: new Date() });
    const pendingRelease = releaseUploads(context, [uploadId]);
    await expect.poll(countLockWaits).toBe(1);
    return { release: pendingRelease };
  });
  await release;

  expect(await listBlobKeys()).toContain(uploadId);
});

it('lets only the owner discard an unattached upload', async () => {
  const [owner, otherMember] = await Promise.all([createMember(), createMember()]);
  const { uploadId } = await createUpload(owner);

  await otherMember.delete(`/uploads/${uploadId}`);
  expect(await listBlobKeys()).toContain(uploadId);

  await owner.delete(`/uploads/${uploadId}`);
  expect(await listBlobKeys()).not.toContain(uploadId);
});
