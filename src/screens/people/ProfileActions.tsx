import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVerificationQuery } from '../../queries/verification';
import type { Profile } from '../../services/api';
import { formatDate } from '../../utils/format';
import { ConnectionButtons, FollowButton } from './RelationshipButtons';

const VerificationPrompt: FC = () => {
  const navigation = useAppNavigation();
  const isPending = useVerificationQuery().data?.latestRequest?.status === 'pending';
  return (
    <RowGroup>
      <ListRow
        icon={isPending ? 'time' : 'shield-checkmark'}
        tone="accent"
        title={isPending ? 'Verification in review' : 'Get verified'}
        subtitle={isPending ? 'We’ll notify you when it’s decided' : 'Show colleagues that your enrolment is checked'}
        onPress={() => navigation.navigate('Verification')}
      />
    </RowGroup>
  );
};

export const OwnProfileActions: FC<{ profile: Profile }> = ({ profile }) => {
  const navigation = useAppNavigation();
  return (
    <Column gap="md">
      <Row gap="sm">
        <Button
          label="Edit profile"
          icon="create-outline"
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.action}
        />
        <Button
          label="Privacy"
          icon="lock-closed-outline"
          variant="outline"
          onPress={() => navigation.navigate('PrivacySettings')}
          style={styles.action}
        />
      </Row>
      {!profile.isVerified && <VerificationPrompt />}
    </Column>
  );
};

function describeConnectionStatus({ name, relationship, requestCooldownExpiresAt }: Profile): string | undefined {
  switch (relationship.connectionStatus) {
    case 'received':
      return `${name} wants to connect.`;
    case 'sent':
      return 'Request sent. You can message each other once it’s accepted.';
    case 'unavailable':
      return requestCooldownExpiresAt
        ? `You can send another request on ${formatDate(requestCooldownExpiresAt)}.`
        : `${name} limits who can send a connection request.`;
    default:
      return undefined;
  }
}

export const VisitorActions: FC<{ profile: Profile }> = ({ profile }) => {
  const statusMessage = describeConnectionStatus(profile);
  return (
    <Column gap="md">
      <Row gap="sm" isWrapping>
        <ConnectionButtons member={profile} style={styles.action} />
        <FollowButton member={profile} style={styles.action} />
      </Row>
      {statusMessage !== undefined && <Notice message={statusMessage} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: '40%' },
});
