import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { paragraphs } from '../../db/schema/judgments.js';
import { mentions } from '../../db/schema/mentions.js';
import { findCitations } from './parser.js';

type MentionSource = { postId: string } | { questionId: string } | { answerId: string };

interface MentionContent {
  text: string;
  quotedParagraphId?: string | null;
  createdAt: Date;
}

function getSourceId(source: MentionSource): string {
  if ('postId' in source) {
    return source.postId;
  }
  return 'questionId' in source ? source.questionId : source.answerId;
}

/** Records what a new `source` cites and quotes. */
export async function insertMentions(
  executor: Executor,
  source: MentionSource,
  { text, quotedParagraphId, createdAt }: MentionContent,
): Promise<void> {
  const citationKeys = new Set(findCitations(text).map(({ key }) => key));
  const quotedJudgmentId = sql`(select judgment_id from ${paragraphs} where id = ${quotedParagraphId})`;
  const targets = [
    ...Array.from(citationKeys, (citationKey) => ({ citationKey })),
    ...(quotedParagraphId ? [{ quotedJudgmentId }] : []),
  ];
  if (targets.length > 0) {
    await executor
      .insert(mentions)
      .values(targets.map((target) => ({ ...source, ...target, createdAt })))
      .onConflictDoNothing();
  }
}

/** Replaces the record of what `source` cites and quotes. */
export async function recordMentions(
  executor: Executor,
  source: MentionSource,
  content: MentionContent,
): Promise<void> {
  await executor.delete(mentions).where(eq(mentions.sourceId, getSourceId(source)));
  await insertMentions(executor, source, content);
}
