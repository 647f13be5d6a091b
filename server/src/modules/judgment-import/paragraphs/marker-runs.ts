import { NESTED_SCORE, type Marker } from './markers.js';

/** A marker, with its position in a run: markers of one style and indent that count upwards by one. */
export interface LinkedMarker extends Marker {
  predecessor: LinkedMarker | undefined;
  run: LinkedMarker[];
}

const MAX_INDENT_DIFFERENCE = 1;
/** The number of recent runs that a marker can continue. */
const MAX_OPEN_RUN_COUNT = 200;

function continuesRun(marker: Marker, last: Marker): boolean {
  return (
    last.number === marker.number - 1 &&
    last.style === marker.style &&
    Math.abs(last.indent - marker.indent) <= MAX_INDENT_DIFFERENCE
  );
}

/** Appends each marker to the most recent run that it continues, preferring a run that is quoted if it is. */
function buildRuns(markers: Marker[]): LinkedMarker[] {
  let runEnds: LinkedMarker[] = [];
  return markers.map((marker) => {
    const candidates = runEnds.filter((last) => continuesRun(marker, last));
    const predecessor =
      candidates.findLast(({ score }) => Math.sign(score) === Math.sign(marker.score)) ?? candidates.at(-1);
    const linked: LinkedMarker = { ...marker, predecessor, run: predecessor?.run ?? [] };
    linked.run.push(linked);
    runEnds = [...runEnds.filter((last) => last !== predecessor), linked].slice(-MAX_OPEN_RUN_COUNT);
    return linked;
  });
}

/** Finds the markers of runs that lie wholly between two consecutive members of another run. */
function findEnclosedMarkers(markers: LinkedMarker[]): LinkedMarker[] {
  return markers.flatMap(({ predecessor, lineIndex, score }, index) => {
    if (!predecessor || predecessor.score <= 0 || score < 1) {
      return [];
    }
    return markers
      .slice(markers.lastIndexOf(predecessor, index) + 1, index)
      .filter(
        ({ run }) => (run[0]?.lineIndex ?? 0) > predecessor.lineIndex && (run.at(-1)?.lineIndex ?? 0) < lineIndex,
      );
  });
}

/** Finds the markers that are indented under a paragraph and do not continue its numbering. */
function findIndentedMarkers(markers: LinkedMarker[], startsOpinion: (marker: Marker) => boolean): LinkedMarker[] {
  const indentedMarkers = new Set<LinkedMarker>();
  let outer: LinkedMarker | undefined;
  for (const marker of markers) {
    const isDeeper = outer !== undefined && marker.indent - outer.indent > MAX_INDENT_DIFFERENCE;
    const continuesInner = marker.predecessor !== undefined && indentedMarkers.has(marker.predecessor);
    const continuesOuter = marker.number === (outer?.number ?? 0) + 1 && marker.style === outer?.style;
    if (isDeeper && (continuesInner || marker.isIntroduced || !continuesOuter) && !startsOpinion(marker)) {
      indentedMarkers.add(marker);
    } else if (marker.score === 1 || continuesOuter) {
      outer = marker;
    }
  }
  return [...indentedMarkers];
}

/** Groups markers into runs and lowers the score of those nested inside a paragraph. */
export function linkMarkers(markers: Marker[], startsOpinion: (marker: Marker) => boolean): LinkedMarker[] {
  const linkedMarkers = buildRuns(markers);
  for (const marker of findIndentedMarkers(linkedMarkers, startsOpinion)) {
    marker.score = NESTED_SCORE;
  }
  for (const marker of findEnclosedMarkers(linkedMarkers)) {
    marker.score = marker.run.slice(0, 1).some(startsOpinion) ? marker.score : NESTED_SCORE;
  }
  return linkedMarkers;
}
