import { z } from 'zod';
import { planEnum } from '../../db/schema/plans.js';

const allowanceSchema = z
  .object({
    used: z.number(),
    limit: z.number(),
    proLimit: z.number(),
    resetsAt: z.date().nullable().describe('Null for a limit that does not reset'),
  })
  .meta({ id: 'Allowance' });

const storageSplitSchema = z
  .object({
    fileBytes: z.number().describe('Files in Storage'),
    mediaBytes: z.number().describe('Images and videos of posts, reels and stories'),
    attachmentBytes: z.number().describe('Chat files, CVs and PDFs of posts that are not in Storage'),
  })
  .meta({ id: 'StorageSplit' });

export const planStatusSchema = z
  .object({
    plan: z.enum(planEnum.enumValues).meta({ id: 'Plan' }),
    expiresAt: z.date().nullable(),
    maxFileBytes: z.number(),
    posts: allowanceSchema,
    applications: allowanceSchema,
    firms: allowanceSchema,
    storage: allowanceSchema,
    storageSplit: storageSplitSchema,
  })
  .meta({ id: 'PlanStatus' });

export type Allowance = z.output<typeof allowanceSchema>;
export type PlanStatus = z.output<typeof planStatusSchema>;
