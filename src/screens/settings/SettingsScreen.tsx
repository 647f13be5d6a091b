import type { FC } from 'react';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { signOut } from '../../queries/auth';
import type { ScreenProps } from '../../types/navigation/root';

export const SettingsScreen: FC<ScreenProps<'Settings'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="Settings" />
    <ScrollContent>
      <RowGroup>
        <ListRow
          icon="document-text"
          title="Terms of use"
          onPress={() => navigation.navigate('LegalDocument', { documentName: 'terms' })}
        />
        <ListRow
          icon="log-out"
          title="Sign out"
          onPress={() =>
            openConfirmationSheet({
              title: 'Sign out?',
              message: 'Your data is removed from this phone.',
              confirmLabel: 'Sign out',
              onConfirm: signOut,
            })
          }
        />
      </RowGroup>
    </ScrollContent>
  </Screen>
);
