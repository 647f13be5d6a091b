/** Text at a position on a page. Distances are in points, and `baseline` grows downwards. */
export interface TextRun {
  text: string;
  left: number;
  baseline: number;
  width: number;
  fontSize: number;
}

/** Gaps and offsets, as shares of the font size. */
const MIN_WORD_GAP = 0.15;
const MAX_BASELINE_OFFSET = 0.55;

export function findMode(values: number[]): number {
  const counts = new Map<number, number>();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts].sort(([, first], [, second]) => second - first)[0]?.[0] ?? 0;
}

function mergeRuns(runs: [TextRun, ...TextRun[]]): TextRun {
  const [first] = runs.sort((one, other) => one.left - other.left);
  const longest = runs.reduce((best, run) => (run.text.length > best.text.length ? run : best));
  const parts = runs.map((run, index) => {
    const previous = runs[index - 1];
    if (!previous) {
      return run.text;
    }
    // Some producers simulate bold type by printing a run twice.
    if (run.text === previous.text && run.left - previous.left < run.width / 4) {
      return '';
    }
    return run.left - previous.left - previous.width > longest.fontSize * MIN_WORD_GAP ? ` ${run.text}` : run.text;
  });
  const right = Math.max(...runs.map(({ left, width }) => left + width));
  return { ...longest, text: parts.join('').replace(/\s+/g, ' ').trim(), left: first.left, width: right - first.left };
}

/** Removes the letters A to H that law reports print beside the text block. */
function removeMarginLetters(runs: TextRun[]): TextRun[] {
  const words = runs.filter(({ text }) => text.length > 3);
  const left = Math.min(...words.map((run) => run.left));
  const right = Math.max(...words.map((run) => run.left + run.width));
  const letters = runs.filter((run) => /^[A-H]$/i.test(run.text) && (run.left + run.width < left || run.left > right));
  return letters.length > 3 ? runs.filter((run) => !letters.includes(run)) : runs;
}

/** Merges the runs of one page into its lines, from top to bottom. */
export function buildPrintedLines(runs: TextRun[]): TextRun[] {
  const groups: [TextRun, ...TextRun[]][] = [];
  const visibleRuns = removeMarginLetters(runs.filter(({ text }) => text.trim()));
  for (const run of visibleRuns.sort((first, second) => first.baseline - second.baseline)) {
    const group = groups.at(-1);
    if (group && run.baseline - group[0].baseline <= Math.max(run.fontSize, group[0].fontSize) * MAX_BASELINE_OFFSET) {
      group.push(run);
    } else {
      groups.push([run]);
    }
  }
  return groups.map(mergeRuns);
}
