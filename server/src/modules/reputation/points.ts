import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import type { Context } from '../../context.js';

export const REPUTATION_POINTS = {
  question: { upvote: 5, downvote: 0 },
  answer: { upvote: 10, downvote: -2 },
  acceptedAnswer: 15,
};

export function getCurrentMonth({ clock, settings }: Pick<Context, 'clock' | 'settings'>): string {
  return format(clock.getNow(), 'yyyy-MM', { in: tz(settings.leaderboardTimeZone) });
}
