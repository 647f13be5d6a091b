import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull } from 'drizzle-orm';
import { paragraphs } from '../../src/db/schema/judgments.js';
import type { JudgmentRecord } from '../../src/modules/judgment-import/record.js';
import { saveJudgment } from '../../src/modules/judgment-import/save.js';
import { testApp } from './test-app.js';

const DEFAULT_TEXT = `1. The appellant holds a warehousing licence, which the Authority cancelled.
2. A licence cannot be cancelled on a ground that the notice never put to its holder.
3. The appeal is allowed.`;

export type TestJudgment = Awaited<ReturnType<typeof createJudgment>>;

/** Imports a free judgment. Pass the returned `record`, with changes, to import it again. */
export async function createJudgment(overrides: Partial<JudgmentRecord> = {}) {
  const record: JudgmentRecord = {
    id: randomUUID(),
    title: 'Test Traders v. Test Authority',
    court: 'Sample Court',
    decidedOn: '2020-06-15',
    citation: null,
    text: DEFAULT_TEXT,
    isFree: true,
    ...overrides,
  };
  const id = await saveJudgment(testApp.db, record);
  const rows = await testApp.db
    .select()
    .from(paragraphs)
    .where(and(eq(paragraphs.judgmentId, id), isNotNull(paragraphs.position)))
    .orderBy(paragraphs.position);
  return { id, record, paragraphs: rows };
}
