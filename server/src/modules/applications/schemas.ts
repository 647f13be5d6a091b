import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema } from '../../utils/schemas.js';
import { attachmentSchema } from '../files/attachments.js';
import { applicationStatusSchema, jobSummarySchema } from '../jobs/schemas.js';
import { memberSummarySchema } from '../members/summary.js';

const progressSchema = z.object({
  id: z.string(),
  status: applicationStatusSchema,
  createdAt: z.date(),
  statusChangedAt: z.date(),
});

const appliedJobSchema = jobSummarySchema.nullable().describe('Null when the job is hidden from the applicant');

const sentApplicationSchema = progressSchema.extend({ job: appliedJobSchema }).meta({ id: 'SentApplication' });

const receivedApplicationSchema = progressSchema
  .extend({ applicant: memberSummarySchema, note: z.string().describe('Empty after withdrawal') })
  .meta({ id: 'ReceivedApplication' });

export const applicationSchema = receivedApplicationSchema
  .extend({ job: appliedJobSchema, cv: attachmentSchema.nullable().describe('Null after withdrawal') })
  .meta({ id: 'Application' });

export const sentApplicationPageSchema = createPageSchema(sentApplicationSchema).meta({ id: 'SentApplicationPage' });
export const receivedApplicationPageSchema = createPageSchema(receivedApplicationSchema).meta({
  id: 'ReceivedApplicationPage',
});

export const applicationParamsSchema = z.object({ applicationId: idSchema });
export const applicantsQuerySchema = pageQuerySchema.extend({ status: applicationStatusSchema.optional() });

export const createApplicationBodySchema = z.object({
  clientId: idSchema.describe('Repeating a clientId returns the existing application'),
  note: createTextSchema(1, 2000),
  cvUploadId: idSchema,
});

export const reviewBodySchema = z.object({
  status: z.enum(['viewed', 'shortlisted', 'rejected']).describe('`viewed` changes only an application that is `sent`'),
});

export type Application = z.output<typeof applicationSchema>;
export type SentApplication = z.output<typeof sentApplicationSchema>;
export type ReceivedApplication = z.output<typeof receivedApplicationSchema>;
export type ApplicantsQuery = z.output<typeof applicantsQuerySchema>;
export type CreateApplicationBody = z.output<typeof createApplicationBodySchema>;
export type ReviewStatus = z.output<typeof reviewBodySchema>['status'];
