import { z } from 'zod';
import { memberSummarySchema } from '../members/summary.js';
import { postMediaSchema } from '../posts/schemas.js';

const storySchema = z
  .object({
    id: z.string(),
    text: z.string(),
    media: postMediaSchema,
    isSeen: z.boolean(),
    expiresAt: z.date(),
    createdAt: z.date(),
  })
  .meta({ id: 'Story' });

const storyRingSchema = z
  .object({ author: memberSummarySchema, stories: z.array(storySchema).describe('Oldest first') })
  .meta({ id: 'StoryRing' });

export const storyRingListSchema = z
  .object({ items: z.array(storyRingSchema).describe('The viewer, then authors with unseen stories, newest first') })
  .meta({ id: 'StoryRingList' });

export type StoryRing = z.output<typeof storyRingSchema>;
