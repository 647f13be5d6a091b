import type { ImageProps } from 'expo-image';
import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { UploadImage } from '../UploadImage';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps extends Pick<ImageProps, 'onLoad' | 'onError'> {
  uploadId: string;
  /** The accessibility label. */
  label: string;
}

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. A pinch or a double tap zooms; dragging pans only while zoomed, so a pager can enclose it. */
export const ZoomableImage: FC<ZoomableImageProps> = ({ label, ...imageProps }) => {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the point (`x`, `y`) in position. */
  function zoomAround(x: number, y: number, newScale: number, duration: number): void {
    'worklet';
    const ratio = newScale / scale.get();
    const newOffsetX = (x - width / 2) * (1 - ratio) + offsetX.get() * ratio;
    const newOffsetY = (y - height / 2) * (1 - ratio) + offsetY.get() * ratio;
    const animateTo = (value: number): number => (duration > 0 ? withTiming(value, { duration }) : value);
    offsetX.set(animateTo(clampOffset(newOffsetX, width, newScale)));
    offsetY.set(animateTo(clampOffset(newOffsetY, height, newScale)));
    scale.set(animateTo(newScale));
    scheduleOnRN(setIsZoomed, newScale > 1);
  }

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    zoomAround(focalX, focalY, clamp(scale.get() * scaleChange, 1, MAX_SCALE), 0);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => zoomAround(x, y, scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, 200));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.frame}>
        <Animated.View style={[styles.content, animatedStyle]}>
          <UploadImage
            {...imageProps}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  // Decodes at twice the displayed size, for zooming. Android crashes on drawing a 50-megapixel photo at full size.
  image: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
