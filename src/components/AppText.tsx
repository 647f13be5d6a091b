import type { FC } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from '../constants';
import { useThemeColors } from '../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const AppText: FC<AppTextProps> = ({ variant = 'body', color = 'text', isCentered, style, ...props }) => {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
};
