import { memo, useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { LinkedText } from '../../../components/LinkedText';
import { describeMember, MemberRow } from '../../../components/MemberRow';
import { PlayBadge } from '../../../components/posts/PlayBadge';
import { PostActions } from '../../../components/posts/PostActions';
import { usePostMenu } from '../../../components/posts/usePostMenu';
import { Touchable } from '../../../components/Touchable';
import { UploadImage } from '../../../components/UploadImage';
import { SPACING } from '../../../constants';
import type { Attachment, Post } from '../../../services/api';
import { formatAge, joinDetails } from '../../../utils/format';
import { MediaLoader } from './MediaLoader';
import { ProgressSegments } from './ProgressSegments';
import { UploadVideo } from './UploadVideo';
import { useIsPlaybackAllowed } from './useIsPlaybackAllowed';
import { ViewerFooter } from './ViewerLayout';

const MAX_FULL_SCREEN_ASPECT_RATIO = 0.6;

/** A tall portrait video fills the screen. Filling it with any other would crop too much. */
function getContentFit(frame: Attachment | undefined): 'cover' | 'contain' {
  return frame?.width && frame.height && frame.width / frame.height <= MAX_FULL_SCREEN_ASPECT_RATIO
    ? 'cover'
    : 'contain';
}

const ReelDetails: FC<{ reel: Post }> = ({ reel }) => {
  const openMenu = usePostMenu(reel);
  return (
    <Row gap="md" align="flex-end" style={styles.details}>
      <Column gap="sm" isFlexible style={styles.caption}>
        <MemberRow
          member={reel.author}
          avatarSize={40}
          details={joinDetails(describeMember(reel.author), formatAge(reel.createdAt), reel.editedAt && 'Edited')}
        />
        {reel.text !== '' && <LinkedText text={reel.text} citationLinks={reel.citationLinks} numberOfLines={3} />}
      </Column>
      <Column gap="md" align="center">
        <PostActions post={reel} variant="overlay" />
        <IconButton icon="ellipsis-horizontal" label="Reel options" onPress={openMenu} />
      </Column>
    </Row>
  );
};

interface ReelPageProps {
  reel: Post;
  /** This page's index minus the visible page's index. */
  pageOffset: number;
  isMuted: boolean;
}

/** Only the visible reel plays and has controls. The next reel loads paused, and the others show their poster. */
export const ReelPage = memo<ReelPageProps>(function ReelPage({ reel, pageOffset, isMuted }) {
  const [video, poster] = reel.media;
  const contentFit = getContentFit(poster ?? video);
  const isVisible = pageOffset === 0;
  const isPlaybackAllowed = useIsPlaybackAllowed();
  const [isPaused, setIsPaused] = useState(false);
  const progress = useSharedValue(0);

  if (!video || pageOffset < 0 || pageOffset > 1) {
    return poster && <UploadImage uploadId={poster.uploadId} contentFit={contentFit} style={StyleSheet.absoluteFill} />;
  }
  return (
    <>
      <MediaLoader>
        {(setStatus) => (
          <>
            <UploadVideo
              uploadId={video.uploadId}
              posterUploadId={poster?.uploadId}
              isPlaying={isVisible && isPlaybackAllowed && !isPaused}
              isMuted={isMuted}
              contentFit={contentFit}
              isLooping
              progress={progress}
              onStatusChange={setStatus}
            />
            {isVisible && (
              <Touchable
                label={isPaused ? 'Play reel' : 'Pause reel'}
                onPress={() => setIsPaused(!isPaused)}
                style={styles.playbackToggle}
              >
                {isPaused && <PlayBadge />}
              </Touchable>
            )}
          </>
        )}
      </MediaLoader>
      {isVisible && (
        <ViewerFooter>
          <ReelDetails reel={reel} />
          <ProgressSegments label="Reel progress" progress={progress} />
        </ViewerFooter>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  playbackToggle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  details: { pointerEvents: 'box-none' },
  caption: { paddingBottom: SPACING.sm },
});
