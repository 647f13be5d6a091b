import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { BottomSheet } from '../../src/components/BottomSheet';
import { ThemeProvider } from '../../src/components/ThemeProvider';
import { ToastHost } from '../../src/components/Toast';
import { AccountContext } from '../../src/queries/account';
import { queryClient } from '../../src/queries/queryClient';
import { getSession } from '../../src/stores/sessionStore';
import { buildAccount } from './account';
import { signIn } from './session';

configure({ asyncUtilTimeout: 15_000 });

const Stack = createNativeStackNavigator();

/** Renders `component` as the only screen, signed in as `account`. `onNavigate` receives actions for other screens. */
export async function renderScreen(component, { params = undefined, account = buildAccount() } = {}) {
  if (!getSession()) {
    await signIn(account.id);
  }
  const onNavigate = jest.fn();
  const navigation = createNavigationContainerRef();
  render(
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <AccountContext value={account}>
          <NavigationContainer
            ref={navigation}
            onUnhandledAction={(action) => onNavigate(action.payload ?? action.type)}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject" component={component} initialParams={params} />
            </Stack.Navigator>
            <BottomSheet />
            <ToastHost />
          </NavigationContainer>
        </AccountContext>
      </ThemeProvider>
    </QueryClientProvider>,
  );
  // Flushes the store updates of requests that resolve at once.
  await act(() => Promise.resolve());
  return { onNavigate, navigation };
}

export async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
