import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { describeNotification } from '../../components/notifications/describeNotification';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING, type Colors } from '../../constants';
import { useStyles } from '../../hooks/useTheme';
import type { InboxNotification } from '../../services/api';
import { formatAge, joinDetails } from '../../utils/format';

export const NotificationRow: FC<{ notification: InboxNotification; onPress(): void }> = ({
  notification,
  onPress,
}) => {
  const styles = useStyles(createStyles);
  const { actor, excerpt, isRead, createdAt } = notification;
  const { title, icon, tone } = describeNotification(notification);
  return (
    <Touchable
      label={isRead ? title : `${title}, unread`}
      accessibilityHint={joinDetails(excerpt, formatAge(createdAt))}
      onPress={() => onPress()}
      style={styles.row}
    >
      {actor ? (
        <View>
          <Avatar name={actor.name} uploadId={actor.photoUploadId} />
          <View style={styles.kindBadge}>
            <IconTile icon={icon} tone={tone} size={22} />
          </View>
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} size={44} />
      )}
      <Column isFlexible>
        <AppText variant={isRead ? 'body' : 'bodyStrong'}>{title}</AppText>
        {Boolean(excerpt) && (
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {excerpt}
          </AppText>
        )}
      </Column>
      <Column gap="sm" align="flex-end">
        <AppText variant="caption" color="textSecondary">
          {formatAge(createdAt)}
        </AppText>
        {!isRead && <View style={styles.unreadDot} />}
      </Column>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
    kindBadge: {
      position: 'absolute',
      right: -7,
      bottom: -7,
      overflow: 'hidden',
      borderWidth: 2,
      borderRadius: RADII.pill,
      borderColor: colors.surface,
    },
    unreadDot: { width: 9, height: 9, borderRadius: RADII.pill, backgroundColor: colors.primary },
  });
