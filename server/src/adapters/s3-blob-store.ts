import type { Readable } from 'node:stream';
import { S3 } from '@aws-sdk/client-s3';
import { BlobStoreError, type BlobStore } from './blob-store.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 120_000;

/** A download holds its connection for as long as the phone reads, so the SDK's default of 50 would queue requests. */
const AGENT_OPTIONS = { maxSockets: Infinity };

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** The client connects to `endpoint` only, whatever AWS variables and profiles the host has. */
export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Options): S3 {
  return new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // The mode `auto`, which AWS_DEFAULTS_MODE could select, queries the instance metadata service.
    defaultsMode: 'standard',
    useFipsEndpoint: false,
    useDualstackEndpoint: false,
    // Not every S3-compatible store accepts the checksum trailers that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

export function createS3BlobStore(options: S3Options): BlobStore {
  const client = createS3Client(options);
  const { bucket } = options;
  return {
    /** One streamed PUT, which is atomic. A multipart upload would leave its parts behind when a process is killed. */
    async writeBlob(key, content, sizeBytes) {
      const abortController = new AbortController();
      content.once('error', (error) => abortController.abort(error));
      try {
        await client.putObject(
          { Bucket: bucket, Key: key, Body: content, ContentLength: sizeBytes },
          { abortSignal: abortController.signal },
        );
      } catch (error) {
        content.destroy();
        throw new BlobStoreError('write', key, abortController.signal.reason ?? error);
      }
    },
    async readBlob(key, range) {
      try {
        const rangeHeader = range && `bytes=${range.start}-${range.end}`;
        const response = await client.getObject({ Bucket: bucket, Key: key, Range: rangeHeader });
        return response.Body as Readable;
      } catch (error) {
        throw new BlobStoreError('read', key, error);
      }
    },
    async deleteBlob(key) {
      try {
        await client.deleteObject({ Bucket: bucket, Key: key });
      } catch (error) {
        throw new BlobStoreError('delete', key, error);
      }
    },
  };
}
