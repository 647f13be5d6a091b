import { createAccountStore } from './accountData';

export const DEFAULT_READER_FONT_SIZE = 17;

const MAX_RECENT_COUNT = 6;
const MAX_READING_POSITION_COUNT = 200;

interface ReadingPosition {
  judgmentId: string;
  /** Absent when the member stopped at the top of the judgment. */
  paragraphId?: string;
}

/** Each list is newest first. */
interface LibraryState {
  readerFontSize: number;
  recentSearches: string[];
  selectedParagraphIds: string[];
  readingPositions: ReadingPosition[];
}

export const useLibraryStore = createAccountStore<LibraryState>('library', {
  readerFontSize: DEFAULT_READER_FONT_SIZE,
  recentSearches: [],
  selectedParagraphIds: [],
  readingPositions: [],
});

function prependRecentValue(values: string[], value: string): string[] {
  return [...new Set([value, ...values])].slice(0, MAX_RECENT_COUNT);
}

export function setReaderFontSize(readerFontSize: number): void {
  useLibraryStore.setState({ readerFontSize });
}

export function recordSearch(query: string): void {
  if (query !== '') {
    useLibraryStore.setState((state) => ({ recentSearches: prependRecentValue(state.recentSearches, query) }));
  }
}

export function clearRecentSearches(): void {
  useLibraryStore.setState({ recentSearches: [] });
}

export function recordSelectedParagraph(paragraphId: string): void {
  useLibraryStore.setState((state) => ({
    selectedParagraphIds: prependRecentValue(state.selectedParagraphIds, paragraphId),
  }));
}

/** The id of the paragraph at which the member left `judgmentId`. */
export function getReadingPosition(judgmentId: string): string | undefined {
  return useLibraryStore.getState().readingPositions.find((position) => position.judgmentId === judgmentId)
    ?.paragraphId;
}

export function saveReadingPosition(position: ReadingPosition): void {
  useLibraryStore.setState(({ readingPositions }) => {
    const otherPositions = readingPositions.filter(({ judgmentId }) => judgmentId !== position.judgmentId);
    return { readingPositions: [position, ...otherPositions].slice(0, MAX_READING_POSITION_COUNT) };
  });
}
