import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Colors } from '../constants';
import { useStyles } from '../hooks/useTheme';
import { useIsOffline } from '../stores/networkStore';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** Both headers render it, so a screen does not need to. */
export const OfflineBanner: FC = () => {
  const styles = useStyles(createStyles);
  return (
    useIsOffline() && (
      <Row gap="sm" justify="center" role="status" style={styles.banner}>
        <Icon name="cloud-offline-outline" size={16} color="onAccentContainer" />
        <AppText variant="label" color="onAccentContainer">
          You’re offline
        </AppText>
      </Row>
    )
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    banner: {
      marginHorizontal: SPACING.lg,
      marginTop: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADII.control,
      backgroundColor: colors.accentContainer,
    },
  });
