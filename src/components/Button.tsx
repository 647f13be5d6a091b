import type { FC } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from '../constants';
import { useThemeColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'transparent', foreground: 'onPrimary' },
  accent: { background: 'accent', border: 'transparent', foreground: 'onAccent' },
  tonal: { background: 'primaryContainer', border: 'transparent', foreground: 'primary' },
  outline: { background: 'transparent', border: 'primary', foreground: 'primary' },
  text: { background: 'transparent', border: 'transparent', foreground: 'primary' },
  textOnGradient: { background: 'transparent', border: 'transparent', foreground: 'onGradient' },
  destructive: { background: 'error', border: 'transparent', foreground: 'onError' },
  destructiveOutline: { background: 'transparent', border: 'error', foreground: 'error' },
} as const satisfies Record<string, Record<string, ColorName>>;

const COMPACT_HEIGHT = 36;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** Distinguishes buttons that repeat in a list, such as "Follow Sana Idris". */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}) => {
  const colors = useThemeColors();
  const { background, border, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      hitSlop={isCompact ? (MIN_TOUCH_SIZE - COMPACT_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 18} color={foreground} />}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: { minHeight: COMPACT_HEIGHT, gap: SPACING.xs, paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
