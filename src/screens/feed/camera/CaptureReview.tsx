import { Image } from 'expo-image';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getAppServices } from '../../../services/appServices';
import type { LocalFile } from '../../../types/files';
import { useAttachMedia } from '../composer/useAttachMedia';
import { useIsPlaybackAllowed } from '../viewer/useIsPlaybackAllowed';
import { ViewerFooter, ViewerHeader } from '../viewer/ViewerLayout';

interface CaptureReviewProps {
  kind: 'reel' | 'story';
  file: LocalFile;
  onRetake(): void;
}

export const CaptureReview: FC<CaptureReviewProps> = ({ kind, file, onRetake }) => {
  const { video } = getAppServices();
  const navigation = useAppNavigation();
  const isPlaybackAllowed = useIsPlaybackAllowed();
  const { mutate: attachMedia, isPending } = useAttachMedia(kind);
  const allowLeaving = useDiscardConfirmation(true);
  const isVideo = file.mimeType.startsWith('video/');

  function returnToComposer(): void {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <>
      {isVideo ? (
        <video.Player source={{ uri: file.uri }} isPlaying={isPlaybackAllowed} isLooping />
      ) : (
        <Image
          source={{ uri: file.uri }}
          accessibilityLabel="Your photo"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <ViewerHeader />
      <ViewerFooter>
        <Row gap="md">
          <Button
            label="Retake"
            icon="refresh"
            variant="tonal"
            isDisabled={isPending}
            onPress={onRetake}
            style={styles.button}
          />
          <Button
            label={isVideo ? 'Use video' : 'Use photo'}
            variant="accent"
            isLoading={isPending}
            onPress={() => attachMedia(file, { onSuccess: returnToComposer })}
            style={styles.button}
          />
        </Row>
      </ViewerFooter>
    </>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});
