export interface LabelledParagraph {
  label: string | null;
  isLabelGenerated: boolean;
}

/** "24" for the court's own number. Square brackets mark a generated number: "[24]". */
export function formatParagraphNumber({ label, isLabelGenerated }: LabelledParagraph): string {
  if (label === null) {
    return '';
  }
  return isLabelGenerated ? `[${label}]` : label;
}

/** "¶ 24", "¶ [24]", or "¶" for a paragraph with no number. */
export function formatParagraphMark(paragraph: LabelledParagraph): string {
  return `¶ ${formatParagraphNumber(paragraph)}`.trim();
}

/** "Paragraph 24", "Paragraph [24]" or "Unnumbered paragraph". */
export function formatParagraphName(paragraph: LabelledParagraph): string {
  return paragraph.label === null ? 'Unnumbered paragraph' : `Paragraph ${formatParagraphNumber(paragraph)}`;
}
