import multipart from '@fastify/multipart';
import type { Routes } from '../../context.js';
import { noContentResponse } from '../../utils/schemas.js';
import { MAX_FILE_BYTES } from '../plans/limits.js';
import { attachmentSchema, discardUpload } from './attachments.js';
import { getReadableUpload, sendUploadContent } from './download.js';
import { receiveUpload } from './receive.js';
import { createUploadQuerySchema, uploadMetadataSchema, uploadParamsSchema } from './schemas.js';

/** Closes the connection of a phone that lost its signal, which frees the partial file. */
const UPLOAD_IDLE_TIMEOUT_MS = 120_000;

export const uploadRoutes: Routes = async (app, { context }) => {
  // The plugin truncates a file at `fileSize`; the extra byte lets `storeUpload` detect the excess.
  await app.register(multipart, { limits: { fileSize: MAX_FILE_BYTES + 1, fieldSize: 2000, parts: 10 } });

  app.post(
    '/uploads',
    {
      schema: {
        operationId: 'createUpload',
        description: 'The body is multipart/form-data: an optional `name` field, then one file.',
        querystring: createUploadQuerySchema,
        response: { 200: attachmentSchema },
      },
    },
    (request, reply) => {
      reply.raw.setTimeout(UPLOAD_IDLE_TIMEOUT_MS, () => reply.raw.destroy());
      return receiveUpload(context, request, request.query.purpose);
    },
  );

  app.get(
    '/uploads/:uploadId',
    { schema: { operationId: 'getUpload', params: uploadParamsSchema, response: { 200: uploadMetadataSchema } } },
    (request) => getReadableUpload(context, request.userId, request.params.uploadId),
  );

  app.get(
    '/uploads/:uploadId/content',
    {
      schema: {
        operationId: 'getUploadContent',
        description: 'Returns the bytes. Supports Range, If-Range and If-None-Match.',
        params: uploadParamsSchema,
      },
    },
    (request, reply) => sendUploadContent(context, request, reply, request.params.uploadId),
  );

  app.delete(
    '/uploads/:uploadId',
    {
      schema: {
        operationId: 'discardUpload',
        description: 'Deletes an own upload unless it is attached to something.',
        params: uploadParamsSchema,
        response: noContentResponse,
      },
    },
    (request) => discardUpload(context, request.userId, request.params.uploadId),
  );
};
