import { eq } from 'drizzle-orm';
import { judgments } from '../../src/db/schema/judgments.js';
import { testApp } from './test-app.js';

let citationCount = 0;

export const createUniqueCitation = () => `(2020) 99 SCC ${++citationCount}`;

export async function withdrawJudgment(judgmentId: string) {
  await testApp.db.update(judgments).set({ withdrawnAt: testApp.clock.getNow() }).where(eq(judgments.id, judgmentId));
}
