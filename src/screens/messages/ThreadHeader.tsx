import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { openActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { describeMember } from '../../components/MemberRow';
import { useBlockMember } from '../../components/people/useBlockMember';
import { openReportSheet } from '../../components/ReportSheet';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../constants';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useIsMemberTyping } from '../../queries/threadActivity';
import type { Thread } from '../../services/api';
import { ThreadAvatar, ThreadName } from './ThreadIdentity';

export const ThreadHeader: FC<{ thread: Thread }> = ({ thread }) => {
  const pushScreen = usePushScreen();
  const blockMember = useBlockMember();
  const isTyping = useIsMemberTyping(thread.id);
  const { member } = thread;

  const identity = (
    <Row gap="md" style={styles.identity}>
      <ThreadAvatar thread={thread} size={40} />
      <Column isFlexible>
        <ThreadName thread={thread} />
        {member && (
          <AppText
            variant={isTyping ? 'captionStrong' : 'caption'}
            color={isTyping ? 'primary' : 'textSecondary'}
            numberOfLines={1}
          >
            {isTyping ? 'typing…' : describeMember(member)}
          </AppText>
        )}
      </Column>
    </Row>
  );
  if (!member) {
    return <ScreenHeader>{identity}</ScreenHeader>;
  }

  const openProfile = (): void => pushScreen('Profile', { memberId: member.id });
  const openOptions = (): void =>
    openActionSheet(member.name, [
      { icon: 'person-outline', label: 'View profile', onPress: openProfile },
      {
        icon: 'flag-outline',
        label: 'Report member',
        isDestructive: true,
        onPress: () => openReportSheet({ targetType: 'member', targetId: member.id }),
      },
      { icon: 'ban-outline', label: 'Block', isDestructive: true, onPress: () => blockMember(member) },
    ]);

  return (
    <ScreenHeader
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="Conversation options"
          color="textSecondary"
          onPress={openOptions}
        />
      }
    >
      <Touchable
        label={`${member.name}’s profile`}
        accessibilityHint={isTyping ? 'Typing' : undefined}
        onPress={openProfile}
      >
        {identity}
      </Touchable>
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  identity: { minHeight: MIN_TOUCH_SIZE },
});
