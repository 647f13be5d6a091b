import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Colors } from '../constants';
import { useStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export const Chip: FC<ChipProps> = ({ label, onPress, role = 'button', isSelected = false, trailingIcon }) => {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center', paddingVertical: SPACING.xs },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 14,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  });
