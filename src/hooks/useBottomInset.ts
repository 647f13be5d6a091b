import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../constants';

/** The height at the bottom of the screen that the home indicator and, on a tab screen, the tab bar cover. */
export function useBottomInset(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return Math.max(useSafeAreaInsets().bottom, SPACING.md) + (isTabScreen ? TAB_BAR_HEIGHT : 0);
}
