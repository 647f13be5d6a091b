import { z } from 'zod';
import { reputationEventKindEnum } from '../../db/schema/reputation.js';
import { createPageSchema } from '../../utils/pagination.js';
import { practiceAreaSchema } from '../../utils/schemas.js';
import { memberSummarySchema } from '../members/summary.js';

const leaderboardEntrySchema = z
  .object({ rank: z.int(), points: z.int(), member: memberSummarySchema })
  .meta({ id: 'LeaderboardEntry' });

export const leaderboardSchema = z
  .object({
    entries: z.array(leaderboardEntrySchema),
    viewer: z.object({ rank: z.int().nullable().describe('Null without positive points'), points: z.int() }),
  })
  .meta({ id: 'Leaderboard' });

export const leaderboardQuerySchema = z.object({
  period: z.enum(['all', 'month']).default('all'),
  practiceArea: practiceAreaSchema.optional(),
});

const reputationEventSchema = z
  .object({
    id: z.string(),
    kind: z.enum(reputationEventKindEnum.enumValues),
    points: z.int(),
    questionId: z.string(),
    questionTitle: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'ReputationEvent' });

export const reputationEventPageSchema = createPageSchema(reputationEventSchema).meta({ id: 'ReputationEventPage' });

export type Leaderboard = z.output<typeof leaderboardSchema>;
export type LeaderboardQuery = z.output<typeof leaderboardQuerySchema>;
export type ReputationEvent = z.output<typeof reputationEventSchema>;
