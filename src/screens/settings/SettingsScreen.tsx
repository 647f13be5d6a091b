import { setStringAsync as copyToClipboard } from 'expo-clipboard';
import Constants from 'expo-constants';
import type { FC } from 'react';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup, Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { openOptionSheet } from '../../components/OptionSheet';
import { PlanUsage } from '../../components/plan/PlanUsage';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { openAccountPage, useAccount } from '../../queries/account';
import { useLegalDocumentQuery } from '../../queries/legal';
import { setAppearancePreference, useAppearanceStore } from '../../stores/appearanceStore';
import { showToast } from '../../stores/toastStore';
import type { ScreenProps } from '../../types/navigation/root';
import { convertLabelsToOptions } from '../../utils/options';
import { openSignOutConfirmation } from './signOutConfirmation';

const APPEARANCE_LABELS = { system: 'Same as phone', light: 'Light', dark: 'Dark' };

async function openMailApp(email: string): Promise<void> {
  try {
    await Linking.openURL(`mailto:${email}`);
  } catch {
    await copyToClipboard(email);
    showToast({ kind: 'info', message: 'This phone has no mail app, so the address was copied.' });
  }
}

export const SettingsScreen: FC<ScreenProps<'Settings'>> = ({ navigation }) => {
  const account = useAccount();
  const appearance = useAppearanceStore((state) => state.preference);
  const contactEmail = useLegalDocumentQuery('terms').data?.contactEmail;

  function chooseAppearance(): void {
    openOptionSheet({
      title: 'Appearance',
      options: convertLabelsToOptions(APPEARANCE_LABELS),
      value: appearance,
      onChange: setAppearancePreference,
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <PlanUsage />
        <Section title="Preferences">
          <RowGroup>
            <ListRow
              icon="lock-closed"
              title="Privacy"
              subtitle="Profile, requests and connection list"
              onPress={() => navigation.navigate('PrivacySettings')}
            />
            <ListRow icon="ban" title="Blocked members" onPress={() => navigation.navigate('BlockedMembers')} />
            <ListRow
              icon="notifications"
              title="Notifications"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
            <ListRow
              icon="contrast"
              title="Appearance"
              subtitle={APPEARANCE_LABELS[appearance]}
              onPress={chooseAppearance}
            />
          </RowGroup>
        </Section>
        <Section title="About">
          <RowGroup>
            <ListRow
              icon="document-text"
              title="Terms of use"
              onPress={() => navigation.navigate('LegalDocument', { documentName: 'terms' })}
            />
            <ListRow
              icon="eye-off"
              title="Privacy notice"
              onPress={() => navigation.navigate('LegalDocument', { documentName: 'privacy' })}
            />
            {contactEmail ? (
              <ListRow
                icon="mail"
                title="Contact us"
                subtitle={contactEmail}
                onPress={() => openMailApp(contactEmail)}
              />
            ) : null}
          </RowGroup>
        </Section>
        <Section title="Account">
          <RowGroup>
            <ListRow icon="key" title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
            <ListRow
              icon="cloud-download"
              title="Download your data"
              subtitle="Opens your account page"
              onPress={openAccountPage}
            />
            <ListRow
              icon="log-out"
              title="Sign out"
              subtitle={account.email}
              trailing={null}
              onPress={openSignOutConfirmation}
            />
            <ListRow
              icon="trash"
              tone="error"
              title="Delete account"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Section>
        <AppText variant="caption" color="textSecondary" isCentered>
          Pilcrow {Constants.expoConfig?.version}
        </AppText>
      </ScrollContent>
    </Screen>
  );
};
