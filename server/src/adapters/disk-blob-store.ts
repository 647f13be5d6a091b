import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { BlobStore } from './blob-store.js';

export function createDiskBlobStore(directory: string): BlobStore {
  const deleteBlob = (key: string): Promise<void> => rm(path.join(directory, key), { force: true });
  return {
    async writeBlob(key, content) {
      await mkdir(directory, { recursive: true });
      try {
        await pipeline(content, createWriteStream(path.join(directory, key), { flush: true }));
      } catch (error) {
        await deleteBlob(key);
        throw error;
      }
    },
    async readBlob(key, range) {
      const file = await open(path.join(directory, key));
      return file.createReadStream(range);
    },
    deleteBlob,
  };
}
