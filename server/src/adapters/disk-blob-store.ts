import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { BlobStore } from './blob-store.js';

export function createDiskBlobStore(directory: string): BlobStore {
  /** Spreads the blobs over 256 subdirectories, so that no directory grows too large. */
  const getBlobPath = (key: string): string => path.join(directory, key.slice(0, 2), key);
  const deleteBlob = (key: string): Promise<void> => rm(getBlobPath(key), { force: true });
  return {
    async writeBlob(key, content) {
      try {
        await mkdir(path.dirname(getBlobPath(key)), { recursive: true });
        await pipeline(content, createWriteStream(getBlobPath(key), { flush: true, mode: 0o600 }));
      } catch (error) {
        content.destroy();
        await deleteBlob(key);
        throw error;
      }
    },
    async readBlob(key, range) {
      const file = await open(getBlobPath(key));
      return file.createReadStream(range);
    },
    deleteBlob,
  };
}
