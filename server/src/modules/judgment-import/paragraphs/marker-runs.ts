import { NESTED_SCORE, PLAUSIBLE_SCORE, type Marker } from './markers.js';

/** A marker, with its position in a run: markers of one style and indent that count upwards by one. */
export interface LinkedMarker extends Marker {
  predecessor: LinkedMarker | undefined;
  run: LinkedMarker[];
}

type MarkerPredicate = (marker: Marker) => boolean;

const MAX_INDENT_DIFFERENCE = 1;
/** The number of recent runs that a marker can continue. */
const MAX_OPEN_RUN_COUNT = 100;

function continuesRun(marker: Marker, last: Marker): boolean {
  return (
    last.number === marker.number - 1 &&
    last.style === marker.style &&
    Math.abs(last.indent - marker.indent) <= MAX_INDENT_DIFFERENCE &&
    (last.isQuoted || !(marker.isQuoted && marker.isIntroduced))
  );
}

function startsAfter({ run }: LinkedMarker, { lineIndex }: Marker): boolean {
  return (run[0]?.lineIndex ?? 0) > lineIndex;
}

/**
 * Appends each marker to the most recent run that it continues, which closes the runs that started in between.
 * A marker that seems quoted or part of a sentence leaves an unquoted run open for a better successor.
 */
function buildRuns(markers: Marker[], startsOpinion: MarkerPredicate): LinkedMarker[] {
  let runEnds: LinkedMarker[] = [];
  return markers.map((marker) => {
    const candidates = runEnds.filter((last) => continuesRun(marker, last));
    const predecessor = candidates.findLast(({ isQuoted }) => isQuoted === marker.isQuoted) ?? candidates.at(-1);
    const linked: LinkedMarker = { ...marker, predecessor, run: predecessor?.run ?? [] };
    linked.run.push(linked);
    const isClosed = (last: LinkedMarker): boolean =>
      predecessor
        ? (last === predecessor && (last.isQuoted || marker.score > 0)) ||
          (marker.score === 1 && startsAfter(last, predecessor))
        : marker.number === 1 && startsOpinion(marker);
    runEnds = [...runEnds.filter((last) => !isClosed(last)), linked].slice(-MAX_OPEN_RUN_COUNT);
    return linked;
  });
}

/** Finds the markers of runs that lie wholly between two consecutive members of another run. */
function findEnclosedMarkers(markers: LinkedMarker[]): LinkedMarker[] {
  return markers.flatMap(({ predecessor, run, lineIndex, score }, index) => {
    if (!predecessor || predecessor.isQuoted || score < PLAUSIBLE_SCORE) {
      return [];
    }
    // Two stray numbers can be consecutive by chance, so a run that starts midway encloses only shorter runs.
    const maxInnerLength = (run[0]?.number ?? 0) <= 2 ? Infinity : run.length;
    return markers
      .slice(markers.lastIndexOf(predecessor, index) + 1, index)
      .filter((inner) => startsAfter(inner, predecessor) && (inner.run.at(-1)?.lineIndex ?? 0) < lineIndex)
      .filter((inner) => inner.run.length < maxInnerLength);
  });
}

/** Finds the markers that are indented under a paragraph and do not continue its numbering. */
function findIndentedMarkers(markers: LinkedMarker[], startsOpinion: MarkerPredicate): LinkedMarker[] {
  const indentedMarkers = new Set<LinkedMarker>();
  let outer: LinkedMarker | undefined;
  for (const marker of markers) {
    const isDeeper = outer !== undefined && marker.indent - outer.indent > MAX_INDENT_DIFFERENCE;
    const continuesInner = marker.predecessor !== undefined && indentedMarkers.has(marker.predecessor);
    const step = marker.number - (outer?.number ?? 0);
    const continuesOuter = (step === 1 || step === 2) && marker.style === (outer ?? marker).style && !marker.isQuoted;
    if (isDeeper && (continuesInner || marker.isIntroduced || !continuesOuter) && !startsOpinion(marker)) {
      indentedMarkers.add(marker);
    } else if (continuesOuter || startsOpinion(marker)) {
      outer = marker;
    }
  }
  return [...indentedMarkers];
}

/** Groups markers into runs and lowers the score of those nested inside a paragraph. */
export function linkMarkers(markers: Marker[], startsOpinion: MarkerPredicate): LinkedMarker[] {
  const linkedMarkers = buildRuns(markers, startsOpinion);
  for (const marker of findIndentedMarkers(linkedMarkers, startsOpinion)) {
    marker.score = NESTED_SCORE;
  }
  for (const marker of findEnclosedMarkers(linkedMarkers)) {
    marker.score = NESTED_SCORE;
  }
  return linkedMarkers;
}
