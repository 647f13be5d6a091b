import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '../hooks/useTheme';
import { useIsOffline } from '../stores/networkStore';

/** iOS draws the indicator behind the content by default. Elsewhere the style would apply to the whole list. */
const FOREGROUND_STYLE = Platform.select({ ios: { zIndex: 1 } });

interface RefreshControlOptions {
  /** The scroll view starts under the status bar, with an `OverscrollGradient`. */
  isOverGradient?: boolean;
}

/** Pull to refresh. The indicator shows until `refetch` settles, and not for a background refetch. */
export function useRefreshControl(
  refetch: () => Promise<unknown>,
  { isOverGradient }: RefreshControlOptions = {},
): ReactElement<RefreshControlProps> {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([refetch()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={refreshContent}
      tintColor={colors.primary}
      colors={[colors.gradientStart]}
      {...(isOverGradient && { tintColor: colors.onGradient, progressViewOffset: insets.top, style: FOREGROUND_STYLE })}
    />
  );
}
