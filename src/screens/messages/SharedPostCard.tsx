import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { UploadImage } from '../../components/UploadImage';
import { RADII, SPACING, type Colors } from '../../constants';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useTheme';
import type { SharedPost } from '../../services/api';

const KINDS = {
  post: { icon: 'newspaper-outline', label: 'Post' },
  reel: { icon: 'play', label: 'Reel' },
  story: { icon: 'time-outline', label: 'Story' },
} as const;

interface SharedPostCardProps {
  post: SharedPost;
  onLongPress(): void;
}

export const SharedPostCard: FC<SharedPostCardProps> = ({ post, onLongPress }) => {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  const { icon, label } = KINDS[post.kind];
  return (
    <Touchable
      label={`${label} by ${post.authorName}`}
      accessibilityHint={post.excerpt}
      onPress={() => pushScreen('PostDetail', { postId: post.id })}
      onLongPress={onLongPress}
      style={styles.card}
    >
      {post.imageUploadId !== null && <UploadImage uploadId={post.imageUploadId} style={styles.image} />}
      <Column gap="sm" style={styles.body}>
        <Row gap="sm">
          <IconTile icon={icon} size={34} />
          <Column isFlexible>
            <AppText variant="label" numberOfLines={1}>
              {post.authorName}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Column>
        </Row>
        {post.excerpt !== '' && (
          <AppText variant="small" numberOfLines={4}>
            {post.excerpt}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { borderRadius: RADII.control, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
    image: { aspectRatio: 16 / 9 },
    body: { padding: SPACING.md },
  });
