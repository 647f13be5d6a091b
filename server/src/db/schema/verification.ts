import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineId, defineTimestamp } from './columns.js';
import { uploads } from './files.js';
import { defineUserReference, users } from './users.js';

/** The member cancels a request by changing their name or credential; staff revoke an approved one. */
export const verificationStatusEnum = pgEnum('verification_status', [
  'pending',
  'approved',
  'rejected',
  'cancelled',
  'revoked',
]);

export const APPROVED_CREDENTIAL_CONSTRAINT = 'verification_requests_approved_credential_unique';

/** `users.is_verified` is true exactly while the member has an approved request. */
export const verificationRequests = pgTable(
  'verification_requests',
  {
    id: defineId(),
    userId: defineUserReference(),
    barNumber: text().notNull(),
    issuingBody: text().notNull(),
    /** The issuing body and number without case, accents, punctuation or leading zeros. */
    credentialKey: text()
      .notNull()
      .generatedAlwaysAs(sql`public.build_credential_key(issuing_body, bar_number)`),
    certificateUploadId: uuid().references(() => uploads.id, { onDelete: 'set null' }),
    status: verificationStatusEnum().notNull().default('pending'),
    /** False once the member has submitted a later request. */
    isLatest: boolean().notNull().default(true),
    reason: text(),
    reviewerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    decidedAt: defineTimestamp(),
    revokedAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    uniqueIndex(APPROVED_CREDENTIAL_CONSTRAINT)
      .on(table.credentialKey)
      .where(sql`status = 'approved'`),
    uniqueIndex('verification_requests_latest_unique')
      .on(table.userId)
      .where(sql`is_latest`),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.decidedAt, table.id),
    index().on(table.userId),
    index().on(table.certificateUploadId),
    index().on(table.reviewerId),
  ],
);
