import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { describeMember, MemberRow } from '../../components/MemberRow';
import { SPACING } from '../../constants';
import type { RelatedMember } from '../../services/api';
import { joinDetails } from '../../utils/format';
import { ConnectionButtons, FollowButton } from './RelationshipButtons';

interface MemberCardProps {
  member: RelatedMember;
  /** Why the member is listed, such as a mutual connection. */
  reason?: string | null;
}

export const MemberCard: FC<MemberCardProps> = ({ member, reason }) => {
  const { connectionStatus } = member.relationship;
  return (
    <Card>
      <MemberRow member={member} details={joinDetails(describeMember(member), reason)} />
      {member.headline !== '' && (
        <AppText variant="small" numberOfLines={2}>
          {member.headline}
        </AppText>
      )}
      {connectionStatus !== 'self' && (
        <Row key={member.id} gap="sm">
          <ConnectionButtons member={member} isCompact style={styles.action} />
          {connectionStatus !== 'received' && <FollowButton member={member} isCompact style={styles.action} />}
        </Row>
      )}
    </Card>
  );
};

/** A `MemberRow` with the padding of a list that has the `rows` layout. */
export const MemberListRow: typeof MemberRow = (props) => (
  <View style={styles.listRow}>
    <MemberRow {...props} />
  </View>
);

const styles = StyleSheet.create({
  action: { flex: 1 },
  listRow: { paddingVertical: SPACING.md },
});
