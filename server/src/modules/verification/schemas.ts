import { z } from 'zod';
import { verificationStatusEnum } from '../../db/schema/verification.js';
import { createPageSchema, pageQuerySchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema } from '../../utils/schemas.js';
import { attachmentSchema } from '../files/attachments.js';
import { memberSummarySchema } from '../members/summary.js';

const verificationRequestSchema = z
  .object({
    id: z.string(),
    barNumber: z.string(),
    issuingBody: z.string(),
    certificate: attachmentSchema.nullable().describe('Null once a later request has replaced this one'),
    status: z.enum(verificationStatusEnum.enumValues).meta({ id: 'VerificationStatus' }),
    reason: z.string().nullable(),
    decidedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'VerificationRequest' });

export const verificationSchema = z
  .object({ latestRequest: verificationRequestSchema.nullable() })
  .meta({ id: 'Verification' });

const verificationReviewSchema = verificationRequestSchema
  .extend({
    member: memberSummarySchema,
    reviewerName: z.string().nullable(),
    isCredentialTaken: z.boolean().describe('Whether another account is approved with this issuing body and number'),
  })
  .meta({ id: 'VerificationReview' });

export const verificationReviewPageSchema = createPageSchema(verificationReviewSchema).meta({
  id: 'VerificationReviewPage',
});

export const verificationBodySchema = z.object({
  barNumber: createTextSchema(1, 40),
  issuingBody: createTextSchema(2, 120),
  certificateUploadId: idSchema,
});

export const reviewQuerySchema = pageQuerySchema.extend({ status: z.enum(['pending', 'decided']).default('pending') });
export const requestParamsSchema = z.object({ requestId: idSchema });

export const decisionBodySchema = z
  .object({ status: z.enum(['approved', 'rejected']), reason: createTextSchema(0, 500).default('') })
  .refine(({ status, reason }) => status === 'approved' || reason !== '', {
    path: ['reason'],
    message: 'reason is required when status is rejected',
  });

export type Verification = z.output<typeof verificationSchema>;
export type VerificationReview = z.output<typeof verificationReviewSchema>;
export type VerificationBody = z.output<typeof verificationBodySchema>;
export type ReviewQuery = z.output<typeof reviewQuerySchema>;
export type DecisionBody = z.output<typeof decisionBodySchema>;
