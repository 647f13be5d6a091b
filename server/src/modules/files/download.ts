import { create as createContentDisposition } from 'content-disposition';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange } from '../../adapters/blob-store.js';
import { buildUploadVisibilityCondition } from '../../authorization/uploads.js';
import type { Context } from '../../context.js';
import { definePreparedQuery, nowPlaceholder, viewerIdPlaceholder } from '../../db/queries.js';
import { uploads, type Upload } from '../../db/schema/files.js';
import { ApiError, requireFound } from '../../utils/errors.js';

const UNSATISFIABLE_RANGE = -1;

/** Every other type is served as generic binary data: XML, for one, can carry scripts. */
const PASSIVE_TYPE_PATTERN = /^(application\/pdf|(image|video|audio)\/[\w.-]+)$/;

const getReadableUploadQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(uploads)
    .where(
      and(
        eq(uploads.id, sql.placeholder('uploadId')),
        buildUploadVisibilityCondition(viewerIdPlaceholder, nowPlaceholder),
      ),
    )
    .prepare('get_readable_upload'),
);

export async function getReadableUpload({ db, clock }: Context, viewerId: string, uploadId: string): Promise<Upload> {
  const [upload] = await getReadableUploadQuery(db).execute({ viewerId, uploadId, now: clock.getNow() });
  return requireFound(upload, 'Upload');
}

/** An upload's content never changes, so its id is a strong validator. */
const getEntityTag = (upload: Upload): string => `"${upload.id}"`;

/** Returns undefined for the whole content, which also answers a malformed or multiple range. */
function getRequestedRange({ headers }: FastifyRequest, reply: FastifyReply, upload: Upload): ByteRange | undefined {
  if (!headers.range || (headers['if-range'] && headers['if-range'] !== getEntityTag(upload))) {
    return undefined;
  }
  const ranges = parseRange(upload.sizeBytes, headers.range, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('content-range', `bytes */${upload.sizeBytes}`);
    throw new ApiError(416, 'range_not_satisfiable', `Range lies outside the ${upload.sizeBytes} bytes of content`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export async function sendUploadContent(
  context: Context,
  request: FastifyRequest,
  reply: FastifyReply,
  uploadId: string,
): Promise<FastifyReply> {
  const upload = await getReadableUpload(context, request.userId, uploadId);
  // `no-store` keeps confidential files out of the WebView's cache, which signing out does not erase.
  reply.headers({ etag: getEntityTag(upload), 'cache-control': 'private, no-store', 'accept-ranges': 'bytes' });
  if (request.headers['if-none-match']?.includes(getEntityTag(upload))) {
    return reply.status(304).send();
  }

  const range = getRequestedRange(request, reply, upload);
  const content = await context.blobStore.readBlob(upload.id, range);
  if (range) {
    reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${upload.sizeBytes}`);
  }
  return reply
    .headers({
      'content-type': PASSIVE_TYPE_PATTERN.test(upload.mimeType) ? upload.mimeType : 'application/octet-stream',
      'content-length': range ? range.end - range.start + 1 : upload.sizeBytes,
      // Other members know the file by its attachment's name, which a later rename does not change.
      'content-disposition': createContentDisposition(upload.ownerId === request.userId ? upload.name : undefined),
      'content-security-policy': "default-src 'none'; sandbox",
    })
    .send(content);
}
