import { linkMarkers, type LinkedMarker } from './marker-runs.js';
import { PLAUSIBLE_SCORE, type Marker } from './markers.js';

/** The costs of irregular steps. A marker that looks like a paragraph's in every way scores 1. */
const COSTS = {
  restartAfterHeading: 0.1,
  restartWithoutHeading: 1.6,
  entryIntoInnerRun: 0.2,
  lateEntry: 1,
  missingPeriod: 0.4,
  styleChange: 2.5,
  repeatedNumber: 0.9,
  gap: 0.5,
  missingNumber: 0.12,
  maxJump: 4,
};
/** The share of its score that a marker costs when it continues the selected numbers and is skipped. */
const SKIPPED_MARKER_WEIGHT = 0.5;

/** The most markers that one paragraph can hold. */
const MAX_NESTED_MARKER_COUNT = 600;

interface PathNode {
  marker: LinkedMarker;
  /** The number of opinion headings before the marker. */
  headingCount: number;
  totalScore: number;
  previous?: PathNode;
}

function getJumpCost(step: number): number {
  if (step === 0) {
    return COSTS.repeatedNumber;
  }
  return step < 0 ? COSTS.maxJump : Math.min(COSTS.maxJump, COSTS.gap + (step - 1) * COSTS.missingNumber);
}

function getStyleCost(from: Marker, to: Marker): number {
  if (from.style === to.style) {
    return 0;
  }
  const styles = [from.style, to.style];
  return styles.includes('bare') && styles.includes('period') ? COSTS.missingPeriod : COSTS.styleChange;
}

/** True where `to` follows on from a list or a quotation inside the paragraph of `from`. */
function continuesInnerRun(from: Marker, to: LinkedMarker): boolean {
  return (to.predecessor?.lineIndex ?? -1) > from.lineIndex;
}

function getStepCost(from: LinkedMarker, to: LinkedMarker, crossesHeading: boolean): number {
  const step = to.number - from.number;
  const isInnerRun = continuesInnerRun(from, to);
  const isInsertedNumber = step === 0 && to.label > from.label;
  if (crossesHeading && to.number <= 2 && !isInnerRun) {
    return COSTS.restartAfterHeading;
  }
  if (step === 1 || isInsertedNumber) {
    return getStyleCost(from, to) + (isInnerRun ? COSTS.entryIntoInnerRun : 0);
  }
  if (isInnerRun || to.isIntroduced || from.style !== to.style) {
    return Infinity;
  }
  if (to.number === 1) {
    // A run that counts past the open paragraph is a list inside it, followed by the next paragraphs.
    return to.run.length > from.number ? Infinity : COSTS.restartWithoutHeading;
  }
  // A step back into an earlier run shows that the markers since then were quoted.
  return step < 0 && to.predecessor ? Infinity : getJumpCost(step);
}

/** `firstCandidate` is the earliest plausible paragraph 1. A path that starts after it can start in a list. */
function getStartCost({ number, lineIndex }: Marker, firstCandidate?: Marker): number {
  const entryCost = firstCandidate && firstCandidate.lineIndex < lineIndex ? COSTS.lateEntry : 0;
  if (number === 1 || lineIndex === 0) {
    return entryCost;
  }
  return entryCost + (number === 2 ? COSTS.missingNumber : getJumpCost(number) + COSTS.gap);
}

function getSkipCost(from: LinkedMarker, { predecessor, style, score }: LinkedMarker): number {
  const continuesSelection =
    predecessor !== undefined && predecessor.lineIndex <= from.lineIndex && style === from.style;
  return continuesSelection ? Math.max(score, 0) * SKIPPED_MARKER_WEIGHT : 0;
}

/** Makes `from` the previous node of each later node whose total score that improves. */
function extendPaths(from: PathNode, laterNodes: PathNode[]): void {
  let skipCost = 0;
  let hasSkippedSuccessor = false;
  for (const to of laterNodes) {
    const stepCost = getStepCost(from.marker, to.marker, to.headingCount > from.headingCount);
    const entryCost = hasSkippedSuccessor && continuesInnerRun(from.marker, to.marker) ? COSTS.lateEntry : 0;
    const totalScore = from.totalScore + to.marker.score - stepCost - entryCost - skipCost;
    if (totalScore > to.totalScore) {
      to.totalScore = totalScore;
      to.previous = from;
    }
    skipCost += getSkipCost(from.marker, to.marker);
    hasSkippedSuccessor ||= to.marker.number === from.marker.number + 1 && to.marker.score > 0;
  }
}

/**
 * Selects the markers that number the court's own paragraphs: the path through `markers` with the highest sum of
 * scores, less the cost of its irregular steps. Numbering can restart after each of `headingLineIndexes`.
 */
export function selectParagraphMarkers(markers: Marker[], headingLineIndexes: number[]): Marker[] {
  const openingLineIndexes = new Set(
    headingLineIndexes.map((headingIndex) => markers.find(({ lineIndex }) => lineIndex >= headingIndex)?.lineIndex),
  );
  const firstCandidate = markers.find(({ number, score }) => number === 1 && score >= PLAUSIBLE_SCORE);
  const nodes = linkMarkers(markers, ({ lineIndex }) => openingLineIndexes.has(lineIndex)).map((marker): PathNode => ({
    marker,
    headingCount: headingLineIndexes.filter((lineIndex) => lineIndex <= marker.lineIndex).length,
    totalScore: marker.score - getStartCost(marker, firstCandidate),
  }));
  let best: PathNode | undefined;
  for (const [index, from] of nodes.entries()) {
    extendPaths(from, nodes.slice(index + 1, index + MAX_NESTED_MARKER_COUNT));
    best = from.totalScore > (best?.totalScore ?? 0) ? from : best;
  }
  const selected: Marker[] = [];
  for (let node = best; node; node = node.previous) {
    selected.push(node.marker);
  }
  return selected.reverse();
}
