import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { BOX_SHADOWS, FLOATING_BUTTON_SIZE, RADII, SPACING, type Colors } from '../constants';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FloatingActionButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isIconOnly?: boolean;
}

export const FloatingActionButton: FC<FloatingActionButtonProps> = ({ icon, label, onPress, isIconOnly }) => {
  const styles = useStyles(createStyles);
  const bottom = useBottomInset() + SPACING.md;
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={24} color="onAccent" />
      {!isIconOnly && (
        <AppText variant="cardTitle" color="onAccent" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: SPACING.lg,
      height: FLOATING_BUTTON_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.card,
      backgroundColor: colors.accent,
      boxShadow: BOX_SHADOWS.floating,
    },
  });
