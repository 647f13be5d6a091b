import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useSheetStore } from '../../../stores/sheetStore';

/** False while the app is in the background, or another screen or a sheet covers this screen. */
export function useIsPlaybackAllowed(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isScreenFocused = useIsFocused();
  const isSheetVisible = useSheetStore((state) => state.content !== null);
  return isAppActive && isScreenFocused && !isSheetVisible;
}
