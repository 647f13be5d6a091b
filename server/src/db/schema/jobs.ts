import { sql } from 'drizzle-orm';
import { boolean, check, date, foreignKey, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineId, definePracticeAreas, defineTimestamp } from './columns.js';
import { uploads } from './files.js';
import { firms } from './firms.js';
import { defineUserReference, users } from './users.js';
import { buildWordVector, tsvector } from './word-vector.js';

export const jobLevelEnum = pgEnum('job_level', ['intern', 'associate', 'senior', 'counsel', 'partner', 'other']);
export const jobStatusEnum = pgEnum('job_status', ['open', 'closed']);
export const applicationStatusEnum = pgEnum('application_status', [
  'sent',
  'viewed',
  'shortlisted',
  'rejected',
  'withdrawn',
]);

/** A job belongs to either `firmId` or `ownerId`, and is deleted with that firm or member. */
export const jobs = pgTable(
  'jobs',
  {
    id: defineId(),
    firmId: uuid().references(() => firms.id, { onDelete: 'cascade' }),
    /** A copy of `firms.name` for `searchVector`. Its foreign key keeps it current. */
    firmName: text(),
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The member who wrote the job. It grants no permission. */
    posterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: uuid().notNull().defaultRandom(),
    title: text().notNull(),
    level: jobLevelEnum().notNull(),
    location: text().notNull(),
    isRemote: boolean().notNull().default(false),
    practiceAreas: definePracticeAreas(),
    description: text().notNull(),
    pay: text(),
    status: jobStatusEnum().notNull().default('open'),
    /** The last day on which members may apply. */
    closesOn: date(),
    /** The end of `closesOn` in the time zone of the member who set it. */
    closesAt: defineTimestamp(),
    searchVector: tsvector()
      .notNull()
      .generatedAlwaysAs(
        buildWordVector(sql`title || ' ' || coalesce(firm_name, '') || ' ' || location || ' ' || description`),
      ),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('jobs_poster_id_client_id_unique').on(table.posterId, table.clientId),
    foreignKey({ columns: [table.firmId, table.firmName], foreignColumns: [firms.id, firms.name] })
      .onUpdate('cascade')
      .onDelete('cascade'),
    index().on(table.firmId, table.createdAt, table.id),
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.status, table.level, table.createdAt, table.id),
    index().using('gin', table.searchVector),
    index('jobs_location_trigram_index').using('gin', sql`location gin_trgm_ops`),
    check('jobs_one_owner', sql`num_nonnulls(firm_id, owner_id) = 1`),
    check('jobs_closing_date_has_time', sql`(closes_on is null) = (closes_at is null)`),
  ],
);

/** A withdrawn application keeps its row, without the note and the CV. */
export const applications = pgTable(
  'applications',
  {
    id: defineId(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    applicantId: defineUserReference(),
    clientId: uuid().notNull().defaultRandom(),
    note: text().notNull(),
    cvUploadId: uuid().references(() => uploads.id, { onDelete: 'set null' }),
    status: applicationStatusEnum().notNull().default('sent'),
    createdAt: defineTimestamp().notNull(),
    statusChangedAt: defineTimestamp().notNull(),
  },
  (table) => [
    unique('applications_job_id_applicant_id_unique').on(table.jobId, table.applicantId),
    index().on(table.jobId, table.createdAt, table.id),
    index().on(table.applicantId, table.createdAt, table.id),
    index().on(table.cvUploadId),
    check('applications_withdrawn_is_empty', sql`status <> 'withdrawn' or (cv_upload_id is null and note = '')`),
  ],
);
