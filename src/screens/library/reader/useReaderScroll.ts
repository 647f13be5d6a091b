import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useThrottledCallback } from 'use-debounce';
import type { Paragraph } from '../../../services/api';
import { getReadingPosition, saveReadingPosition } from '../../../stores/libraryStore';
import { showToast } from '../../../stores/toastStore';

/** The distance from the top of the list at which a paragraph opens, clear of the opinion bar. */
const READING_LINE_OFFSET = 40;
const SAVE_INTERVAL_MS = 500;

export interface ReaderScroll {
  /** The paragraph on the reading line. Absent while the title or the summary is there. */
  currentIndex: number | undefined;
  /** The paragraph that the member last went to or selected. */
  highlightedIndex: number | undefined;
  /** From 0 to 1. */
  progress: SharedValue<number>;
  setHighlightedIndex(index: number): void;
  openParagraph(index: number): void;
  /** Shows the point at `fraction` of the paragraph's height, since a paragraph can be taller than the screen. */
  revealText(index: number, fraction: number): void;
  scrollToTop(): void;
  handleLoad(): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

function findCurrentIndex(list: FlashListRef<Paragraph>, scrollOffset: number): number | undefined {
  // The extra points absorb the rounding of scroll offsets.
  const readingLine = scrollOffset - list.getFirstItemOffset() + READING_LINE_OFFSET + 2;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  for (let index = endIndex; index >= startIndex; index--) {
    const layout = list.getLayout(index);
    if (layout && layout.y <= readingLine) {
      return index;
    }
  }
  return undefined;
}

/** Opens the list at `linkedParagraphId` or where the member left it, and tracks the position. */
export function useReaderScroll(
  listRef: RefObject<FlashListRef<Paragraph> | null>,
  judgmentId: string,
  paragraphs: Paragraph[],
  linkedParagraphId: string | undefined,
): ReaderScroll {
  const hasLoaded = useRef(false);
  const progress = useSharedValue(0);
  const [currentIndex, setCurrentIndex] = useState<number>();
  const [highlightedIndex, setHighlightedIndex] = useState<number>();
  const savePosition = useThrottledCallback(saveReadingPosition, SAVE_INTERVAL_MS);
  useEffect(() => () => savePosition.flush(), [savePosition]);

  function scrollToParagraph(index: number): void {
    void listRef.current?.scrollToIndex({ index, viewOffset: -READING_LINE_OFFSET, animated: false });
  }

  function openParagraph(index: number): void {
    setHighlightedIndex(index);
    scrollToParagraph(index);
  }

  const revealText = useCallback(
    (index: number, fraction: number) => {
      const list = listRef.current;
      // `viewPosition` puts that point at the same fraction of the viewport; `viewOffset` moves it to the upper quarter.
      void list?.scrollToIndex({
        index,
        viewPosition: fraction,
        viewOffset: (fraction - 0.25) * list.getWindowSize().height,
        animated: false,
      });
    },
    [listRef],
  );

  function scrollToTop(): void {
    listRef.current?.scrollToTop({ animated: false });
  }

  function handleLoad(): void {
    // The list loads again, at its top, on returning from another tab.
    if (hasLoaded.current) {
      return;
    }
    hasLoaded.current = true;
    const paragraphId = linkedParagraphId ?? getReadingPosition(judgmentId);
    const index = paragraphs.findIndex(({ id }) => id === paragraphId);
    if (linkedParagraphId && index === -1) {
      showToast({ kind: 'info', message: 'That paragraph is no longer in the text of this judgment.' });
    } else if (linkedParagraphId) {
      openParagraph(index);
    } else if (index !== -1) {
      scrollToParagraph(index);
    }
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const scrollableHeight = Math.max(contentSize.height - layoutMeasurement.height, 1);
    progress.set(Math.min(Math.max(contentOffset.y / scrollableHeight, 0), 1));
    const index = listRef.current ? findCurrentIndex(listRef.current, contentOffset.y) : undefined;
    if (index !== currentIndex) {
      setCurrentIndex(index);
      savePosition({ judgmentId, paragraphId: index === undefined ? undefined : paragraphs[index]?.id });
    }
  }

  return {
    currentIndex,
    highlightedIndex,
    progress,
    setHighlightedIndex,
    openParagraph,
    revealText,
    scrollToTop,
    handleLoad,
    handleScroll,
  };
}
