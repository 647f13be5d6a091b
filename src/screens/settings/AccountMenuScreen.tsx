import type { FC } from 'react';
import { Card, RowGroup, Section } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MemberRow } from '../../components/MemberRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../queries/account';
import type { ScreenProps } from '../../types/navigation/root';

export const AccountMenuScreen: FC<ScreenProps<'AccountMenu'>> = ({ navigation }) => {
  const account = useAccount();
  return (
    <Screen>
      <ScreenHeader title="Account" />
      <ScrollContent>
        <Card>
          <MemberRow
            member={account}
            details="View and edit your profile"
            avatarSize={56}
            trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
          />
        </Card>
        <Section title="Documents">
          <RowGroup>
            <ListRow
              icon="folder"
              tone="accent"
              title="Storage"
              subtitle="Your files, on any device"
              onPress={() => navigation.navigate('Storage')}
            />
            <ListRow
              icon="download"
              tone="success"
              title="Downloads"
              subtitle="Judgments you can read offline"
              onPress={() => navigation.navigate('Downloads')}
            />
            <ListRow
              icon="bookmark"
              title="Bookmarks"
              subtitle="Paragraphs and your private notes"
              onPress={() => navigation.navigate('Bookmarks')}
            />
          </RowGroup>
        </Section>
        <Section title="Work">
          <RowGroup>
            <ListRow
              icon="business"
              title="Firms"
              subtitle="Pages you manage or belong to"
              onPress={() => navigation.navigate('MyFirms')}
            />
            <ListRow
              icon="briefcase"
              title="Applications"
              subtitle="Jobs you have applied for"
              onPress={() => navigation.navigate('MyApplications')}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          {account.isStaff && (
            <ListRow
              icon="shield-checkmark"
              title="Review queue"
              subtitle="Verification requests and reports"
              onPress={() => navigation.navigate('ReviewQueue')}
            />
          )}
          <ListRow
            icon="settings"
            tone="neutral"
            title="Settings"
            subtitle="Privacy, notifications and plan"
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};
