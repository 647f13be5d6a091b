import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context.js';
import type { UploadPurpose } from '../../db/schema/files.js';
import { ApiError, getErrorMessage } from '../../utils/errors.js';
import { releaseUploads, type Attachment } from './attachments.js';
import { fileNameSchema } from './names.js';
import { storeUpload } from './store.js';

function throwInvalidMultipart(error: unknown): never {
  throw new ApiError(400, 'invalid_multipart', `The multipart body cannot be read: ${getErrorMessage(error)}`);
}

/** A phone sends its cache file's name as `filename`, so a `name` field takes precedence. */
function parseName({ fields, filename }: MultipartFile): string {
  const result = fileNameSchema.safeParse(fields.name && 'value' in fields.name ? fields.name.value : filename);
  if (!result.success) {
    throw new ApiError(400, 'validation_failed', `name is invalid: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Reports a truncated or abandoned body as the client's error. */
async function* readContent(part: MultipartFile): AsyncIterable<Buffer> {
  try {
    yield* part.file;
  } catch (error) {
    throwInvalidMultipart(error);
  }
}

export async function receiveUpload(
  context: Context,
  request: FastifyRequest,
  purpose: UploadPurpose,
): Promise<Attachment> {
  const { socket } = request;
  try {
    const part = (await request.file().catch(throwInvalidMultipart)) ?? throwInvalidMultipart('it has no file part');
    const file = { purpose, name: parseName(part), content: readContent(part) };
    const attachment = await storeUpload(context, request.userId, file);
    // A client that cancelled during processing never learns the upload's id.
    if (socket.destroyed) {
      await releaseUploads(context, [attachment.uploadId]);
    }
    return attachment;
  } finally {
    // Phones read a refusal only after they have sent the whole body, so the remainder is discarded.
    request.raw.unpipe().resume();
  }
}
