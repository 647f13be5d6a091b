import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { BlobStoreError, type BlobStore } from './blob-store.js';

export function createDiskBlobStore(directory: string): BlobStore {
  /** Spreads the blobs over 256 subdirectories, so that no directory grows too large. */
  const getBlobPath = (key: string): string => path.join(directory, key.slice(0, 2), key);

  async function deleteBlob(key: string): Promise<void> {
    try {
      await rm(getBlobPath(key), { force: true });
    } catch (error) {
      throw new BlobStoreError('delete', key, error);
    }
  }

  return {
    async writeBlob(key, content) {
      try {
        await mkdir(path.dirname(getBlobPath(key)), { recursive: true });
        await pipeline(content, createWriteStream(getBlobPath(key), { flush: true, mode: 0o600 }));
      } catch (error) {
        content.destroy();
        await deleteBlob(key);
        throw new BlobStoreError('write', key, error);
      }
    },
    async readBlob(key, range) {
      try {
        const file = await open(getBlobPath(key));
        return file.createReadStream(range);
      } catch (error) {
        throw new BlobStoreError('read', key, error);
      }
    },
    deleteBlob,
  };
}
