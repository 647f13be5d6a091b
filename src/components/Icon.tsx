import Ionicons from '@expo/vector-icons/Ionicons';
import type { FC } from 'react';
import { View } from 'react-native';
import { TONES, type ColorName, type Tone } from '../constants';
import { useThemeColors } from '../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export const Icon: FC<IconProps> = ({ name, size = 20, color = 'text' }) => (
  <Ionicons name={name} size={size} color={useThemeColors()[color]} aria-hidden />
);

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconTile: FC<IconTileProps> = ({ icon, tone = 'primary', size = 40 }) => {
  const backgroundColor = useThemeColors()[TONES[tone].background];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={TONES[tone].foreground} />
    </View>
  );
};
