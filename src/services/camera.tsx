import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, type FC, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalFile } from '../types/files';

/** At 720p, 90 seconds at this bitrate stay under the 25 MB upload limit. */
const VIDEO_BITS_PER_SECOND = 1_800_000;

/** `granted` needs both the camera and the microphone. */
export type CameraAccess = 'granted' | 'denied' | 'undetermined';

export interface ViewfinderHandle {
  takePhoto(): Promise<LocalFile>;
  /** Resolves after `stopRecording` or `maxSeconds`. */
  recordVideo(maxSeconds: number): Promise<LocalFile>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'front' | 'back';
  mode: 'picture' | 'video';
  onReady(): void;
  onError(): void;
}

export interface CameraServices {
  camera: {
    /** Fills its parent. */
    Viewfinder: FC<ViewfinderProps>;
    getAccess(): Promise<CameraAccess>;
    requestAccess(): Promise<CameraAccess>;
  };
}

function convertToLocalFile(capture: { uri: string } | undefined, mediaType: 'image' | 'video'): LocalFile {
  if (!capture) {
    throw new Error(`The camera returned no ${mediaType}`);
  }
  const { uri, name, size } = new File(capture.uri);
  const videoType = name.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
  return { uri, name, sizeBytes: size, mimeType: mediaType === 'image' ? 'image/jpeg' : videoType };
}

const Viewfinder: FC<ViewfinderProps> = ({ ref, facing, mode, onReady, onError }) => {
  const cameraRef = useRef<CameraView>(null);
  // The screen lock would end a recording.
  useKeepAwake();
  useImperativeHandle(ref, () => ({
    takePhoto: async () => convertToLocalFile(await cameraRef.current?.takePictureAsync({ quality: 0.85 }), 'image'),
    // iOS ignores videoBitrate unless the codec is explicit.
    recordVideo: async (maxDuration) =>
      convertToLocalFile(await cameraRef.current?.recordAsync({ maxDuration, codec: 'avc1' }), 'video'),
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      mode={mode}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

function combinePermissions(...permissions: { status: string }[]): CameraAccess {
  if (permissions.some(({ status }) => status === 'denied')) {
    return 'denied';
  }
  return permissions.every(({ status }) => status === 'granted') ? 'granted' : 'undetermined';
}

export function createCameraServices(): CameraServices {
  return {
    camera: {
      Viewfinder,
      getAccess: async () =>
        combinePermissions(await Camera.getCameraPermissionsAsync(), await Camera.getMicrophonePermissionsAsync()),
      requestAccess: async () =>
        combinePermissions(
          await Camera.requestCameraPermissionsAsync(),
          await Camera.requestMicrophonePermissionsAsync(),
        ),
    },
  };
}
