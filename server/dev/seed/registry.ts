import type { Context } from '../../src/context.js';
import { seedJudgments } from './judgments.js';
import { seedMembers } from './members.js';
import { seedQuestions } from './questions.js';
import { seedReports } from './reports.js';

/** In dependency order. */
export const seeders: ((context: Context) => Promise<void>)[] = [
  seedMembers,
  seedJudgments,
  seedQuestions,
  seedReports,
];
