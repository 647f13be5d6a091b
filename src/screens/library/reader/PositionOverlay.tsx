import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { SPACING, type Colors } from '../../../constants';
import { useStyles } from '../../../hooks/useTheme';

interface PositionOverlayProps {
  progress: SharedValue<number>;
  opinionTitle: string | undefined;
}

/** The progress bar, and whose opinion is on screen. It covers the top edge of the list. */
export const PositionOverlay: FC<PositionOverlayProps> = ({ progress, opinionTitle }) => {
  const styles = useStyles(createStyles);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View style={styles.overlay}>
      {opinionTitle !== undefined && (
        <View style={styles.opinion}>
          <AppText variant="captionStrong" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {opinionTitle}
          </AppText>
        </View>
      )}
      <Animated.View style={[styles.progress, progressStyle]} />
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    overlay: { position: 'absolute', top: 0, left: 0, right: 0, minHeight: 3, pointerEvents: 'none' },
    progress: {
      position: 'absolute',
      width: '100%',
      height: 3,
      transformOrigin: 'left',
      backgroundColor: colors.accent,
    },
    opinion: {
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
      paddingBottom: 6,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
