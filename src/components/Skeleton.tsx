import { useEffect, type FC, type PropsWithChildren } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADII, SPACING } from '../constants';
import { useThemeColors } from '../hooks/useTheme';
import { Card, RowGroup } from './Card';
import { Column, Row } from './Layout';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export const SkeletonBlock: FC<SkeletonBlockProps> = ({ width = '100%', height = 14, radius = RADII.small }) => (
  <View style={{ width, height, borderRadius: radius, backgroundColor: useThemeColors().border }} />
);

/** Pulses its `SkeletonBlock` descendants and announces them as one loading indicator. */
export const Skeleton: FC<PropsWithChildren> = ({ children }) => {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap: SPACING.md }, animatedStyle]}>
      {children}
    </Animated.View>
  );
};

export const CardsSkeleton: FC<{ count?: number }> = ({ count = 3 }) => (
  <Skeleton>
    {Array.from({ length: count }, (_, index) => (
      <Card key={index}>
        <SkeletonBlock width="92%" height={16} />
        <SkeletonBlock width="58%" height={16} />
        <SkeletonBlock width="80%" height={12} />
        <Row gap="sm">
          <SkeletonBlock width={28} height={28} radius={RADII.pill} />
          <SkeletonBlock width="34%" height={12} />
        </Row>
      </Card>
    ))}
  </Skeleton>
);

export const RowsSkeleton: FC<{ count?: number }> = ({ count = 6 }) => (
  <Skeleton>
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={{ paddingVertical: SPACING.md }}>
          <SkeletonBlock width={44} height={44} radius={RADII.pill} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="80%" height={10} />
          </Column>
        </Row>
      ))}
    </RowGroup>
  </Skeleton>
);
