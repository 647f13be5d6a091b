import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { SPACING, type Colors } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useTheme';
import type { Profile } from '../../services/api';
import { useProfileMenu } from './useProfileMenu';

/** Stays over the top of the profile. Once the header has scrolled, it turns opaque and shows the name. */
export const ProfileTopBar: FC<{ profile: Profile; isScrolled: boolean }> = ({ profile, isScrolled }) => {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const openMenu = useProfileMenu(profile);
  const paddingTop = useSafeAreaInsets().top + SPACING.xs;
  return (
    <Row gap="xs" justify="space-between" style={[styles.bar, { paddingTop }, isScrolled && styles.opaque]}>
      <IconButton icon="chevron-back" label="Back" color="onGradient" onPress={() => navigation.goBack()} />
      {isScrolled && (
        <AppText variant="heading" color="onGradient" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
          {profile.name}
        </AppText>
      )}
      <IconButton icon="ellipsis-horizontal" label="Profile options" color="onGradient" onPress={openMenu} />
    </Row>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, padding: SPACING.xs },
    opaque: { backgroundColor: colors.gradientStart },
    name: { flex: 1 },
  });
