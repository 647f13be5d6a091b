import { useEffect, useRef, useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipTabs } from '../../../components/ChipBar';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants';
import { MAX_VIDEO_SECONDS } from '../../../constants/posts';
import { getAppServices } from '../../../services/appServices';
import type { ViewfinderHandle, ViewfinderProps } from '../../../services/camera';
import { showToast } from '../../../stores/toastStore';
import type { LocalFile } from '../../../types/files';
import { formatDuration } from '../../../utils/duration';
import { convertLabelsToOptions } from '../../../utils/options';
import { VIEWER_COLORS, ViewerFooter, ViewerHeader, ViewerMessage } from '../viewer/ViewerLayout';

const MODE_OPTIONS = convertLabelsToOptions({ picture: 'Photo', video: 'Video' });

export type CameraSettings = Pick<ViewfinderProps, 'facing' | 'mode'>;

const RecordingTimer: FC<{ isRecording: boolean; maxSeconds: number }> = ({ isRecording, maxSeconds }) => {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!isRecording) {
      return;
    }
    const startTimeMs = Date.now();
    const interval = setInterval(() => setElapsedMs(Math.min(Date.now() - startTimeMs, maxSeconds * 1000)), 1000);
    return () => {
      clearInterval(interval);
      setElapsedMs(0);
    };
  }, [isRecording, maxSeconds]);
  return (
    <View style={[styles.timer, isRecording && styles.recording]}>
      <AppText variant="label" role="timer" style={styles.timerText}>
        {formatDuration(elapsedMs)} / {formatDuration(maxSeconds * 1000)}
      </AppText>
    </View>
  );
};

interface CameraCaptureProps {
  kind: 'reel' | 'story';
  settings: CameraSettings;
  onSettingsChange(settings: CameraSettings): void;
  onCapture(file: LocalFile): void;
}

export const CameraCapture: FC<CameraCaptureProps> = ({ kind, settings, onSettingsChange, onCapture }) => {
  const { camera } = getAppServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isCapturing, setIsCapturing] = useState(false);
  const isVideo = settings.mode === 'video';
  const isRecording = isVideo && isCapturing;
  const recordingLabel = isRecording ? 'Stop recording' : 'Start recording';

  async function captureMedia(viewfinder: ViewfinderHandle): Promise<void> {
    setIsCapturing(true);
    try {
      onCapture(await (isVideo ? viewfinder.recordVideo(MAX_VIDEO_SECONDS[kind]) : viewfinder.takePhoto()));
    } catch (error) {
      console.warn('Camera capture failed', error);
      showToast({ kind: 'error', message: 'The camera stopped before that was saved.' });
    }
    setIsCapturing(false);
  }

  function pressShutter(): void {
    if (isRecording) {
      viewfinderRef.current?.stopRecording();
    } else if (viewfinderRef.current) {
      void captureMedia(viewfinderRef.current);
    }
  }

  if (status === 'failed') {
    return (
      <ViewerMessage>
        <EmptyState
          icon="videocam-off-outline"
          tone="neutral"
          title="The camera didn’t start"
          message="Another app may be using it."
          action={{ label: 'Retry', icon: 'refresh', onPress: () => setStatus('starting') }}
        />
      </ViewerMessage>
    );
  }
  return (
    <>
      <camera.Viewfinder
        ref={viewfinderRef}
        {...settings}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
      <ViewerHeader>
        <Row isFlexible>
          {isVideo && <RecordingTimer isRecording={isRecording} maxSeconds={MAX_VIDEO_SECONDS[kind]} />}
        </Row>
      </ViewerHeader>
      <ViewerFooter>
        {kind === 'story' && !isCapturing && (
          <Column align="center">
            <ChipTabs
              options={MODE_OPTIONS}
              value={settings.mode}
              onChange={(mode) => onSettingsChange({ ...settings, mode })}
            />
          </Column>
        )}
        <Row justify="space-evenly">
          <View style={styles.spacer} />
          <Touchable
            label={isVideo ? recordingLabel : 'Take photo'}
            disabled={status !== 'ready' || (isCapturing && !isVideo)}
            onPress={pressShutter}
            style={styles.shutter}
          >
            <View style={[styles.shutterCenter, isVideo && styles.recording, isRecording && styles.stopMark]} />
          </Touchable>
          <IconButton
            icon="camera-reverse-outline"
            variant="overlay"
            label="Flip camera"
            isDisabled={isCapturing}
            onPress={() => onSettingsChange({ ...settings, facing: settings.facing === 'front' ? 'back' : 'front' })}
          />
        </Row>
      </ViewerFooter>
    </>
  );
};

const styles = StyleSheet.create({
  timer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: VIEWER_COLORS.scrim,
  },
  timerText: { fontVariant: ['tabular-nums'] },
  recording: { backgroundColor: VIEWER_COLORS.badge },
  spacer: { width: MIN_TOUCH_SIZE },
  shutter: {
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: VIEWER_COLORS.text,
  },
  shutterCenter: { width: 62, height: 62, borderRadius: RADII.pill, backgroundColor: VIEWER_COLORS.text },
  stopMark: { width: 30, height: 30, borderRadius: RADII.small },
});
