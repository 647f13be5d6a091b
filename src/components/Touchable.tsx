import type { FC } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label and a pressed state. */
export const Touchable: FC<TouchableProps> = ({ label, style, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
    {...props}
  />
);
