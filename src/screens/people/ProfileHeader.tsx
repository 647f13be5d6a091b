import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { GradientPanel } from '../../components/GradientHeader';
import { Column } from '../../components/Layout';
import { MemberName } from '../../components/MemberName';
import { RADII, SPACING, type Colors } from '../../constants';
import { ROLE_LABELS } from '../../constants/members';
import { useStyles } from '../../hooks/useTheme';
import type { Profile } from '../../services/api';
import { joinDetails } from '../../utils/format';
import { ProfileStats } from './ProfileStats';

export const ProfileHeader: FC<{ profile: Profile }> = ({ profile }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      <GradientPanel style={styles.panel}>
        <View style={styles.avatarRing}>
          <Avatar name={profile.name} uploadId={profile.photoUploadId} size={88} />
        </View>
        <Column gap="xs" align="center">
          <MemberName member={profile} variant="heading" numberOfLines={3} isOnGradient />
          {profile.headline !== '' && (
            <AppText color="onGradientSecondary" isCentered>
              {profile.headline}
            </AppText>
          )}
          <AppText variant="small" color="onGradientSecondary" isCentered>
            {joinDetails(ROLE_LABELS[profile.role], profile.details?.jurisdiction)}
          </AppText>
        </Column>
      </GradientPanel>
      {profile.details && <ProfileStats memberId={profile.id} details={profile.details} />}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    header: { paddingBottom: SPACING.xs },
    panel: { paddingBottom: SPACING.xxl + SPACING.lg },
    avatarRing: {
      alignSelf: 'center',
      marginTop: SPACING.lg,
      borderWidth: 3,
      borderRadius: RADII.pill,
      borderColor: colors.onGradient,
    },
  });
