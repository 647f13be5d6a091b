import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { outgoingCitations } from '../../db/schema/citations.js';
import { findCitations } from './parser.js';

/** Replaces the stored citations of `judgmentId`. `paragraphs` is in position order. */
export async function recordJudgmentCitations(
  executor: Executor,
  judgmentId: string,
  paragraphs: readonly { text: string }[],
): Promise<void> {
  const firstPositionsByKey = new Map<string, number>();
  for (const [position, { text }] of paragraphs.entries()) {
    for (const { key } of findCitations(text)) {
      firstPositionsByKey.set(key, firstPositionsByKey.get(key) ?? position);
    }
  }
  await executor.delete(outgoingCitations).where(eq(outgoingCitations.citingJudgmentId, judgmentId));
  await executor.insert(outgoingCitations).select(sql`
    select citation.key, ${judgmentId}::uuid, citation.position
    from unnest(
      ${sql.param([...firstPositionsByKey.keys()])}::text[],
      ${sql.param([...firstPositionsByKey.values()])}::integer[]
    ) citation (key, position)
  `);
}
