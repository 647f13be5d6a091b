import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';
import type { FC } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ThemeProvider } from './src/components/ThemeProvider';
import { FONT_FILES } from './src/constants/fontFiles';
import { RootNavigator } from './src/navigation/RootNavigator';
import { subscribeToDeviceState } from './src/queries/deviceState';
import { queryClient } from './src/queries/queryClient';
import { setAppServices, type AppServices } from './src/services/appServices';
import { configureHttpClient } from './src/services/httpClient';
import { endSession, getSession, restoreSession, saveSession, useSessionStore } from './src/stores/sessionStore';
import { showToast } from './src/stores/toastStore';

const App: FC = () => {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  if (!(areFontsLoaded || fontError) || !isSessionRestored) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

async function handleSessionRevoked(): Promise<void> {
  await endSession();
  showToast({ kind: 'info', message: 'You’ve been signed out.' });
}

/** Starts the app on `services` and returns its root component. */
export function createApp(services: AppServices): FC {
  void keepSplashScreen();
  setAppServices(services);
  configureHttpClient({
    serverUrl: services.serverUrl,
    getSession,
    onTokensRefreshed: saveSession,
    onSessionRevoked: handleSessionRevoked,
  });
  subscribeToDeviceState();
  void restoreSession();
  return App;
}
