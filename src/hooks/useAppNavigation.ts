import { StackActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootRoutes } from '../types/navigation/root';

/** Navigation for tab screens, shared components and sheets. A stack screen also has its `navigation` prop. */
export const useAppNavigation = (): NavigationProp<RootRoutes> => useNavigation<NavigationProp<RootRoutes>>();

type PushScreen = <Name extends keyof RootRoutes>(name: Name, params: RootRoutes[Name]) => void;

/** Unlike `navigate`, adds a screen even when the current screen has the same name. */
export function usePushScreen(): PushScreen {
  const navigation = useAppNavigation();
  return useCallback<PushScreen>((name, params) => navigation.dispatch(StackActions.push(name, params)), [navigation]);
}
