import type { FC, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, type Colors } from '../constants';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';

interface ScreenHeaderProps {
  title?: string;
  actions?: ReactNode;
}

/** The header of a pushed screen. `children` replace the title. */
export const ScreenHeader: FC<PropsWithChildren<ScreenHeaderProps>> = ({ title, actions, children }) => {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.xs;
  return (
    <View>
      <Row style={[styles.header, { paddingTop }]}>
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <Column isFlexible style={styles.title}>
          {children ??
            (Boolean(title) && (
              <AppText variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
            ))}
        </Column>
        {actions}
      </Row>
      <OfflineBanner />
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    header: {
      paddingLeft: SPACING.xs,
      paddingRight: SPACING.sm,
      paddingBottom: SPACING.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    title: { paddingHorizontal: SPACING.xs },
  });
