import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS } from '../constants';
import { getInitials } from '../utils/format';
import { AppText } from './AppText';
import { UploadImage } from './UploadImage';

interface AvatarProps {
  name: string;
  uploadId?: string | null;
  size?: number;
  /** People are circles and firms are rounded squares. */
  shape?: 'circle' | 'square';
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export const Avatar: FC<AvatarProps> = ({ name, uploadId, size = 44, shape = 'circle' }) => (
  <View
    aria-hidden
    style={[
      styles.avatar,
      {
        width: size,
        height: size,
        borderRadius: size * (shape === 'circle' ? 0.5 : 0.3),
        backgroundColor: getAvatarColor(name),
      },
    ]}
  >
    <AppText
      variant="cardTitle"
      color="onGradient"
      allowFontScaling={false}
      style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
    >
      {getInitials(name)}
    </AppText>
    {uploadId ? <UploadImage uploadId={uploadId} style={StyleSheet.absoluteFill} /> : null}
  </View>
);

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
