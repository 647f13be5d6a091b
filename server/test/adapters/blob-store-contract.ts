import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readBuffer, text as readText } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { BlobStoreError, type BlobStore } from '../../src/adapters/blob-store.js';
import { MAX_FILE_BYTES } from '../../src/modules/plans/limits.js';

/** Defines the tests that every `BlobStore` adapter must pass. */
export function defineBlobStoreContract(blobStore: BlobStore) {
  async function createBlob(content: Buffer) {
    const key = randomUUID();
    await blobStore.writeBlob(key, Readable.from(content), content.length);
    return key;
  }

  it.each([1, MAX_FILE_BYTES])('returns a blob of %i bytes unchanged', async (sizeBytes) => {
    const content = randomBytes(sizeBytes);

    const storedContent = await readBuffer(await blobStore.readBlob(await createBlob(content)));

    expect(storedContent.equals(content)).toBe(true);
  });

  it.each([
    [0, 0, '0'],
    [2, 4, '234'],
    [8, 9, '89'],
  ])('returns the range from %i to %i', async (start, end, expected) => {
    const key = await createBlob(Buffer.from('0123456789'));

    expect(await readText(await blobStore.readBlob(key, { start, end }))).toBe(expected);
  });

  it('keeps concurrent writes separate', async () => {
    const texts = Array.from({ length: 20 }, (_, index) => `Order ${index}`);

    const keys = await Promise.all(texts.map((text) => createBlob(Buffer.from(text))));

    expect(await Promise.all(keys.map((key) => blobStore.readBlob(key).then(readText)))).toEqual(texts);
  });

  it('rejects a read of a deleted blob', async () => {
    const key = await createBlob(Buffer.from('Order'));

    await blobStore.deleteBlob(key);

    await expect(blobStore.readBlob(key)).rejects.toThrow(BlobStoreError);
  });

  it('accepts the deletion of a missing blob', async () => {
    await expect(blobStore.deleteBlob(randomUUID())).resolves.toBeUndefined();
  });

  it('stores nothing when the content stream fails', async () => {
    const key = randomUUID();
    async function* generateChunks() {
      yield randomBytes(100_000);
      throw new Error('Source failed');
    }

    await expect(blobStore.writeBlob(key, Readable.from(generateChunks()), 200_000)).rejects.toThrow('Source failed');

    await expect(blobStore.readBlob(key)).rejects.toThrow(BlobStoreError);
  });

  it('copies a blob from its own read stream', async () => {
    const content = Buffer.from('Order');
    const copyKey = randomUUID();

    await blobStore.writeBlob(copyKey, await blobStore.readBlob(await createBlob(content)), content.length);

    expect(await readBuffer(await blobStore.readBlob(copyKey))).toEqual(content);
  });
}
