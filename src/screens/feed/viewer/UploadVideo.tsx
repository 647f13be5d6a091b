import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, withTiming, type SharedValue } from 'react-native-reanimated';
import { UploadImage } from '../../../components/UploadImage';
import { useUploadSource } from '../../../hooks/useUploadSource';
import { getAppServices } from '../../../services/appServices';
import { VIDEO_PROGRESS_INTERVAL_MS, type VideoPlayerProps } from '../../../services/video';

interface UploadVideoProps extends Omit<VideoPlayerProps, 'source' | 'onProgress'> {
  uploadId: string;
  posterUploadId: string | undefined;
  /** Receives the played fraction. */
  progress: SharedValue<number>;
}

export const UploadVideo: FC<UploadVideoProps> = ({
  uploadId,
  posterUploadId,
  progress,
  contentFit = 'contain',
  ...playerProps
}) => {
  const { video } = getAppServices();
  const source = useUploadSource(uploadId);

  function updateProgress(fraction: number): void {
    const hasLooped = fraction < progress.get();
    progress.set(
      hasLooped ? fraction : withTiming(fraction, { duration: VIDEO_PROGRESS_INTERVAL_MS, easing: Easing.linear }),
    );
  }

  return (
    <>
      {posterUploadId !== undefined && (
        <UploadImage
          uploadId={posterUploadId}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      <video.Player source={source} contentFit={contentFit} onProgress={updateProgress} {...playerProps} />
    </>
  );
};
