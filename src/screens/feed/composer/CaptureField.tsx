import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { pickPhotos, pickVideo } from '../../../components/files/pickers';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { RADII } from '../../../constants';
import { CAMERA_DENIED_LABEL, MAX_VIDEO_SECONDS } from '../../../constants/posts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCameraAccess } from '../../../queries/cameraAccess';
import type { LocalFile } from '../../../types/files';
import { formatBytes } from '../../../utils/bytes';
import { formatDuration } from '../../../utils/duration';
import { joinDetails } from '../../../utils/format';
import { MediaThumbnail } from './MediaThumbnail';
import { useAttachMedia } from './useAttachMedia';

interface CaptureFieldProps {
  kind: 'reel' | 'story';
  file: LocalFile | undefined;
  onRemove(): void;
}

/** The video or photo of a reel or story: its sources, then its preview. */
export const CaptureField: FC<CaptureFieldProps> = ({ kind, file, onRemove }) => {
  const navigation = useAppNavigation();
  const isCameraDenied = useCameraAccess() === 'denied';
  const { mutate: attachMedia, isPending } = useAttachMedia(kind);
  const durationHint = `Up to ${MAX_VIDEO_SECONDS[kind]} seconds`;
  const cameraHint = kind === 'reel' ? durationHint : 'Take a photo or record a video';

  function attachPickedFile(pickedFile: LocalFile | undefined): void {
    if (pickedFile) {
      attachMedia(pickedFile);
    }
  }

  if (isPending) {
    return (
      <Column align="center">
        <Skeleton>
          <SkeletonBlock {...styles.preview} radius={RADII.control} />
        </Skeleton>
      </Column>
    );
  }
  if (file) {
    return (
      <Column gap="sm" align="center">
        <MediaThumbnail
          file={file}
          removeLabel={file.durationMs === undefined ? 'Remove photo' : 'Remove video'}
          onRemove={onRemove}
          style={styles.preview}
        />
        <AppText variant="caption" color="textSecondary">
          {joinDetails(file.durationMs !== undefined && formatDuration(file.durationMs), formatBytes(file.sizeBytes))}
        </AppText>
      </Column>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="camera-outline"
        title="Use the camera"
        subtitle={isCameraDenied ? CAMERA_DENIED_LABEL : cameraHint}
        onPress={() => navigation.navigate('Camera', { kind })}
      />
      {kind === 'story' && (
        <ListRow
          icon="image-outline"
          title="Choose a photo"
          subtitle="From your library"
          onPress={() => pickPhotos().then(([photo]) => attachPickedFile(photo))}
        />
      )}
      <ListRow
        icon="film-outline"
        title="Choose a video"
        subtitle={durationHint}
        onPress={() => pickVideo().then(attachPickedFile)}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  preview: { width: 162, height: 288 },
});
