import type { FC } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { LinkedText } from '../../components/LinkedText';
import { Tag } from '../../components/Tag';
import { BOX_SHADOWS, RADII, SPACING, type Colors } from '../../constants';
import { useStyles } from '../../hooks/useTheme';
import { retryOutboxMessage } from '../../stores/outboxStore';
import { MessageCard } from './MessageCard';
import { MessageStatus } from './MessageStatus';
import type { ThreadEntry } from './threadEntries';
import { formatMessageDay } from './threadLabels';

interface MessageRowProps {
  entry: ThreadEntry;
  onOpenActions(entry: ThreadEntry): void;
}

export const MessageRow: FC<MessageRowProps> = ({ entry, onOpenActions }) => {
  const styles = useStyles(createStyles);
  const { isOwn, kind, text, status } = entry;
  const cornerStyle = isOwn ? styles.ownCorner : styles.peerCorner;
  const openActions = (): void => onOpenActions(entry);
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      {entry.isFirstOfDay && (
        <View style={styles.daySeparator}>
          <Tag label={formatMessageDay(entry.createdAt)} />
        </View>
      )}
      {kind === 'deleted' && (
        <Row gap="xs" style={[styles.bubble, styles.tombstone, cornerStyle]}>
          <Icon name="ban-outline" size={14} color="textSecondary" />
          <AppText variant="small" color="textSecondary">
            Message deleted
          </AppText>
        </Row>
      )}
      {kind !== 'deleted' && kind !== 'text' && (
        <View style={[styles.card, kind !== 'file' && [styles.frame, styles.surface, cornerStyle]]}>
          <MessageCard entry={entry} onOpenActions={openActions} />
        </View>
      )}
      {text !== '' && (
        // Not one accessible control, so that a screen reader can reach the links in the text.
        <Pressable
          accessible={false}
          onPress={status === 'failed' ? () => retryOutboxMessage(entry.clientId) : undefined}
          onLongPress={openActions}
          style={({ pressed }) => [
            styles.bubble,
            isOwn ? styles.primary : styles.surface,
            cornerStyle,
            pressed && styles.pressed,
          ]}
        >
          <LinkedText
            text={text}
            citationLinks={entry.citationLinks}
            color={isOwn ? 'onPrimary' : undefined}
            accessibilityHint={isOwn ? 'Your message' : 'Received message'}
            accessibilityActions={[{ name: 'openActions', label: 'Message options' }]}
            onAccessibilityAction={openActions}
          />
        </Pressable>
      )}
      {entry.isLastOfGroup && <MessageStatus entry={entry} />}
    </Column>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
    daySeparator: { alignSelf: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.sm },
    bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 11, borderRadius: RADII.card },
    card: { width: '86%' },
    frame: { padding: 6, borderRadius: RADII.card },
    primary: { backgroundColor: colors.primary },
    surface: { backgroundColor: colors.surface, boxShadow: BOX_SHADOWS.card },
    tombstone: { borderWidth: 1, borderColor: colors.border },
    ownCorner: { borderBottomRightRadius: RADII.small },
    peerCorner: { borderBottomLeftRadius: RADII.small },
    pressed: { opacity: 0.8 },
  });
