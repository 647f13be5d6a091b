import { LinearGradient } from 'expo-linear-gradient';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { FollowFirmButton } from '../../components/firms/FollowFirmButton';
import { Column, Row } from '../../components/Layout';
import { RADII, SPACING, type Colors } from '../../constants';
import { useStyles, useThemeColors } from '../../hooks/useTheme';
import type { Firm } from '../../services/api';
import { joinDetails } from '../../utils/format';
import { FirmStatistics } from './FirmStatistics';
import { MembershipButton } from './MembershipButton';

export const FirmOverview: FC<{ firm: Firm; onShowJobs(): void }> = ({ firm, onShowJobs }) => {
  const styles = useStyles(createStyles);
  const { gradientStart, gradientEnd } = useThemeColors();
  return (
    <Card style={styles.card}>
      <LinearGradient colors={[gradientStart, gradientEnd]} start={[0, 0]} end={[1, 1]} style={styles.cover}>
        <View style={styles.ornament} />
      </LinearGradient>
      <View style={styles.logo}>
        <Avatar name={firm.name} uploadId={firm.logoUploadId} shape="square" size={76} />
      </View>
      <Column gap="xs">
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.name}>
          {firm.name}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {joinDetails(firm.location, `@${firm.slug}`)}
        </AppText>
      </Column>
      <FirmStatistics firm={firm} onShowJobs={onShowJobs} />
      <Row gap="sm" isWrapping>
        <FollowFirmButton firm={firm} style={styles.action} />
        <MembershipButton firm={firm} style={styles.action} />
      </Row>
    </Card>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { marginTop: SPACING.sm, paddingTop: SPACING.section },
    cover: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      height: 92,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
      overflow: 'hidden',
    },
    ornament: {
      position: 'absolute',
      top: -70,
      right: -20,
      width: 150,
      height: 150,
      borderRadius: RADII.pill,
      backgroundColor: colors.gradientOrnament,
    },
    logo: { alignSelf: 'flex-start', padding: SPACING.xs, borderRadius: 27, backgroundColor: colors.surface },
    name: { fontSize: 22, lineHeight: 30 },
    action: { flexGrow: 1, minWidth: '45%' },
  });
