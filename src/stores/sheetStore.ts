import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { registerAccountData } from './accountData';

interface SheetState {
  /** Stays set while the sheet animates out. */
  content: ReactElement | null;
  /** Changes with each `openSheet`, so new content starts with new state. */
  contentKey: number;
  isOpen: boolean;
}

/** The app has one bottom sheet, because iOS cannot present a modal while it dismisses another. */
export const useSheetStore = create<SheetState>(() => ({ content: null, contentKey: 0, isOpen: false }));

/** `content` does not re-render with its caller: it owns its state and its queries. */
export function openSheet(content: ReactElement): void {
  Keyboard.dismiss();
  useSheetStore.setState(({ contentKey }) => ({ content, contentKey: contentKey + 1, isOpen: true }));
}

export function closeSheet(): void {
  useSheetStore.setState({ isOpen: false });
}

/** Closes the sheet, then runs `callback` once a native picker or another sheet can be presented. */
export function closeSheetThen(callback: () => void): void {
  if (!useSheetStore.getState().isOpen) {
    return;
  }
  const unsubscribe = useSheetStore.subscribe(({ content }) => {
    if (!content) {
      unsubscribe();
      callback();
    }
  });
  closeSheet();
}

export function releaseSheetContent(): void {
  useSheetStore.setState(({ isOpen, content }) => ({ content: isOpen ? content : null }));
}

/** Closes the sheet and unmounts its content at once. */
export function discardSheet(): void {
  useSheetStore.setState({ content: null, isOpen: false });
}

registerAccountData({ unloadData: discardSheet });
