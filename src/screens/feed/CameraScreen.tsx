import { useEffect, useState, type FC, type ReactElement } from 'react';
import { PermissionNotice } from '../../components/PermissionNotice';
import { CAMERA_DENIED_LABEL } from '../../constants/posts';
import { useCameraAccess, useRequestCameraAccessMutation } from '../../queries/cameraAccess';
import type { LocalFile } from '../../types/files';
import type { ScreenProps } from '../../types/navigation/root';
import { CameraCapture, type CameraSettings } from './camera/CameraCapture';
import { CaptureReview } from './camera/CaptureReview';
import { Viewer, ViewerMessage, ViewerSpinner } from './viewer/ViewerLayout';

const INITIAL_SETTINGS = {
  reel: { facing: 'front', mode: 'video' },
  story: { facing: 'back', mode: 'picture' },
} as const;

export const CameraScreen: FC<ScreenProps<'Camera'>> = ({ route }) => {
  const { kind } = route.params;
  const access = useCameraAccess();
  const { mutate: requestAccess } = useRequestCameraAccessMutation();
  const [settings, setSettings] = useState<CameraSettings>(INITIAL_SETTINGS[kind]);
  const [capturedFile, setCapturedFile] = useState<LocalFile>();
  useEffect(() => requestAccess(), [requestAccess]);

  function renderContent(): ReactElement {
    if (capturedFile) {
      return <CaptureReview kind={kind} file={capturedFile} onRetake={() => setCapturedFile(undefined)} />;
    }
    if (access === 'granted') {
      return (
        <CameraCapture kind={kind} settings={settings} onSettingsChange={setSettings} onCapture={setCapturedFile} />
      );
    }
    return (
      <ViewerMessage>
        {access === 'denied' ? (
          <PermissionNotice
            icon="camera-outline"
            title="Camera or microphone is off"
            message={`Pilcrow needs both to record your ${kind}. You can still go back and choose from your library.`}
            actionLabel={CAMERA_DENIED_LABEL}
          />
        ) : (
          <ViewerSpinner />
        )}
      </ViewerMessage>
    );
  }

  return <Viewer>{renderContent()}</Viewer>;
};
