import { useEffect, type FC } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BOX_SHADOWS,
  FLOATING_BUTTON_SIZE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TAB_BAR_HEIGHT,
  type Colors,
} from '../constants';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStyles } from '../hooks/useTheme';
import { useSheetStore } from '../stores/sheetStore';
import { hideToast, useToastStore } from '../stores/toastStore';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const ICONS = {
  success: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  error: 'alert-circle-outline',
} as const;
const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;

/** A modal covers the app, so the bottom sheet renders a host of its own while it is open. */
export const ToastHost: FC<{ isInSheet?: boolean }> = ({ isInSheet = false }) => {
  const styles = useStyles(createStyles);
  const isActiveHost = useSheetStore((state) => state.isOpen === isInSheet);
  const toast = useToastStore((state) => (isActiveHost ? state.toast : null));
  const top = useSafeAreaInsets().top + SPACING.sm;
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottom = Math.max(useBottomInset(), keyboardHeight) + TAB_BAR_HEIGHT + SPACING.md;

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, action, kind = 'success' } = toast;
  return (
    <Row role="status" style={[styles.toast, isInSheet ? { top } : { bottom }]}>
      <Row gap="sm" isFlexible style={styles.content}>
        <Icon name={ICONS[kind]} color="onGradient" />
        <AppText color="onGradient" style={styles.message}>
          {message}
        </AppText>
      </Row>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color="onGradientAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      minHeight: FLOATING_BUTTON_SIZE,
      left: SPACING.lg,
      right: SPACING.lg,
      borderRadius: RADII.control,
      backgroundColor: colors.toast,
      boxShadow: BOX_SHADOWS.floating,
      pointerEvents: 'box-none',
    },
    content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, pointerEvents: 'none' },
    message: { flex: 1 },
    action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  });
