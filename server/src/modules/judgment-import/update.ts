import { eq, or } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import { judgments } from '../../db/schema/judgments.js';
import { buildJudgmentIdCondition } from './lookup.js';

type Judgment = typeof judgments.$inferSelect;
export type JudgmentChanges = Partial<Pick<Judgment, 'isFree' | 'isLandmark' | 'withdrawnAt'>>;

/** Changes the one judgment whose record id, library id or citation is `reference`. */
export async function updateJudgment(db: Executor, reference: string, changes: JudgmentChanges): Promise<Judgment> {
  const matches = await db
    .select({ id: judgments.id })
    .from(judgments)
    .where(or(buildJudgmentIdCondition(reference), eq(judgments.citation, reference)));
  if (matches.length === 0) {
    throw new Error(`No judgment has the id or citation "${reference}"`);
  }
  if (matches.length > 1) {
    throw new Error(
      `"${reference}" matches ${matches.length} judgments. Use one id: ${matches.map(({ id }) => id).join(', ')}`,
    );
  }
  return getOnlyRow(
    await db
      .update(judgments)
      .set(changes)
      .where(eq(judgments.id, getOnlyRow(matches).id))
      .returning(),
  );
}
