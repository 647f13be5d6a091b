import type { FC } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADII, SPACING, type Colors } from '../constants';
import { useStyles, useThemeColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createInputStyles } from './inputStyles';
import { Touchable } from './Touchable';

interface SearchFieldProps extends TextInputProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(value: string): void;
  isOnGradient?: boolean;
}

export const SearchField: FC<SearchFieldProps> = ({ isOnGradient, ...props }) => {
  const styles = useStyles(createStyles);
  const inputStyles = useStyles(createInputStyles);
  const colors = useThemeColors();
  return (
    <View style={[styles.frame, !isOnGradient && styles.onSurface]}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        style={[inputStyles.input, styles.text]}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
};

/** Looks like a search field on the gradient header, and opens a search screen. */
export const SearchButton: FC<{ label: string; onPress(): void }> = ({ label, onPress }) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.frame}>
      <Icon name="search" color="textSecondary" />
      <AppText color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.6} style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      minHeight: 46,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.lg,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    onSurface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceVariant },
    text: { flex: 1, paddingHorizontal: 10 },
  });
