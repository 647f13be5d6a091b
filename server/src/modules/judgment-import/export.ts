import { and, eq, isNotNull } from 'drizzle-orm';
import { buildJudgmentVisibilityCondition } from '../../authorization/judgments.js';
import type { Executor } from '../../db/client.js';
import { getOnlyRow } from '../../db/queries.js';
import { judgments, judgmentSources, paragraphs } from '../../db/schema/judgments.js';
import { summaries, type Summary, type SummarySentence } from '../../db/schema/summaries.js';
import type { ParsedParagraph } from './paragraphs/types.js';
import type { JudgmentRecord } from './record.js';

type ExportedParagraph = Pick<ParsedParagraph, 'label' | 'text' | 'kind' | 'opinionIndex' | 'opinionTitle'>;

/** `paragraphRefs` holds indexes into the exported paragraphs, most important first. */
interface ExportedSummary {
  ratio: string;
  holdings: string[];
  paragraphRefs: number[];
}

export interface ExportedJudgment extends JudgmentRecord {
  paragraphs: ExportedParagraph[];
  summary: ExportedSummary | null;
  summaryModel: string | null;
}

/** Joins the rows of each long paragraph. `indexes` maps a row's position to its index in `merged`. */
function mergeContinuations(rows: ParsedParagraph[]): { merged: ExportedParagraph[]; indexes: number[] } {
  const merged: ExportedParagraph[] = [];
  const indexes = rows.map(({ label, isLabelGenerated, isContinuation, text, kind, opinionIndex, opinionTitle }) => {
    const previous = merged.at(-1);
    if (previous && isContinuation) {
      previous.text += `\n${text}`;
    } else {
      merged.push({ label: isLabelGenerated ? null : label, text, kind, opinionIndex, opinionTitle });
    }
    return merged.length - 1;
  });
  return { merged, indexes };
}

function formatSummary({ ratio, holdings, paragraphRefs }: Summary, indexes: number[]): ExportedSummary {
  const getText = ({ text }: SummarySentence): string => text;
  return {
    ratio: ratio.map(getText).join(' '),
    holdings: holdings.map(getText),
    paragraphRefs: [...new Set(paragraphRefs.flatMap((position) => indexes[position] ?? []))],
  };
}

async function readJudgment(transaction: Executor, judgmentId: string): Promise<ExportedJudgment> {
  const { judgment, text, summary, summaryModel } = getOnlyRow(
    await transaction
      .select({
        judgment: judgments,
        text: judgmentSources.text,
        summary: summaries.summary,
        summaryModel: summaries.summaryModel,
      })
      .from(judgments)
      .innerJoin(judgmentSources, eq(judgmentSources.judgmentId, judgments.id))
      .leftJoin(summaries, and(eq(summaries.judgmentId, judgments.id), eq(summaries.textHash, judgments.textHash)))
      .where(eq(judgments.id, judgmentId)),
  );
  const { merged, indexes } = mergeContinuations(
    await transaction
      .select()
      .from(paragraphs)
      .where(and(eq(paragraphs.judgmentId, judgmentId), isNotNull(paragraphs.position)))
      .orderBy(paragraphs.position),
  );
  const { id, externalId, title, court, decidedOn, citation, practiceAreas, isFree, isLandmark } = judgment;
  return {
    id: externalId ?? id,
    title,
    court,
    decidedOn,
    citation,
    practiceAreas,
    isFree,
    isLandmark,
    text,
    paragraphs: merged,
    summary: summary && formatSummary(summary, indexes),
    summaryModel: summary && summaryModel,
  };
}

/** Yields each judgment that is not withdrawn, oldest first. Each is consistent even during an import. */
export async function* exportJudgments(db: Executor): AsyncGenerator<ExportedJudgment> {
  const rows = await db
    .select({ id: judgments.id })
    .from(judgments)
    .where(buildJudgmentVisibilityCondition())
    .orderBy(judgments.decidedOn, judgments.id);
  for (const { id } of rows) {
    yield db.transaction((transaction) => readJudgment(transaction, id), { isolationLevel: 'repeatable read' });
  }
}
