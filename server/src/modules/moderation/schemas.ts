import { z } from 'zod';
import { moderationActionEnum, reportReasonEnum, reportTargetTypeEnum } from '../../db/schema/moderation.js';
import { createPageSchema } from '../../utils/pagination.js';
import { createTextSchema, idSchema } from '../../utils/schemas.js';
import { attachmentSchema } from '../files/attachments.js';
import { memberSummarySchema } from '../members/summary.js';

const targetTypeSchema = z.enum(reportTargetTypeEnum.enumValues).meta({ id: 'ReportTargetType' });
const reportReasonSchema = z.enum(reportReasonEnum.enumValues).meta({ id: 'ReportReason' });
const staffReasonSchema = createTextSchema(1, 500);

const reportSchema = z
  .object({
    id: z.string(),
    targetType: targetTypeSchema,
    isTargetDeleted: z.boolean(),
    reportedText: z.string(),
    attachments: z.array(attachmentSchema),
    author: memberSummarySchema.nullable(),
    reporter: memberSummarySchema,
    reason: reportReasonSchema,
    note: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Report' });

const suspensionSchema = z
  .object({
    id: z.string(),
    member: memberSummarySchema,
    reason: z.string().nullable(),
    suspendedAt: z.date().nullable(),
  })
  .meta({ id: 'Suspension' });

export const reportPageSchema = createPageSchema(reportSchema).meta({ id: 'ReportPage' });
export const suspensionPageSchema = createPageSchema(suspensionSchema).meta({ id: 'SuspensionPage' });

export const createReportBodySchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  note: createTextSchema(0, 500).default(''),
});
export const reportDecisionBodySchema = z.object({
  status: z.enum(['actioned', 'dismissed']),
  reason: staffReasonSchema,
});
export const moderationActionBodySchema = z.object({
  memberId: idSchema,
  action: z.enum(moderationActionEnum.enumValues),
  reason: staffReasonSchema,
});

export type ReportTargetType = z.output<typeof targetTypeSchema>;
export type Report = z.output<typeof reportSchema>;
export type Suspension = z.output<typeof suspensionSchema>;
export type CreateReportBody = z.output<typeof createReportBodySchema>;
export type ReportDecisionBody = z.output<typeof reportDecisionBodySchema>;
export type ModerationActionBody = z.output<typeof moderationActionBodySchema>;
