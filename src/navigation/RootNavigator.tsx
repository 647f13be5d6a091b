import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type FC, type ReactElement } from 'react';
import { BottomSheet } from '../components/BottomSheet';
import { ToastHost } from '../components/Toast';
import { DARK_COLORS } from '../constants';
import { useThemeColors } from '../hooks/useTheme';
import { AccountContext, useAccountQuery } from '../queries/account';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { LegalDocumentScreen } from '../screens/auth/LegalDocumentScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { RequestPasswordResetScreen } from '../screens/auth/RequestPasswordResetScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { Account } from '../services/api';
import { useUserId } from '../stores/sessionStore';
import { linking } from './linking';
import { renderMemberScreens } from './memberScreens';
import { SessionEffects } from './SessionEffects';
import { Stack } from './stack';
import { getScreenOptions, keepTabsAsFirstRoute, renderScreenLayout } from './stackOptions';

function renderScreens(userId: string, account: Account | undefined): ReactElement {
  if (!userId) {
    return (
      <>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RequestPasswordReset" component={RequestPasswordResetScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </>
    );
  }
  if (!account) {
    return <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} options={{ animation: 'fade' }} />;
  }
  if (!account.isOnboarded) {
    return <Stack.Screen name="Onboarding" component={OnboardingScreen} options={{ animation: 'fade' }} />;
  }
  return renderMemberScreens(account);
}

export const RootNavigator: FC = () => {
  const colors = useThemeColors();
  const userId = useUserId();
  const { data: account } = useAccountQuery();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === DARK_COLORS,
      colors: { ...colors, card: colors.surface, notification: colors.badge },
    }),
    [colors],
  );
  return (
    <AccountContext value={account}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        documentTitle={{ enabled: false }}
        onReady={hideSplashScreen}
      >
        {/* `lastUnhandled` opens a link that arrived while signed out, once its screen exists. */}
        <Stack.Navigator
          screenOptions={getScreenOptions}
          screenLayout={renderScreenLayout}
          UNSTABLE_router={keepTabsAsFirstRoute}
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        >
          {renderScreens(userId, account)}
          <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} navigationKey={userId || 'signed-out'} />
        </Stack.Navigator>
        {account?.isOnboarded && <SessionEffects />}
        <BottomSheet />
        <ToastHost />
      </NavigationContainer>
    </AccountContext>
  );
};
