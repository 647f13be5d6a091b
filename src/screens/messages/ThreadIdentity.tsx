import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/Icon';
import { MemberName } from '../../components/MemberName';
import { RADII } from '../../constants';
import type { Thread } from '../../services/api';
import { getThreadTitle } from './threadLabels';

export const ThreadAvatar: FC<{ thread: Thread; size: number }> = ({ thread: { member }, size }) =>
  member ? (
    <Avatar name={member.name} uploadId={member.photoUploadId} size={size} />
  ) : (
    <View style={styles.circle}>
      <IconTile icon="person" tone="neutral" size={size} />
    </View>
  );

/** Omits the Pro badge, which would truncate most names on a narrow phone. */
export const ThreadName: FC<{ thread: Thread }> = ({ thread }) =>
  thread.member ? (
    <MemberName member={{ ...thread.member, isPro: false }} />
  ) : (
    <AppText variant="bodyStrong" color="textSecondary" numberOfLines={1}>
      {getThreadTitle(thread)}
    </AppText>
  );

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, overflow: 'hidden' },
});
