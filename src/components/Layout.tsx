import type { FC } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../constants';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export const Column: FC<LayoutProps> = ({ gap, align, justify, isFlexible, style, ...props }) => (
  <View
    style={[{ gap: gap && SPACING[gap], alignItems: align, justifyContent: justify }, isFlexible && { flex: 1 }, style]}
    {...props}
  />
);

export const Row: FC<LayoutProps & { isWrapping?: boolean }> = ({ isWrapping, style, ...props }) => (
  <Column align="center" style={[{ flexDirection: 'row' }, isWrapping && { flexWrap: 'wrap' }, style]} {...props} />
);
