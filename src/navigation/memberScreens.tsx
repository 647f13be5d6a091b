import type { ReactElement } from 'react';
import { AccountMenuScreen } from '../screens/settings/AccountMenuScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { Account } from '../services/api';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function renderMemberScreens(account: Account): ReactElement {
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
      <Stack.Screen name="AccountMenu" component={AccountMenuScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </>
  );
}
