import { StyleSheet } from 'react-native';
import { FONTS, RADII, SPACING, TEXT_VARIANTS, type Colors } from '../constants';

/** Shared by text fields, select fields and search fields. */
export const createInputStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceVariant,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 14,
      paddingVertical: SPACING.md,
      fontFamily: FONTS.regular,
      fontSize: TEXT_VARIANTS.body.fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 120, lineHeight: TEXT_VARIANTS.body.lineHeight, textAlignVertical: 'top' },
  });
