import { useEventListener } from 'expo';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, useVideoPlayer, VideoView, type VideoPlayer as NativePlayer } from 'expo-video';
import { useEffect, useRef, type FC } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalFile } from '../types/files';

export const VIDEO_PROGRESS_INTERVAL_MS = 250;
const POSTER_SIZE = { maxWidth: 1280, maxHeight: 1280 };

export type MediaStatus = 'loading' | 'ready' | 'failed';

export interface VideoPlayerProps {
  source: { uri: string; headers?: Record<string, string> };
  isPlaying: boolean;
  contentFit?: 'contain' | 'cover';
  isLooping?: boolean;
  isMuted?: boolean;
  onStatusChange?(status: MediaStatus): void;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
  onEnd?(): void;
}

export interface VideoServices {
  video: {
    /** Fills its parent and has no controls. */
    Player: FC<VideoPlayerProps>;
    /** Reads the duration of a local video and saves its first frame as a JPEG. */
    inspectVideo(uri: string): Promise<{ durationMs: number; poster: LocalFile }>;
  };
}

const STATUSES = { idle: 'loading', loading: 'loading', readyToPlay: 'ready', error: 'failed' } as const;

function applyPlaybackState(player: NativePlayer, isPlaying: boolean, isMuted: boolean): void {
  player.muted = isMuted;
  if (isPlaying) {
    player.play();
  } else {
    player.pause();
  }
}

function restorePosition(player: NativePlayer, positionSeconds: number | undefined): void {
  if (positionSeconds) {
    player.currentTime = positionSeconds;
  }
}

const Player: FC<VideoPlayerProps> = ({
  source: { uri, headers },
  isPlaying,
  contentFit = 'contain',
  isLooping = false,
  isMuted = false,
  onStatusChange,
  onProgress,
  onEnd,
}) => {
  const player = useVideoPlayer({ uri, headers }, (newPlayer) => {
    newPlayer.loop = isLooping;
    newPlayer.timeUpdateEventInterval = VIDEO_PROGRESS_INTERVAL_MS / 1000;
  });
  // A refreshed access token changes `headers`, which replaces the player.
  const positionsByUri = useRef(new Map<string, number>());
  useEffect(() => restorePosition(player, positionsByUri.current.get(uri)), [player, uri]);

  useEffect(() => applyPlaybackState(player, isPlaying, isMuted), [player, isPlaying, isMuted]);
  useEventListener(player, 'statusChange', ({ status }) => onStatusChange?.(STATUSES[status]));
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    positionsByUri.current.set(uri, currentTime);
    onProgress?.(player.duration > 0 ? currentTime / player.duration : 0);
  });
  useEventListener(player, 'playToEnd', () => onEnd?.());
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit={contentFit}
      // Android draws the default surface outside the view hierarchy, where it ignores clipping and covers the poster.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
};

function waitUntilReady(player: NativePlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') {
        resolve();
      } else if (status === 'error') {
        reject(new Error(`Video failed to load: ${error?.message}`));
      }
    });
  });
}

async function saveFirstFrame(player: NativePlayer): Promise<LocalFile> {
  const [frame] = await player.generateThumbnailsAsync([0], POSTER_SIZE);
  if (!frame) {
    throw new Error('generateThumbnailsAsync returned no frame for time 0');
  }
  const image = await ImageManipulator.manipulate(frame).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  return { uri, name: 'poster.jpg', mimeType: 'image/jpeg', sizeBytes: new File(uri).size };
}

export function createVideoServices(): VideoServices {
  return {
    video: {
      Player,
      async inspectVideo(uri) {
        const player = createVideoPlayer(uri);
        try {
          await waitUntilReady(player);
          return { durationMs: player.duration * 1000, poster: await saveFirstFrame(player) };
        } finally {
          player.release();
        }
      },
    },
  };
}
