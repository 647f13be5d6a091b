import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { Paragraph } from '../../../services/api';
import { buildFindPattern, findRanges } from '../../../utils/textRanges';
import type { ReaderScroll } from './useReaderScroll';

const FIND_DELAY_MS = 200;

interface Match {
  paragraphIndex: number;
  start: number;
  /** `start` as a fraction of the paragraph's length. */
  fraction: number;
}

interface FindResult {
  pattern: RegExp | undefined;
  matches: Match[];
  activeIndex: number;
}

export interface Find extends FindResult {
  /** Absent while the find bar is closed. */
  searchText: string | undefined;
  changeSearchText(searchText: string): void;
  moveActiveMatch(step: 1 | -1): void;
  closeFind(): void;
}

const EMPTY_RESULT: FindResult = { pattern: undefined, matches: [], activeIndex: 0 };

/** Finds text in every paragraph, rendered or not, starting from the reading position. */
export function useFind(paragraphs: Paragraph[], { currentIndex = 0, revealText }: ReaderScroll): Find {
  const [searchText, setSearchText] = useState<string>();
  const [result, setResult] = useState(EMPTY_RESULT);

  function showResult(newResult: FindResult): void {
    setResult(newResult);
    const match = newResult.matches[newResult.activeIndex];
    if (match) {
      revealText(match.paragraphIndex, match.fraction);
    }
  }

  const findMatches = useDebouncedCallback((newSearchText: string) => {
    const pattern = buildFindPattern(newSearchText);
    const matches = paragraphs.flatMap(({ text }, paragraphIndex) =>
      findRanges(text, pattern).map(({ start }) => ({ paragraphIndex, start, fraction: start / text.length })),
    );
    const nextIndex = matches.findIndex(({ paragraphIndex }) => paragraphIndex >= currentIndex);
    showResult({ pattern, matches, activeIndex: Math.max(nextIndex, 0) });
  }, FIND_DELAY_MS);

  return {
    ...result,
    searchText,
    changeSearchText(newSearchText) {
      setSearchText(newSearchText);
      findMatches(newSearchText);
    },
    moveActiveMatch(step) {
      const matchCount = result.matches.length;
      if (matchCount > 0) {
        showResult({ ...result, activeIndex: (result.activeIndex + step + matchCount) % matchCount });
      }
    },
    closeFind() {
      findMatches.cancel();
      setSearchText(undefined);
      setResult(EMPTY_RESULT);
    },
  };
}
