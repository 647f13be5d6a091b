import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { BOX_SHADOWS, RADII, SPACING, TAB_BAR_HEIGHT, type Colors } from '../constants';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStyles } from '../hooks/useTheme';
import type { TabRoutes } from '../types/navigation/root';

const TABS = {
  Home: { label: 'Home', icon: 'home' },
  Library: { label: 'Library', icon: 'library' },
  Questions: { label: 'Q&A', icon: 'help-circle' },
  Jobs: { label: 'Jobs', icon: 'briefcase' },
  Messages: { label: 'Messages', icon: 'chatbubbles' },
} as const;

export const FloatingTabBar: FC<BottomTabBarProps> = ({ state, descriptors, navigation }) => {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { bottom: useBottomInset() }]}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <View>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      left: 14,
      right: 14,
      height: TAB_BAR_HEIGHT,
      flexDirection: 'row',
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.header,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: BOX_SHADOWS.floating,
    },
    tab: { flexGrow: 1, minWidth: 48, alignItems: 'center', justifyContent: 'center', gap: 2 },
    badge: { position: 'absolute', top: -4, left: 14 },
  });
