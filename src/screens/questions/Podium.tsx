import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING, type Colors } from '../../constants';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useTheme';
import type { LeaderboardEntry } from '../../services/api';
import { formatCount } from '../../utils/format';

const PodiumStep: FC<{ entry: LeaderboardEntry }> = ({ entry: { rank, points, member } }) => {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  const isFirst = rank === 1;
  return (
    <Touchable
      label={`Rank ${rank}, ${member.name}, ${formatCount(points, 'point')}`}
      onPress={() => pushScreen('Profile', { memberId: member.id })}
      style={styles.step}
    >
      {isFirst && <Icon name="trophy" color="accent" />}
      <Avatar name={member.name} uploadId={member.photoUploadId} size={isFirst ? 68 : 54} />
      <AppText variant="label" isCentered numberOfLines={2}>
        {member.name}
      </AppText>
      <View style={[styles.base, isFirst && styles.firstBase, { minHeight: 108 - rank * 16 }]}>
        <AppText variant="title" color={isFirst ? 'onAccentContainer' : 'primary'} maxFontSizeMultiplier={1.3}>
          {rank}
        </AppText>
        <AppText variant="captionStrong" color={isFirst ? 'onAccentContainer' : 'primary'} isCentered>
          {formatCount(points, 'point')}
        </AppText>
      </View>
    </Touchable>
  );
};

/** The first three entries, with the first in the middle. */
export const Podium: FC<{ entries: LeaderboardEntry[] }> = ({ entries: [first, second, third] }) => (
  <Card style={useStyles(createStyles).card}>
    {[second, first, third].map((entry) => entry && <PodiumStep key={entry.member.id} entry={entry} />)}
  </Card>
);

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: SPACING.sm },
    step: { flex: 1, maxWidth: 140, alignItems: 'center', gap: SPACING.sm },
    base: {
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.control,
      backgroundColor: colors.primaryContainer,
    },
    firstBase: { backgroundColor: colors.accentContainer },
  });
