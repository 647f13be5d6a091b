import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { FC, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Colors } from '../constants';
import { useStyles, useThemeColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';

const OVERSCROLL_HEIGHT = 600;

/** The brand gradient, starting under the status bar. */
export const GradientPanel: FC<PropsWithChildren<{ style?: StyleProp<ViewStyle> }>> = ({ style, children }) => {
  const styles = useStyles(createStyles);
  const colors = useThemeColors();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.panel, { paddingTop }, style]}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.ornamentClip}>
        <View style={styles.ornament} />
      </View>
      {children}
    </LinearGradient>
  );
};

/** Continues a `GradientPanel` above the top of its scroll view, which iOS reveals during a pull. */
export const OverscrollGradient: FC = () => {
  const { gradientStart, gradientEnd } = useThemeColors();
  return (
    <LinearGradient
      colors={[gradientStart, gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 2, y: 0 }}
      style={useStyles(createStyles).overscroll}
    />
  );
};

interface GradientHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a tab screen. `children`, usually a search field, go under the title. */
export const GradientHeader: FC<PropsWithChildren<GradientHeaderProps>> = ({ title, subtitle, actions, children }) => (
  <View>
    <GradientPanel>
      <Row gap="xs" style={useStyles(createStyles).titleRow}>
        <Column gap="xs" isFlexible>
          <AppText variant="title" color="onGradient" role="heading" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText color="onGradientSecondary" maxFontSizeMultiplier={1.3}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </GradientPanel>
    <OfflineBanner />
  </View>
);

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    panel: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.xl,
      paddingBottom: SPACING.xl,
      borderBottomLeftRadius: RADII.header,
      borderBottomRightRadius: RADII.header,
      overflow: 'hidden',
      backgroundColor: colors.gradientStart,
    },
    overscroll: { position: 'absolute', top: -OVERSCROLL_HEIGHT, left: 0, right: 0, height: OVERSCROLL_HEIGHT },
    ornamentClip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
    ornament: {
      position: 'absolute',
      top: -60,
      right: -40,
      width: 200,
      height: 200,
      borderRadius: RADII.pill,
      backgroundColor: colors.gradientOrnament,
    },
    titleRow: { minHeight: MIN_TOUCH_SIZE },
  });
