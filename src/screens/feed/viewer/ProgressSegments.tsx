import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Row } from '../../../components/Layout';
import { RADII } from '../../../constants';
import { VIEWER_COLORS } from './ViewerLayout';

interface ProgressSegmentsProps {
  label: string;
  /** The played fraction of the active segment. */
  progress: SharedValue<number>;
  segmentCount?: number;
  activeIndex?: number;
}

export const ProgressSegments: FC<ProgressSegmentsProps> = ({ label, progress, segmentCount = 1, activeIndex = 0 }) => {
  const activeStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <Row gap="xs" accessible role="progressbar" aria-label={label}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, index >= activeIndex && styles.unplayed]} />
          {index === activeIndex && <Animated.View style={[styles.fill, activeStyle]} />}
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  segment: { flex: 1, height: 3, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { position: 'absolute', inset: 0, transformOrigin: 'left', backgroundColor: VIEWER_COLORS.text },
  unplayed: { opacity: 0.35 },
});
