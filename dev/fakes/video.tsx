import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useEffect, useRef, type FC } from 'react';
import type { VideoPlayerProps, VideoServices } from '../../src/services/video';
import { FILL_STYLE, saveCanvasAsJpeg } from './canvas';

/** A `<video>` cannot send headers, so this downloads the whole file first. A failure gives an unplayable URL. */
function fetchObjectUrl({ uri, headers }: VideoPlayerProps['source']): Promise<string> {
  return axios.get<Blob>(uri, { headers, responseType: 'blob' }).then(
    ({ data }) => URL.createObjectURL(data),
    () => 'data:,',
  );
}

const Player: FC<VideoPlayerProps> = ({
  source,
  isPlaying,
  contentFit = 'contain',
  isLooping,
  isMuted,
  onStatusChange,
  onProgress,
  onEnd,
}) => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const { data: objectUrl } = useQuery({
    queryKey: ['fake-video', source],
    queryFn: () => fetchObjectUrl(source),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  useEffect(() => {
    if (isPlaying && objectUrl) {
      videoRef.current?.play().catch((error: unknown) => console.info('The browser did not start playback', error));
    } else {
      videoRef.current?.pause();
    }
  }, [isPlaying, objectUrl]);
  return (
    <video
      ref={videoRef}
      src={objectUrl}
      loop={isLooping}
      muted={isMuted}
      playsInline
      aria-hidden
      onCanPlay={() => onStatusChange?.('ready')}
      onError={() => onStatusChange?.('failed')}
      onTimeUpdate={({ currentTarget }) => onProgress?.(currentTarget.currentTime / currentTarget.duration || 0)}
      onEnded={onEnd}
      style={{ ...FILL_STYLE, objectFit: contentFit }}
    />
  );
};

export function createFakeVideoServices(): VideoServices {
  return {
    video: {
      Player,
      async inspectVideo(uri) {
        const video = document.createElement('video');
        await new Promise((onseeked, onerror) =>
          Object.assign(video, { onseeked, onerror, src: uri, currentTime: 0.001 }),
        );
        const canvas = Object.assign(document.createElement('canvas'), {
          width: video.videoWidth,
          height: video.videoHeight,
        });
        canvas.getContext('2d')?.drawImage(video, 0, 0);
        return { durationMs: video.duration * 1000, poster: saveCanvasAsJpeg(canvas) };
      },
    },
  };
}
