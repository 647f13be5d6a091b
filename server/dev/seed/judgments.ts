import { readFile } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { getOnlyRow } from '../../src/db/queries.js';
import { judgments, paragraphs } from '../../src/db/schema/judgments.js';
import { parseJudgmentRecord } from '../../src/modules/judgment-import/record.js';
import { saveJudgment } from '../../src/modules/judgment-import/save.js';
import records from './judgments/records.json' with { type: 'json' };

/** Imports twelve invented judgments of an invented court. */
export async function seedJudgments({ db }: Pick<Context, 'db'>): Promise<void> {
  for (const record of records) {
    const text = await readFile(new URL(`judgments/${record.id}.txt`, import.meta.url), 'utf8');
    await saveJudgment(db, parseJudgmentRecord({ ...record, court: 'Sample Court', text }));
  }
}

/** Returns the id of paragraph `label` in the leading opinion of the seeded judgment with `citation`. */
export async function getSeedParagraphId({ db }: Context, citation: string, label: string): Promise<string> {
  const rows = await db
    .select({ id: paragraphs.id })
    .from(paragraphs)
    .innerJoin(judgments, eq(judgments.id, paragraphs.judgmentId))
    .where(and(eq(judgments.citation, citation), eq(paragraphs.label, label), eq(paragraphs.opinionIndex, 0)));
  return getOnlyRow(rows).id;
}
