import { z } from 'zod';
import { cappedCountSchema } from '../../db/capped-count.js';
import { applicationStatusEnum, jobLevelEnum, jobStatusEnum } from '../../db/schema/jobs.js';
import { createPageSchema, pageQuerySchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema, practiceAreaSchema, practiceAreasSchema } from '../../utils/schemas.js';
import { firmSummarySchema } from '../firms/summary.js';
import { memberSummarySchema } from '../members/summary.js';

const jobLevelSchema = z.enum(jobLevelEnum.enumValues).meta({ id: 'JobLevel' });
const jobStatusSchema = z.enum(jobStatusEnum.enumValues).meta({ id: 'JobStatus' });

export const applicationStatusSchema = z.enum(applicationStatusEnum.enumValues).meta({ id: 'ApplicationStatus' });

export const jobSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    location: z.string(),
    firm: firmSummarySchema.nullable(),
    owner: memberSummarySchema.nullable().describe('Null when the job belongs to a firm'),
    isOpen: z.boolean().describe('False once the job is closed or its closing date has passed'),
  })
  .meta({ id: 'JobSummary' });

const jobListItemSchema = jobSummarySchema
  .extend({
    level: jobLevelSchema,
    isRemote: z.boolean(),
    practiceAreas: z.array(practiceAreaSchema),
    pay: z.string().nullable(),
    closesOn: z.string().nullable(),
    createdAt: z.date(),
    ownApplication: z.object({ id: z.string(), status: applicationStatusSchema, createdAt: z.date() }).nullable(),
    applicants: z
      .object({ totalCount: cappedCountSchema, newCount: cappedCountSchema })
      .nullable()
      .describe('Null unless the viewer manages the job'),
  })
  .meta({ id: 'JobListItem' });

export const jobSchema = jobListItemSchema
  .extend({ description: z.string(), status: jobStatusSchema })
  .meta({ id: 'Job' });
export const jobPageSchema = createPageSchema(jobListItemSchema).meta({ id: 'JobPage' });

export const jobParamsSchema = z.object({ jobId: idSchema });

export const jobSearchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(0, 100).optional(),
  level: jobLevelSchema.optional(),
  location: createTextSchema(0, 100).optional(),
  practiceArea: practiceAreaSchema.optional(),
  isRemote: z.enum(['true', 'false']).optional(),
});

export const jobBodySchema = z.object({
  title: createTextSchema(3, 120),
  level: jobLevelSchema,
  location: createTextSchema(2, 80),
  isRemote: z.boolean(),
  practiceAreas: practiceAreasSchema.min(1),
  description: createTextSchema(20, 5000),
  pay: createTextSchema(1, 60).nullable(),
  closesOn: z.iso.date().nullable().describe("Inclusive, in the member's time zone; at most one year ahead"),
});

export const createJobBodySchema = jobBodySchema.extend({
  clientId: idSchema.describe('Repeating a clientId updates the existing job'),
  firmId: idSchema.optional(),
});

export const jobStatusBodySchema = z.object({ status: jobStatusSchema });

export type Job = z.output<typeof jobSchema>;
export type JobListItem = z.output<typeof jobListItemSchema>;
export type JobBody = z.output<typeof jobBodySchema>;
export type CreateJobBody = z.output<typeof createJobBodySchema>;
export type JobSearchQuery = z.output<typeof jobSearchQuerySchema>;
