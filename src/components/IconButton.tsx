import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, type ColorName, type Colors } from '../constants';
import { useStyles } from '../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: 'text', header: 'gradientStart', filled: 'onPrimary', overlay: 'onGradient' } as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `header` sits on the gradient header and `overlay` on an image or video. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  badgeCount = 0,
  isDisabled,
}) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, variant !== 'plain' && styles[variant]]}>
        <Icon name={icon} size={variant === 'plain' ? 22 : 20} color={color} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
    circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
    header: { backgroundColor: colors.onGradient },
    filled: { backgroundColor: colors.primary },
    overlay: { backgroundColor: colors.scrim },
    disabled: { opacity: 0.4 },
    badge: { position: 'absolute', top: -2, right: -2 },
  });
