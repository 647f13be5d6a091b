import { Image } from 'expo-image';
import { useState, type FC } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PlayBadge } from '../../../components/posts/PlayBadge';
import { Touchable } from '../../../components/Touchable';
import { RADII, type Colors } from '../../../constants';
import { useStyles } from '../../../hooks/useTheme';
import { getAppServices } from '../../../services/appServices';
import type { LocalFile } from '../../../types/files';
import { useIsPlaybackAllowed } from '../viewer/useIsPlaybackAllowed';

const VideoPreview: FC<{ uri: string }> = ({ uri }) => {
  const styles = useStyles(createStyles);
  const { video } = getAppServices();
  const isPlaybackAllowed = useIsPlaybackAllowed();
  const [isPaused, setIsPaused] = useState(true);
  return (
    <Touchable
      label={isPaused ? 'Play preview' : 'Pause preview'}
      onPress={() => setIsPaused(!isPaused)}
      style={styles.video}
    >
      <video.Player source={{ uri }} isPlaying={isPlaybackAllowed && !isPaused} isLooping />
      {isPaused && <PlayBadge size={48} />}
    </Touchable>
  );
};

interface MediaThumbnailProps {
  file: LocalFile;
  removeLabel: string;
  onRemove(): void;
  /** Gives the thumbnail its size. */
  style: StyleProp<ViewStyle>;
}

export const MediaThumbnail: FC<MediaThumbnailProps> = ({ file: { uri, mimeType }, removeLabel, onRemove, style }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, style]}>
      {mimeType.startsWith('video/') ? (
        <VideoPreview key={uri} uri={uri} />
      ) : (
        <Image source={{ uri }} accessibilityLabel="Selected photo" style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.removeButton}>
        <IconButton icon="close" variant="overlay" label={removeLabel} onPress={onRemove} />
      </View>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: { borderRadius: RADII.control, overflow: 'hidden', backgroundColor: colors.mediaBackground },
    video: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    removeButton: { position: 'absolute', top: 2, right: 2 },
  });
