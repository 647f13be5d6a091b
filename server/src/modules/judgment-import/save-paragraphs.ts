import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { paragraphs } from '../../db/schema/judgments.js';
import { matchParagraphIds } from './paragraph-matching.js';
import type { ParsedParagraph } from './paragraphs/types.js';

export type SavedParagraph = ParsedParagraph & { id: string; position: number };

/**
 * Replaces a judgment's paragraphs and keeps the id of each one that has a successor. The others stay with a null
 * `position`, because quotes, bookmarks and drafts on devices may reference them.
 */
export async function saveParagraphs(
  transaction: Executor,
  judgmentId: string,
  parsedParagraphs: ParsedParagraph[],
): Promise<SavedParagraph[]> {
  const isInJudgment = eq(paragraphs.judgmentId, judgmentId);
  const storedParagraphs = await transaction.select().from(paragraphs).where(isInJudgment).orderBy(paragraphs.position);
  const ids = matchParagraphIds(storedParagraphs, parsedParagraphs);
  const rows = parsedParagraphs.map((parsed, position) => ({ ...parsed, id: ids[position] ?? randomUUID(), position }));
  if (storedParagraphs.length > 0) {
    await transaction.update(paragraphs).set({ position: null }).where(isInJudgment);
  }
  // One JSON parameter holds any number of rows; a VALUES list is limited to 65,535 parameters.
  await transaction.execute(sql`
    insert into ${paragraphs} (
      judgment_id, id, position, kind, label, is_label_generated, is_continuation, opinion_index, opinion_title, text
    )
    select ${judgmentId}::uuid, * from json_to_recordset(${JSON.stringify(rows)}) as parsed(
      id uuid, position integer, kind text, label text, "isLabelGenerated" boolean, "isContinuation" boolean,
      "opinionIndex" integer, "opinionTitle" text, text text
    )
    on conflict (id) do update set
      position = excluded.position,
      kind = excluded.kind,
      label = excluded.label,
      is_label_generated = excluded.is_label_generated,
      is_continuation = excluded.is_continuation,
      opinion_index = excluded.opinion_index,
      opinion_title = excluded.opinion_title,
      text = excluded.text
  `);
  return rows;
}
