import type { Context } from '../../src/context.js';
import { seedBookmarks } from './bookmarks.js';
import { seedFirms } from './firms.js';
import { seedJobs } from './jobs.js';
import { seedJudgments } from './judgments.js';
import { seedMembers } from './members.js';
import { seedMessages } from './messages.js';
import { seedPosts } from './posts.js';
import { seedQuestions } from './questions.js';
import { seedReports } from './reports.js';
import { seedStorage } from './storage.js';
import { seedSummaries } from './summaries.js';

/** In dependency order. */
export const seeders: ((context: Context) => Promise<void>)[] = [
  seedMembers,
  seedJudgments,
  seedSummaries,
  seedStorage,
  seedFirms,
  seedJobs,
  seedPosts,
  seedQuestions,
  seedMessages,
  seedBookmarks,
  seedReports,
];
