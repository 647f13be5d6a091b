import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { beforeAll, expect, it } from 'vitest';
import { createS3BlobStore, createS3Client } from '../../src/adapters/s3-blob-store.js';
import { loadS3Options } from '../../src/config.js';
import { defineBlobStoreContract } from './blob-store-contract.js';

const options = loadS3Options(process.env);

beforeAll(async () => {
  await createS3Client(options).createBucket({ Bucket: options.bucket });
});

defineBlobStoreContract(createS3BlobStore(options));

it('reports an incorrect secret key', async () => {
  const blobStore = createS3BlobStore({ ...options, secretAccessKey: 'incorrect' });

  await expect(blobStore.writeBlob(randomUUID(), Readable.from(Buffer.from('a')), 1)).rejects.toThrow(/signature/);
});
