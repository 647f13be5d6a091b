import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentProps, FC } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ScreenHeader } from '../components/ScreenHeader';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { RootRoutes } from '../types/navigation/root';
import type { Stack } from './stack';

type NavigatorProps = Required<ComponentProps<typeof Stack.Navigator>>;

const VIEWER_ROUTE_NAMES: (keyof RootRoutes)[] = ['Camera', 'FileViewer', 'PostImages', 'Reels', 'Stories'];

/** From iOS 26, a swipe anywhere goes back by default, which conflicts with paging and panning. */
const VIEWER_OPTIONS: NativeStackNavigationOptions = { animation: 'fade', fullScreenGestureEnabled: false };

export const getScreenOptions: NavigatorProps['screenOptions'] = ({ route }) => ({
  headerShown: false,
  ...(VIEWER_ROUTE_NAMES.includes(route.name) && VIEWER_OPTIONS),
});

const BackHeader: FC = () => useAppNavigation().canGoBack() && <ScreenHeader />;

export const renderScreenLayout: NavigatorProps['screenLayout'] = ({ children }) => (
  <ErrorBoundary header={<BackHeader />}>{children}</ErrorBoundary>
);

/** A link that arrives on a sign-in screen is restored as the only route, which would leave Back with no target. */
export const keepTabsAsFirstRoute: NavigatorProps['UNSTABLE_router'] = (router) => ({
  getRehydratedState(state, options) {
    if (state.stale === false || !options.routeNames.includes('Tabs') || state.routes[0]?.name === 'Tabs') {
      return router.getRehydratedState(state, options);
    }
    return router.getRehydratedState({ routes: [{ name: 'Tabs' }, ...state.routes] }, options);
  },
});
