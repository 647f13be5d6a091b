import { setStringAsync } from 'expo-clipboard';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { openActionSheet, openConfirmationSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { LinkedText } from '../../../components/LinkedText';
import { describeMember, MemberRow } from '../../../components/MemberRow';
import { openReportSheet } from '../../../components/ReportSheet';
import { SPACING } from '../../../constants';
import { useAccount } from '../../../queries/account';
import { useDeleteCommentMutation } from '../../../queries/comments';
import type { PostComment } from '../../../services/api';
import { showToast } from '../../../stores/toastStore';
import { formatAge, joinDetails } from '../../../utils/format';

const AVATAR_SIZE = 36;

export const CommentCard = memo<{ comment: PostComment }>(function CommentCard({ comment }) {
  const isOwnComment = useAccount().id === comment.author.id;
  const { mutate: deleteComment } = useDeleteCommentMutation();

  function confirmDeletion(): void {
    openConfirmationSheet({
      title: 'Delete this comment?',
      message: 'It will be removed for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
      onConfirm: () => deleteComment(comment),
    });
  }

  function openMenu(): void {
    openActionSheet('Comment', [
      {
        icon: 'copy-outline',
        label: 'Copy text',
        onPress: () => setStringAsync(comment.text).then(() => showToast({ message: 'Copied' })),
      },
      !isOwnComment && {
        icon: 'flag-outline',
        label: 'Report comment',
        onPress: () => openReportSheet({ targetType: 'comment', targetId: comment.id }),
      },
      comment.canDelete && {
        icon: 'trash-outline',
        label: 'Delete comment',
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ]);
  }

  return (
    <View style={styles.comment}>
      <MemberRow
        member={comment.author}
        avatarSize={AVATAR_SIZE}
        details={joinDetails(describeMember(comment.author), formatAge(comment.createdAt))}
        trailing={
          <IconButton icon="ellipsis-horizontal" label="Comment options" color="textSecondary" onPress={openMenu} />
        }
      />
      <LinkedText text={comment.text} citationLinks={comment.citationLinks} style={styles.text} />
    </View>
  );
});

const styles = StyleSheet.create({
  comment: { paddingTop: SPACING.sm, paddingBottom: SPACING.md, marginRight: -SPACING.sm },
  text: { marginLeft: AVATAR_SIZE + SPACING.md, marginRight: SPACING.sm },
});
