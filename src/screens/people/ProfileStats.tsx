import { Fragment, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { SPACING, type Colors } from '../../constants';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useTheme';
import type { ProfileDetails } from '../../services/api';
import { useUserId } from '../../stores/sessionStore';
import { formatNumber } from '../../utils/format';

export const ProfileStats: FC<{ memberId: string; details: ProfileDetails }> = ({ memberId, details }) => {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  const isOwn = useUserId() === memberId;
  const stats = [
    {
      label: 'Reputation',
      value: details.reputation,
      canOpen: isOwn,
      onPress: () => pushScreen('Reputation', undefined),
    },
    {
      label: details.connectionCount === 1 ? 'Connection' : 'Connections',
      value: details.connectionCount,
      canOpen: details.canViewNetwork,
      onPress: () => pushScreen('Network', { memberId, initialList: 'connections' }),
    },
    {
      label: details.followerCount === 1 ? 'Follower' : 'Followers',
      value: details.followerCount,
      canOpen: details.canViewNetwork,
      onPress: () => pushScreen('Network', { memberId, initialList: 'followers' }),
    },
  ];
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value, canOpen, onPress }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <Touchable
            label={`${formatNumber(value)} ${label}`}
            disabled={!canOpen}
            onPress={onPress}
            style={styles.stat}
          >
            <AppText variant="heading" maxFontSizeMultiplier={1.4}>
              {formatNumber(value)}
            </AppText>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', gap: 0, padding: 0, marginHorizontal: SPACING.lg, marginTop: -SPACING.xxl },
    stat: { flex: 1, alignItems: 'center', paddingVertical: SPACING.lg },
    divider: { width: 1, marginVertical: SPACING.xl, backgroundColor: colors.border },
  });
