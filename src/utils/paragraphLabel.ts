export interface LabelledParagraph {
  label: string | null;
  isLabelGenerated: boolean;
}

/** "¶ 24" for the court's own number. Square brackets mark a generated number: "¶ [24]". */
export function formatParagraphMark({ label, isLabelGenerated }: LabelledParagraph): string {
  if (label === null) {
    return '¶';
  }
  return isLabelGenerated ? `¶ [${label}]` : `¶ ${label}`;
}
