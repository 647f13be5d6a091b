import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '../../constants';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useLikeMutation } from '../../queries/posts';
import type { Post } from '../../services/api';
import { playLightHaptic } from '../../services/haptics';
import { formatCount, formatNumber } from '../../utils/format';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';
import { openPostShareSheet } from './sharePost';

const VARIANTS = {
  card: { iconSize: 22, color: 'textSecondary', likedColor: 'error' },
  overlay: { iconSize: 28, color: 'onGradient', likedColor: 'badge' },
} as const;

interface ActionButtonProps extends TouchableProps {
  icon: IconName;
  iconColor?: ColorName;
  count?: number;
  variant: keyof typeof VARIANTS;
}

const ActionButton: FC<ActionButtonProps> = ({ icon, iconColor, count = 0, variant, ...props }) => {
  const { iconSize, color } = VARIANTS[variant];
  return (
    <Touchable style={[styles.button, styles[variant]]} {...props}>
      <Icon name={icon} size={iconSize} color={iconColor ?? color} />
      {count > 0 && (
        <AppText variant="label" color={color}>
          {formatNumber(count)}
        </AppText>
      )}
    </Touchable>
  );
};

interface PostActionsProps {
  post: Post;
  variant: keyof typeof VARIANTS;
  isDetail?: boolean;
}

/** The like, comment and share buttons. The parent arranges them. */
export const PostActions: FC<PostActionsProps> = ({ post, variant, isDetail }) => {
  const pushScreen = usePushScreen();
  const { mutate: setLike } = useLikeMutation(post.id);

  function toggleLike(): void {
    playLightHaptic();
    setLike({ isLiked: !post.isLiked });
  }

  return (
    <>
      <ActionButton
        variant={variant}
        icon={post.isLiked ? 'heart' : 'heart-outline'}
        iconColor={post.isLiked ? VARIANTS[variant].likedColor : undefined}
        label={`${post.isLiked ? 'Unlike' : 'Like'}, ${formatCount(post.likeCount, 'like')}`}
        count={post.likeCount}
        onPress={toggleLike}
      />
      <ActionButton
        variant={variant}
        icon="chatbubble-outline"
        label={`Comment, ${formatCount(post.commentCount, 'comment')}`}
        count={post.commentCount}
        disabled={isDetail}
        onPress={() => pushScreen('PostDetail', { postId: post.id })}
      />
      <ActionButton
        variant={variant}
        icon="paper-plane-outline"
        label="Share"
        onPress={() => openPostShareSheet(post.id)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  card: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.sm },
  overlay: { gap: 2 },
});
