import { createHash } from 'node:crypto';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import { judgments, judgmentSources } from '../../db/schema/judgments.js';
import { recordJudgmentCitations } from '../citations/outgoing.js';
import { indexJudgment } from '../judgment-search/indexing.js';
import { buildJudgmentIdCondition } from './lookup.js';
import { findOwnCitations, getFrontMatter } from './metadata/citations.js';
import { normalizeCourtName } from './metadata/courts.js';
import { parseParagraphs } from './paragraphs/parser.js';
import { inferPracticeAreas } from './practice-areas.js';
import type { JudgmentRecord } from './record.js';
import { saveParagraphs } from './save-paragraphs.js';

type Judgment = typeof judgments.$inferSelect;
type NaturalKey = Pick<Judgment, 'title' | 'court' | 'decidedOn' | 'citation'>;

function getNaturalKey(record: JudgmentRecord): NaturalKey {
  return {
    title: record.title.replace(/\s+/g, ' '),
    court: normalizeCourtName(record.court),
    decidedOn: record.decidedOn,
    citation: record.citation?.replace(/\s+/g, ' ') || null,
  };
}

/** Finds the judgment that a record updates. The lock keeps concurrent imports from both inserting it. */
async function lockJudgment(
  transaction: Executor,
  id: JudgmentRecord['id'],
  key: NaturalKey,
): Promise<Judgment | undefined> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${id ?? JSON.stringify(key)}, 0))`);
  const hasNaturalKey = and(
    eq(judgments.decidedOn, key.decidedOn),
    eq(judgments.court, key.court),
    eq(judgments.title, key.title),
    key.citation === null ? isNull(judgments.citation) : eq(judgments.citation, key.citation),
  );
  const [judgment] = await transaction
    .select()
    .from(judgments)
    .where(id ? buildJudgmentIdCondition(id) : hasNaturalKey)
    .orderBy(sql`${judgments.externalId} nulls first`)
    .limit(1)
    .for('no key update');
  return judgment;
}

async function upsertJudgment(transaction: Executor, record: JudgmentRecord, textHash: string): Promise<Judgment> {
  const key = getNaturalKey(record);
  const stored = await lockJudgment(transaction, record.id, key);
  const storedPracticeAreas = stored?.practiceAreas.length ? stored.practiceAreas : undefined;
  const values = {
    ...key,
    textHash,
    practiceAreas: record.practiceAreas?.length
      ? record.practiceAreas
      : (storedPracticeAreas ?? inferPracticeAreas(record.text)),
    isFree: record.isFree ?? stored?.isFree,
    isLandmark: record.isLandmark ?? stored?.isLandmark,
  };
  const statement = stored
    ? transaction.update(judgments).set(values).where(eq(judgments.id, stored.id))
    : transaction.insert(judgments).values({ ...values, externalId: record.id });
  return getOnlyRow(await statement.returning());
}

/**
 * Inserts or updates one judgment in one transaction and returns its library id. An optional field that `record`
 * omits keeps its stored value.
 */
export async function saveJudgment(db: Executor, record: JudgmentRecord): Promise<string> {
  const parsedParagraphs = parseParagraphs(record.text);
  if (parsedParagraphs.length === 0) {
    throw new Error('text: No paragraph was found');
  }
  const textHash = createHash('sha256').update(JSON.stringify(parsedParagraphs)).digest('hex');
  const printedCitations = findOwnCitations(getFrontMatter(parsedParagraphs));
  return db.transaction(async (transaction) => {
    const judgment = await upsertJudgment(transaction, record, textHash);
    await transaction
      .insert(judgmentSources)
      .values({ judgmentId: judgment.id, text: record.text })
      .onConflictDoUpdate({ target: judgmentSources.judgmentId, set: { text: sql`excluded.text` } });
    const savedParagraphs = await saveParagraphs(transaction, judgment.id, parsedParagraphs);
    await recordJudgmentCitations(transaction, judgment.id, savedParagraphs);
    // Indexing comes last, because it holds a global lock until the commit.
    await indexJudgment(transaction, {
      id: judgment.id,
      title: judgment.title,
      citations: judgment.citation ? [judgment.citation, ...printedCitations] : printedCitations,
      paragraphs: savedParagraphs,
    });
    return judgment.id;
  });
}
