import type { FC } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, type Colors } from '../constants';
import { useStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a count of 0. */
export const CountBadge: FC<CountBadgeProps> = ({ count, style }) => {
  const styles = useStyles(createStyles);
  return (
    count > 0 && (
      <View style={[styles.badge, style]}>
        <AppText variant="micro" color="onGradient" maxFontSizeMultiplier={1.3}>
          {count > 99 ? '99+' : count}
        </AppText>
      </View>
    )
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      minHeight: 18,
      paddingHorizontal: 5,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.badge,
    },
  });
