import { usePushScreen } from '../../hooks/useAppNavigation';
import { useDeletePostMutation } from '../../queries/posts';
import type { Post } from '../../services/api';
import { openActionSheet, openConfirmationSheet } from '../ActionSheet';
import { openReportSheet } from '../ReportSheet';
import { copyPostLink } from './sharePost';

/** Returns a function that opens the actions of a post or reel. */
export function usePostMenu({ id: postId, kind, canManage }: Post, onDeleted?: () => void): () => void {
  const pushScreen = usePushScreen();
  const { mutate: deletePost } = useDeletePostMutation();

  function confirmDeletion(): void {
    openConfirmationSheet({
      title: `Delete this ${kind}?`,
      message: 'Its likes and comments will be deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
      onConfirm: () => deletePost(postId, { onSuccess: onDeleted }),
    });
  }

  return function openMenu() {
    openActionSheet(kind === 'reel' ? 'Reel' : 'Post', [
      canManage && { icon: 'create-outline', label: `Edit ${kind}`, onPress: () => pushScreen('EditPost', { postId }) },
      { icon: 'link-outline', label: 'Copy link', onPress: () => void copyPostLink(postId) },
      canManage
        ? { icon: 'trash-outline', label: `Delete ${kind}`, isDestructive: true, onPress: confirmDeletion }
        : {
            icon: 'flag-outline',
            label: `Report ${kind}`,
            isDestructive: true,
            onPress: () => openReportSheet({ targetType: 'post', targetId: postId }),
          },
    ]);
  };
}
