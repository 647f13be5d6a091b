import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants';
import { ROLE_LABELS } from '../constants/members';
import { usePushScreen } from '../hooks/useAppNavigation';
import type { MemberSummary } from '../services/api';
import { joinDetails } from '../utils/format';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Column, Row } from './Layout';
import { MemberName } from './MemberName';
import { Touchable } from './Touchable';

interface MemberRowProps {
  member: MemberSummary;
  /** Defaults to the role and jurisdiction. */
  details?: string;
  avatarSize?: number;
  trailing?: ReactNode;
  /** Defaults to opening the profile. */
  onPress?(): void;
}

export const describeMember = (member: MemberSummary): string =>
  joinDetails(ROLE_LABELS[member.role], member.jurisdiction?.replace(/, India$/, ''));

export const MemberRow: FC<MemberRowProps> = ({
  member,
  details = describeMember(member),
  avatarSize,
  trailing,
  onPress,
}) => {
  const pushScreen = usePushScreen();
  return (
    <Row gap="sm">
      <Touchable
        label={member.name}
        accessibilityHint={joinDetails(member.isVerified && 'Verified', details)}
        onPress={() => (onPress ? onPress() : pushScreen('Profile', { memberId: member.id }))}
        style={styles.member}
      >
        <Avatar name={member.name} uploadId={member.photoUploadId} size={avatarSize} />
        <Column isFlexible>
          <MemberName member={member} numberOfLines={2} />
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  member: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
