import { TEXT_VARIANTS } from '../../../constants';
import { useLibraryStore } from '../../../stores/libraryStore';

const LINE_HEIGHT_RATIO = TEXT_VARIANTS.serifBody.lineHeight / TEXT_VARIANTS.serifBody.fontSize;

/** The member's text size, changed by `sizeOffset` points. */
export function useReaderTextStyle(sizeOffset = 0): { fontSize: number; lineHeight: number } {
  const fontSize = useLibraryStore((state) => state.readerFontSize) + sizeOffset;
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}
