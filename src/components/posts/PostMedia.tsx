import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Colors } from '../../constants';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useTheme';
import type { Attachment, Post } from '../../services/api';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/format';
import { AppText } from '../AppText';
import { FileCard } from '../files/FileCard';
import { useOpenFile } from '../files/useOpenFile';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { UploadImage } from '../UploadImage';
import { PlayBadge } from './PlayBadge';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;
const GRID_ASPECT_RATIO = 4 / 3;

function getAspectRatio([image, ...otherImages]: Attachment[]): number {
  if (otherImages.length > 0 || !image?.width || !image.height) {
    return GRID_ASPECT_RATIO;
  }
  return Math.min(Math.max(image.width / image.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** The image indexes in each column, by image count. */
const GRID_COLUMNS: Record<number, number[][]> = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

const ImageGrid: FC<{ post: Post }> = ({ post: { id: postId, media } }) => {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  const cells = media.map(({ uploadId }, imageIndex) => (
    <Touchable
      key={imageIndex}
      label={`Open photo ${imageIndex + 1} of ${media.length}`}
      onPress={() => pushScreen('PostImages', { postId, imageIndex })}
      style={styles.cell}
    >
      <UploadImage uploadId={uploadId} style={StyleSheet.absoluteFill} />
    </Touchable>
  ));
  return (
    <Row gap="xs" align="stretch" style={[styles.frame, { aspectRatio: getAspectRatio(media) }]}>
      {GRID_COLUMNS[media.length]?.map((imageIndexes, columnIndex) => (
        <Column key={columnIndex} gap="xs" isFlexible>
          {imageIndexes.map((imageIndex) => cells[imageIndex])}
        </Column>
      ))}
    </Row>
  );
};

const ReelPoster: FC<{ post: Post }> = ({ post }) => {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  const [video, poster] = post.media;
  return (
    <Touchable
      label={`Play reel by ${post.author.name}`}
      onPress={() => pushScreen('Reels', { postId: post.id })}
      style={[styles.frame, styles.reel]}
    >
      {poster && <UploadImage uploadId={poster.uploadId} style={StyleSheet.absoluteFill} />}
      <View style={styles.duration}>
        <AppText variant="captionStrong" color="onGradient">
          {joinDetails('Reel', formatDuration(video?.durationMs ?? 0))}
        </AppText>
      </View>
      <PlayBadge size={48} />
    </Touchable>
  );
};

const DocumentCard: FC<{ file: Attachment }> = ({ file }) => {
  const openFile = useOpenFile();
  return <FileCard file={file} onPress={() => openFile(file)} />;
};

export const PostMedia: FC<{ post: Post }> = ({ post }) => {
  const [firstFile] = post.media;
  if (!firstFile) {
    return null;
  }
  if (post.kind === 'reel') {
    return <ReelPoster post={post} />;
  }
  return firstFile.mimeType === 'application/pdf' ? <DocumentCard file={firstFile} /> : <ImageGrid post={post} />;
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: { borderRadius: RADII.control, overflow: 'hidden' },
    cell: { flex: 1, backgroundColor: colors.surfaceVariant },
    reel: {
      aspectRatio: MIN_ASPECT_RATIO,
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      padding: SPACING.md,
      backgroundColor: colors.gradientEnd,
    },
    duration: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.pill,
      backgroundColor: colors.scrim,
    },
  });
