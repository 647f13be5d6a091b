import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { FC, PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { DARK_COLORS, SPACING, type Colors } from '../../../constants';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { ColorsContext } from '../../../hooks/useTheme';

export const VIEWER_COLORS: Colors = {
  ...DARK_COLORS,
  text: DARK_COLORS.onGradient,
  textSecondary: DARK_COLORS.onGradientSecondary,
};

const { scrim, transparent } = VIEWER_COLORS;

/** A black screen for photos, video and the camera. Its descendants use dark colours in both themes. */
export const Viewer: FC<PropsWithChildren> = ({ children }) => (
  <ColorsContext value={VIEWER_COLORS}>
    {useIsFocused() && <StatusBar style="light" />}
    <View style={styles.viewer}>{children}</View>
  </ColorsContext>
);

/** Overlays the top of a `Viewer`: `above`, then a line with `children` and the close button. */
export const ViewerHeader: FC<PropsWithChildren<{ above?: ReactNode }>> = ({ above, children }) => {
  const navigation = useAppNavigation();
  return (
    <View style={[styles.overlay, styles.header, { paddingTop: useSafeAreaInsets().top + SPACING.sm }]}>
      <LinearGradient colors={[scrim, scrim, transparent]} style={styles.scrim} />
      {above}
      <Row gap="xs" justify="flex-end">
        {children}
        <IconButton icon="close" label="Close viewer" onPress={() => navigation.goBack()} />
      </Row>
    </View>
  );
};

export const ViewerFooter: FC<PropsWithChildren> = ({ children }) => (
  <View style={[styles.overlay, styles.footer, { paddingBottom: useBottomInset() + SPACING.sm }]}>
    <LinearGradient colors={[transparent, scrim, scrim]} locations={[0, 0.55, 1]} style={styles.scrim} />
    {children}
  </View>
);

export const ViewerCenter: FC<PropsWithChildren> = ({ children }) => <View style={styles.center}>{children}</View>;

/** The content of a `Viewer` that has no media to show: a centred state and the close button. */
export const ViewerMessage: FC<PropsWithChildren> = ({ children }) => (
  <>
    <ViewerCenter>{children}</ViewerCenter>
    <ViewerHeader />
  </>
);

export const ViewerSpinner: FC = () => (
  <ActivityIndicator accessibilityLabel="Loading" size="large" color={VIEWER_COLORS.text} />
);

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: VIEWER_COLORS.mediaBackground },
  overlay: { position: 'absolute', left: 0, right: 0, gap: SPACING.sm, pointerEvents: 'box-none' },
  header: { top: 0, paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.xxxl },
  footer: { bottom: 0, paddingHorizontal: SPACING.lg, paddingTop: SPACING.section },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
