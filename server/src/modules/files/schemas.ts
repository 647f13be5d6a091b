import { z } from 'zod';
import { uploadPurposeEnum } from '../../db/schema/files.js';
import { idSchema } from '../../utils/schemas.js';
import { attachmentSchema } from './attachments.js';

export const uploadParamsSchema = z.object({ uploadId: idSchema });

export const createUploadQuerySchema = z.object({ purpose: z.enum(uploadPurposeEnum.enumValues) });

export const uploadMetadataSchema = attachmentSchema
  .pick({ mimeType: true, sizeBytes: true })
  .meta({ id: 'UploadMetadata' });
