import type { paragraphs } from '../../db/schema/judgments.js';

/** A judgment's rows in reading order. A row's index is its `position`. */
export type JudgmentRow = Pick<
  typeof paragraphs.$inferSelect,
  'kind' | 'text' | 'isContinuation' | 'opinionIndex' | 'opinionTitle'
>;

const DISSENT_PATTERN =
  /\bI\b[^.]{0,80}\b(?:dissent|(?:unable|inability|not able|cannot|not been able)(?: \w+){0,4} (?:agree|concur|subscribe)\b[^.]{0,120}\b(?:brother|brethren|sister|colleague|majority|Chief Justice|him|them))|\b(?:respectful(?:ly)?|my) (?:dissent|disagree)/i;

/** A judge announces a dissent at the start or the end of the opinion. */
const ANNOUNCEMENT_ROW_COUNT = 3;

function isDissent(rows: JudgmentRow[]): boolean {
  const title = rows[0]?.opinionTitle ?? '';
  if (/dissent|concur|majority/i.test(title)) {
    return /dissent/i.test(title);
  }
  return [...rows.slice(0, ANNOUNCEMENT_ROW_COUNT), ...rows.slice(-ANNOUNCEMENT_ROW_COUNT)].some(({ text }) =>
    DISSENT_PATTERN.test(text),
  );
}

/** The `opinionIndex` of each dissent. If every opinion seems to dissent, none is treated as one. */
export function findDissents(rows: JudgmentRow[]): number[] {
  const bodyRows = rows.filter(({ kind }) => kind === 'body');
  const opinionIndexes = [...new Set(bodyRows.map(({ opinionIndex }) => opinionIndex))];
  const dissents = opinionIndexes.filter((index) =>
    isDissent(bodyRows.filter(({ opinionIndex }) => opinionIndex === index)),
  );
  return dissents.length < opinionIndexes.length ? dissents : [];
}
