import { useEffect, useEffectEvent, useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { cancelAnimation, Easing, ReduceMotion, withTiming, type SharedValue } from 'react-native-reanimated';
import { UploadImage } from '../../../components/UploadImage';
import type { MediaStatus } from '../../../services/video';

const IMAGE_DURATION_MS = 6000;

interface StoryImageProps {
  uploadId: string;
  isPlaying: boolean;
  /** Receives the elapsed fraction. */
  progress: SharedValue<number>;
  onStatusChange(status: MediaStatus): void;
  onEnd(): void;
}

/** Shows an image for a fixed time after it has loaded. */
export const StoryImage: FC<StoryImageProps> = ({ uploadId, isPlaying, progress, onStatusChange, onEnd }) => {
  const [isLoaded, setIsLoaded] = useState(false);
  const reportEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isPlaying || !isLoaded) {
      return;
    }
    const remainingMs = (1 - progress.get()) * IMAGE_DURATION_MS;
    progress.set(withTiming(1, { duration: remainingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
    const timeout = setTimeout(() => reportEnd(), remainingMs);
    return () => {
      clearTimeout(timeout);
      cancelAnimation(progress);
    };
  }, [isPlaying, isLoaded, progress]);

  function handleLoad(): void {
    setIsLoaded(true);
    onStatusChange('ready');
  }

  return (
    <UploadImage
      uploadId={uploadId}
      contentFit="contain"
      // A copy in the disk cache would outlive the story.
      cachePolicy="memory"
      onLoad={handleLoad}
      onError={() => onStatusChange('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
};
