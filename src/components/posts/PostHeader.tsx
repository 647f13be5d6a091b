import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useAppNavigation, usePushScreen } from '../../hooks/useAppNavigation';
import type { FirmSummary, Post } from '../../services/api';
import { formatAge, joinDetails } from '../../utils/format';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { describeMember, MemberRow } from '../MemberRow';
import { Touchable } from '../Touchable';
import { usePostMenu } from './usePostMenu';

const FirmLink: FC<{ firm: FirmSummary; details: string }> = ({ firm, details }) => {
  const pushScreen = usePushScreen();
  return (
    <Touchable
      label={firm.name}
      accessibilityHint={details}
      onPress={() => pushScreen('Firm', { firmId: firm.id })}
      style={styles.firm}
    >
      <Avatar name={firm.name} uploadId={firm.logoUploadId} shape="square" />
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {firm.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </Column>
    </Touchable>
  );
};

export const PostHeader: FC<{ post: Post; isDetail: boolean }> = ({ post, isDetail }) => {
  const navigation = useAppNavigation();
  const openMenu = usePostMenu(post, isDetail ? () => navigation.goBack() : undefined);
  const details = joinDetails(
    post.firm ? 'Firm update' : describeMember(post.author),
    formatAge(post.createdAt),
    post.editedAt && 'Edited',
    post.visibility === 'connections' && 'Connections only',
  );
  const menuButton = (
    <IconButton icon="ellipsis-horizontal" label="Post options" color="textSecondary" onPress={openMenu} />
  );
  return (
    <View style={styles.header}>
      {post.firm ? (
        <Row gap="sm">
          <FirmLink firm={post.firm} details={details} />
          {menuButton}
        </Row>
      ) : (
        <MemberRow member={post.author} details={details} trailing={menuButton} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { marginRight: -SPACING.sm },
  firm: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
