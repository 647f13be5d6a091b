interface OutlineParagraph {
  kind: string;
  label: string | null;
  isContinuation: boolean;
  opinionIndex: number;
  opinionTitle: string | null;
}

export interface Opinion {
  title: string;
  /** The index of the opinion's first paragraph. */
  startIndex: number;
}

/** The publisher's and the registry's text, which no judge wrote. */
const PRELIMINARY_KINDS = ['front_matter', 'headnote'];

/** Empty for a judgment with a single opinion. */
export function listOpinions(paragraphs: OutlineParagraph[]): Opinion[] {
  const opinions = new Map<number, Opinion>();
  paragraphs.forEach(({ kind, opinionIndex, opinionTitle }, startIndex) => {
    if (!opinions.has(opinionIndex) && !PRELIMINARY_KINDS.includes(kind)) {
      opinions.set(opinionIndex, { title: opinionTitle ?? `Opinion ${opinions.size + 1}`, startIndex });
    }
  });
  return opinions.size > 1 ? [...opinions.values()] : [];
}

export function findOpinion(opinions: Opinion[], paragraphIndex: number): Opinion | undefined {
  return opinions.filter(({ startIndex }) => startIndex <= paragraphIndex).at(-1);
}

const normalizeLabel = (label: string): string => label.replace(/[\s[\]¶-]|\.\s*$/g, '').toLowerCase();

/** The indexes of the paragraphs numbered `typedLabel`. Opinions that restart their numbering give several. */
export function findParagraphIndexes(paragraphs: OutlineParagraph[], typedLabel: string): number[] {
  const expectedLabel = normalizeLabel(typedLabel);
  return paragraphs.flatMap(({ label, isContinuation }, index) =>
    label !== null && !isContinuation && normalizeLabel(label) === expectedLabel ? [index] : [],
  );
}
