import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useThemeColors } from '../hooks/useTheme';
import { useIsOffline } from '../stores/networkStore';

/** Pull to refresh. The indicator shows until `refetch` settles, and not for a background refetch. */
export function useRefreshControl(refetch: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const colors = useThemeColors();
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
    />
  );
}
