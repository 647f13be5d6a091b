import type { Readable } from 'node:stream';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Every method rejects with a `BlobStoreError`. */
export interface BlobStore {
  /** Resolves once the blob is durable. A failed write leaves no bytes. `sizeBytes` is the length of `content`. */
  writeBlob(key: string, content: Readable, sizeBytes: number): Promise<void>;
  readBlob(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when `key` does not exist. */
  deleteBlob(key: string): Promise<void>;
}

export class BlobStoreError extends Error {
  constructor(operation: 'write' | 'read' | 'delete', key: string, cause: unknown) {
    super(`Cannot ${operation} blob ${key}: ${String(cause)}`, { cause });
  }
}
