import { eq, sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '../db/queries.js';
import { uploads } from '../db/schema/files.js';
import { buildFirmLogoUploadCondition } from './firms.js';
import { buildCvUploadCondition } from './jobs.js';
import { buildMessageUploadCondition } from './messages.js';
import { buildPostUploadCondition } from './posts.js';
import { buildCertificateUploadCondition, buildPhotoUploadCondition } from './profiles.js';
import { buildReportedUploadCondition } from './reports.js';

/** An upload is readable by its owner and by whoever may see a row that references it. */
export function buildUploadVisibilityCondition(viewerId: SqlValue<string>, now: SqlValue<Date>): SQL<boolean> {
  return sql`(
    ${eq(uploads.ownerId, viewerId)}
    or ${buildPhotoUploadCondition(viewerId, uploads.id)}
    or ${buildPostUploadCondition(viewerId, uploads.id, now)}
    or ${buildFirmLogoUploadCondition(viewerId, uploads.id)}
    or ${buildMessageUploadCondition(viewerId, uploads.id)}
    or ${buildCvUploadCondition(viewerId, uploads.id)}
    or ${buildCertificateUploadCondition(viewerId, uploads.id)}
    or ${buildReportedUploadCondition(viewerId, uploads.id)}
  )`;
}
