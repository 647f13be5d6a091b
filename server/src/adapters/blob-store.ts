import type { Readable } from 'node:stream';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface BlobStore {
  /** Resolves once the blob is durable. A failed write leaves no bytes. */
  writeBlob(key: string, content: Readable): Promise<void>;
  readBlob(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when `key` does not exist. */
  deleteBlob(key: string): Promise<void>;
}
