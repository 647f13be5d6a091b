import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type ColorName } from '../constants';
import { useThemeColors } from '../hooks/useTheme';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export const ProgressBar: FC<ProgressBarProps> = ({ label, fraction, color = 'primary' }) => {
  const colors = useThemeColors();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
