import { and, eq, gt, isNotNull, isNull, notExists, sql, type SQL } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { judgments, paragraphs } from '../../db/schema/judgments.js';
import { summaries, type Summary } from '../../db/schema/summaries.js';
import type { JudgmentRow } from './opinions.js';
import { summarizeJudgment } from './summarizer.js';
import { SUMMARY_MODEL_NAME, trainedModel } from './trained-model.js';

export interface GenerationResult {
  judgmentId: string;
  /** Null when the judgment has no usable reasoning, or after `error`. */
  summary: Summary | null;
  error?: unknown;
}

function buildPendingCondition(executor: Executor): SQL | undefined {
  const currentSummary = executor
    .select({ exists: sql`1` })
    .from(summaries)
    .where(and(eq(summaries.judgmentId, judgments.id), eq(summaries.textHash, judgments.textHash)));
  return and(isNull(judgments.withdrawnAt), notExists(currentSummary));
}

/** A failure is stored as an unavailable summary, so one judgment cannot block the others. */
function runModel(judgmentId: string, rows: JudgmentRow[]): GenerationResult {
  try {
    return { judgmentId, summary: summarizeJudgment(trainedModel, rows) };
  } catch (error) {
    return { judgmentId, summary: null, error };
  }
}

/** The row lock keeps an import from replacing the paragraphs between reading them and storing their summary. */
function generateNextSummary(db: Database, previousId: string | undefined): Promise<GenerationResult | undefined> {
  return db.transaction(async (transaction) => {
    const [judgment] = await transaction
      .select({ id: judgments.id, textHash: judgments.textHash })
      .from(judgments)
      .where(and(buildPendingCondition(transaction), previousId ? gt(judgments.id, previousId) : undefined))
      .orderBy(judgments.id)
      .limit(1)
      .for('no key update', { skipLocked: true });
    if (!judgment) {
      return undefined;
    }
    const rows = await transaction
      .select()
      .from(paragraphs)
      .where(and(eq(paragraphs.judgmentId, judgment.id), isNotNull(paragraphs.position)))
      .orderBy(paragraphs.position);
    const result = runModel(judgment.id, rows);
    const values = { textHash: judgment.textHash, summaryModel: SUMMARY_MODEL_NAME, summary: result.summary };
    await transaction
      .insert(summaries)
      .values({ judgmentId: judgment.id, ...values })
      .onConflictDoUpdate({ target: summaries.judgmentId, set: values });
    return result;
  });
}

/** Summarizes each judgment that has no summary of its current text, skipping those that another process holds. */
export async function* generatePendingSummaries(db: Database): AsyncGenerator<GenerationResult> {
  let result = await generateNextSummary(db, undefined);
  while (result) {
    yield result;
    result = await generateNextSummary(db, result.judgmentId);
  }
}

/** Like `generatePendingSummaries`, but also waits for the judgments that another process holds. */
export async function generateAllSummaries(db: Database, onResult?: (result: GenerationResult) => void): Promise<void> {
  const waitForPendingJudgments = (): Promise<unknown[]> =>
    db.select({ id: judgments.id }).from(judgments).where(buildPendingCondition(db)).limit(1).for('share');
  while ((await waitForPendingJudgments()).length > 0) {
    for await (const result of generatePendingSummaries(db)) {
      onResult?.(result);
    }
  }
}
