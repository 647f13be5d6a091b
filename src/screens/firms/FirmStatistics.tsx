import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING, type Colors } from '../../constants';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useTheme';
import type { Firm } from '../../services/api';
import { formatCappedCount } from '../../utils/cappedCount';
import { formatNumber } from '../../utils/format';

export const FirmStatistics: FC<{ firm: Firm; onShowJobs(): void }> = ({ firm, onShowJobs }) => {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  const { id: firmId, followerCount, memberCount, openJobCount } = firm;
  const statistics = [
    {
      value: formatNumber(followerCount),
      label: followerCount === 1 ? 'Follower' : 'Followers',
      onPress: () => pushScreen('FirmFollowers', { firmId }),
    },
    {
      value: formatCappedCount(memberCount),
      label: memberCount === 1 ? 'Member' : 'Members',
      onPress: () => pushScreen('FirmMembers', { firmId }),
    },
    {
      value: formatCappedCount(openJobCount),
      label: openJobCount === 1 ? 'Open job' : 'Open jobs',
      onPress: onShowJobs,
    },
  ];
  return (
    <Row gap="sm" align="stretch">
      {statistics.map(({ value, label, onPress }) => (
        <Touchable key={label} label={`${value} ${label}`} onPress={onPress} style={styles.statistic}>
          <AppText variant="heading" maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    statistic: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: SPACING.sm,
      borderRadius: RADII.control,
      backgroundColor: colors.surfaceVariant,
    },
  });
