import type { FC, PropsWithChildren } from 'react';
import { AppText } from '../../components/AppText';
import { RowGroup, Section } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { OptionList } from '../../components/OptionSheet';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePrivacyQuery, useUpdatePrivacyMutation } from '../../queries/privacy';
import { convertLabelsToOptions } from '../../utils/options';

const VISIBILITY_OPTIONS = convertLabelsToOptions({ public: 'All members', connections: 'Connections only' });
const REQUEST_OPTIONS = convertLabelsToOptions({
  everyone: 'Everyone',
  verified: 'Verified members',
  nobody: 'Nobody',
});

const Setting: FC<PropsWithChildren<{ title: string; explanation: string }>> = ({ title, explanation, children }) => (
  <Section title={title}>
    <RowGroup>{children}</RowGroup>
    <AppText variant="small" color="textSecondary">
      {explanation}
    </AppText>
  </Section>
);

export const PrivacySettingsScreen: FC = () => {
  const { mutate: updateSettings } = useUpdatePrivacyMutation();
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <QueryState query={usePrivacyQuery()}>
        {(settings) => (
          <ScrollContent>
            <Setting
              title="Who can see your profile"
              explanation="Other members always see your name, photo, role, headline and badges. Public posts and answers still appear in feeds and Q&A."
            >
              <OptionList
                options={VISIBILITY_OPTIONS}
                value={settings.profileVisibility}
                onChange={(profileVisibility) => updateSettings({ profileVisibility })}
              />
            </Setting>
            <Setting
              title="Message requests"
              explanation="Choose who can ask to connect. Only your connections can message you."
            >
              <OptionList
                options={REQUEST_OPTIONS}
                value={settings.requestPolicy}
                onChange={(requestPolicy) => updateSettings({ requestPolicy })}
              />
            </Setting>
            <Setting
              title="Connection list"
              explanation="When this is off, only you can see who your connections and followers are, and whom you follow."
            >
              <SwitchRow
                title="Show on my profile"
                value={settings.isConnectionListVisible}
                onChange={(isConnectionListVisible) => updateSettings({ isConnectionListVisible })}
              />
            </Setting>
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
};
