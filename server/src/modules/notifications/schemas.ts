import { z } from 'zod';
import { notificationKindEnum } from '../../db/schema/notifications.js';
import { createPageSchema } from '../../utils/pagination.js';
import { idSchema } from '../../utils/schemas.js';
import { memberSummarySchema } from '../members/summary.js';

const notificationKindSchema = z.enum(notificationKindEnum.enumValues).meta({ id: 'NotificationKind' });

export const notificationSchema = z
  .object({
    id: z.string(),
    kind: notificationKindSchema,
    actor: memberSummarySchema.nullable(),
    postId: z.string().nullable(),
    questionId: z.string().nullable(),
    firmId: z.string().nullable(),
    jobId: z.string().nullable(),
    applicationId: z.string().nullable(),
    subjectName: z.string().nullable().describe('The job title or the firm name'),
    excerpt: z.string().nullable().describe('A reason, or the start of the comment, post or question'),
    isRead: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'InboxNotification' });

export const notificationPageSchema = createPageSchema(notificationSchema).meta({ id: 'InboxNotificationPage' });

export const notificationEventSchema = z
  .object({ notificationId: z.string(), kind: notificationKindSchema })
  .meta({ id: 'NotificationEvent', description: 'The payload of the socket event notification:new' });

export const badgeCountsSchema = z
  .object({ unreadNotificationCount: z.int(), receivedRequestCount: z.int() })
  .meta({ id: 'BadgeCounts', description: 'Each count stops at 100' });

export const preferencesSchema = z
  .object({ mutedKinds: z.array(notificationKindSchema) })
  .meta({ id: 'NotificationPreferences' });

export const notificationParamsSchema = z.object({ notificationId: idSchema });
export const preferenceParamsSchema = z.object({ kind: notificationKindSchema });
export const preferenceBodySchema = z.object({ isEnabled: z.boolean() });

export type InboxNotification = z.output<typeof notificationSchema>;
export type NotificationEvent = z.output<typeof notificationEventSchema>;
export type BadgeCounts = z.output<typeof badgeCountsSchema>;
export type NotificationPreferences = z.output<typeof preferencesSchema>;
