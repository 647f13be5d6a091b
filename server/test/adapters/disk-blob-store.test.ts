import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { createDiskBlobStore } from '../../src/adapters/disk-blob-store.js';
import { defineBlobStoreContract } from './blob-store-contract.js';

const blobDirectory = await mkdtemp(path.join(tmpdir(), 'pilcrow-blobs-'));
afterAll(() => rm(blobDirectory, { recursive: true }));

defineBlobStoreContract(createDiskBlobStore(blobDirectory));
