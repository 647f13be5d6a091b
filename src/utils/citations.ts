import { formatDate } from './format';
import type { LabelledParagraph } from './paragraphLabel';

interface CitableJudgment {
  title: string;
  court: string;
  decidedOn: string;
  citation: string | null;
}

/** The server stops counting citing judgments at this number. */
const MAX_CITED_BY_COUNT = 100;

export function formatCitedByCount(count: number): string {
  return `Cited by ${count >= MAX_CITED_BY_COUNT ? `${MAX_CITED_BY_COUNT}+` : count}`;
}

/** An unreported judgment is identified by its court and date. */
export function formatJudgmentCitation({ title, court, decidedOn, citation }: CitableJudgment): string {
  return citation ? `${title}, ${citation}` : `${title} (${court}, ${formatDate(decidedOn, 'd MMMM yyyy')})`;
}

/** Omits a generated number, because the court's own copy does not have it. */
export function formatParagraphCitation(
  judgment: CitableJudgment,
  { label, isLabelGenerated }: LabelledParagraph,
  opinionTitle?: string,
): string {
  const pinpoint = label === null || isLabelGenerated ? '' : `, para ${label}`;
  const attribution = opinionTitle ? `, per ${opinionTitle}` : '';
  return formatJudgmentCitation(judgment) + pinpoint + attribution;
}
