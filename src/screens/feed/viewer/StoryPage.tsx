import { useEffect, useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { openConfirmationSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { LinkedText } from '../../../components/LinkedText';
import { MemberRow } from '../../../components/MemberRow';
import { openReportSheet } from '../../../components/ReportSheet';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAccount } from '../../../queries/account';
import { useDeletePostMutation } from '../../../queries/posts';
import { useMarkStorySeenMutation } from '../../../queries/stories';
import type { Story, StoryRing } from '../../../services/api';
import { formatAge } from '../../../utils/format';
import { MediaLoader } from './MediaLoader';
import { ProgressSegments } from './ProgressSegments';
import { StoryImage } from './StoryImage';
import { UploadVideo } from './UploadVideo';
import { useIsPlaybackAllowed } from './useIsPlaybackAllowed';
import { ViewerFooter, ViewerHeader } from './ViewerLayout';

const HOLD_DELAY_MS = 200;

const DeleteStoryButton: FC<{ storyId: string }> = ({ storyId }) => {
  const navigation = useAppNavigation();
  const { mutate: deletePost } = useDeletePostMutation();
  const confirmDeletion = (): void =>
    openConfirmationSheet({
      title: 'Delete this story?',
      message: 'Nobody will be able to see it again.',
      confirmLabel: 'Delete',
      onConfirm: () => deletePost(storyId, { onSuccess: () => navigation.goBack() }),
    });
  return <IconButton icon="trash-outline" label="Delete story" onPress={confirmDeletion} />;
};

interface StoryPageProps {
  ring: StoryRing;
  story: Story;
  onPrevious(): void;
  onNext(): void;
}

export const StoryPage: FC<StoryPageProps> = ({ ring: { author, stories }, story, onPrevious, onNext }) => {
  const isOwnStory = useAccount().id === author.id;
  const [isHeld, setIsHeld] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  const isPlaying = useIsPlaybackAllowed() && !isHeld && !isPaused;
  const progress = useSharedValue(0);
  const { mutate: markSeen } = useMarkStorySeenMutation();
  useEffect(() => {
    if (!story.isSeen) {
      markSeen(story.id);
    }
  }, [story, markSeen]);

  const storyIndex = stories.indexOf(story);
  const [file, poster] = story.media;
  const playbackProps = { isPlaying, progress, onEnd: onNext };
  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };
  return (
    <>
      <Row align="stretch" isFlexible>
        <Touchable label="Previous story" onPress={onPrevious} style={styles.previousArea} {...holdProps} />
        <Touchable label="Next story" onPress={onNext} style={styles.nextArea} {...holdProps} />
      </Row>
      {file && (
        <MediaLoader>
          {(setStatus) => (
            <View style={styles.media}>
              {file.durationMs === null ? (
                <StoryImage uploadId={file.uploadId} onStatusChange={setStatus} {...playbackProps} />
              ) : (
                <UploadVideo
                  uploadId={file.uploadId}
                  posterUploadId={poster?.uploadId}
                  onStatusChange={setStatus}
                  {...playbackProps}
                />
              )}
            </View>
          )}
        </MediaLoader>
      )}
      <ViewerHeader
        above={
          <View style={styles.segments}>
            <ProgressSegments
              label={`Story ${storyIndex + 1} of ${stories.length}`}
              progress={progress}
              segmentCount={stories.length}
              activeIndex={storyIndex}
            />
          </View>
        }
      >
        <Column isFlexible>
          <MemberRow member={author} avatarSize={36} details={formatAge(story.createdAt)} />
        </Column>
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Play story' : 'Pause story'}
          onPress={() => setIsPaused(!isPaused)}
        />
      </ViewerHeader>
      <ViewerFooter>
        <Row gap="md">
          <Column isFlexible>
            <LinkedText text={story.text} variant="bodyStrong" />
          </Column>
          {isOwnStory ? (
            <DeleteStoryButton storyId={story.id} />
          ) : (
            <IconButton
              icon="flag-outline"
              label="Report story"
              onPress={() => openReportSheet({ targetType: 'post', targetId: story.id })}
            />
          )}
        </Row>
      </ViewerFooter>
    </>
  );
};

const styles = StyleSheet.create({
  previousArea: { flex: 1 },
  nextArea: { flex: 2 },
  media: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  segments: { paddingRight: SPACING.sm },
});
