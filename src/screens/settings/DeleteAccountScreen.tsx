import { useState, type FC } from 'react';
import { Button } from '../../components/Button';
import { RowGroup, Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { openAccountPage, useDeleteAccountMutation } from '../../queries/account';

export const DeleteAccountScreen: FC = () => {
  const deleteMutation = useDeleteAccountMutation();
  const [confirmation, setConfirmation] = useState('');
  return (
    <FormScreen
      header={<ScreenHeader title="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          onPress={() => deleteMutation.mutate()}
          isDisabled={confirmation.trim() !== 'DELETE'}
          isLoading={deleteMutation.isPending}
        />
      }
    >
      <Notice
        tone="error"
        icon="warning-outline"
        message="This can’t be undone. Your account is closed at once and erased within 24 hours."
      />
      <Section title="What is deleted">
        <RowGroup>
          <ListRow
            icon="person"
            tone="neutral"
            title="Profile and network"
            subtitle="Connections, followers, badge and reputation"
          />
          <ListRow
            icon="chatbubbles"
            tone="neutral"
            title="Posts, answers and messages"
            subtitle="A question that others answered stays, without your name"
          />
          <ListRow icon="folder" tone="neutral" title="Files, bookmarks and downloads" />
          <ListRow
            icon="business"
            tone="neutral"
            title="Applications, jobs and firm pages"
            subtitle="A firm page stays if it has another admin"
          />
        </RowGroup>
      </Section>
      <Button label="Download your data first" icon="open-outline" variant="tonal" onPress={openAccountPage} />
      <TextField
        label="Type DELETE to confirm"
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
};
