import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { SPACING, type ColorName } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { MessageKind, Thread } from '../../services/api';
import { useOutboxMessages, type MessageDraft } from '../../stores/outboxStore';
import { useUserId } from '../../stores/sessionStore';
import { EMPTY_DRAFT, useMessageDraft } from '../../stores/threadStore';
import { joinDetails } from '../../utils/format';
import { getDraftKind } from './threadEntries';
import { ThreadAvatar, ThreadName } from './ThreadIdentity';
import { formatThreadTime, getThreadTitle } from './threadLabels';

const KINDS: Record<MessageKind, { icon?: IconName; label: string }> = {
  text: { label: 'No messages' },
  file: { icon: 'document-attach-outline', label: 'File' },
  post: { icon: 'newspaper-outline', label: 'Shared a post' },
  quote: { icon: 'library-outline', label: 'Quoted a paragraph' },
  deleted: { icon: 'ban-outline', label: 'Message deleted' },
};

interface Preview {
  kind: MessageKind;
  excerpt?: string;
  prefix?: string;
  prefixColor?: ColorName;
}

function buildDraftPreview(draft: MessageDraft, prefix: string, prefixColor?: ColorName): Preview {
  return { kind: getDraftKind(draft), excerpt: draft.text || draft.attachment?.name, prefix, prefixColor };
}

function usePreview({ id, lastMessage, unreadCount }: Thread): Preview {
  const userId = useUserId();
  const draft = useMessageDraft(id);
  const outboxMessages = useOutboxMessages(id);
  const failedMessage = outboxMessages.find(({ status }) => status === 'failed');
  const pendingMessage = outboxMessages.at(-1);
  if (failedMessage) return buildDraftPreview(failedMessage, 'Not sent:', 'error');
  if (pendingMessage) return buildDraftPreview(pendingMessage, 'Sending:');
  if (draft !== EMPTY_DRAFT && unreadCount === 0) return buildDraftPreview(draft, 'Draft:', 'onAccentContainer');
  return { kind: 'text', ...lastMessage, prefix: lastMessage?.senderId === userId ? 'You:' : undefined };
}

export const ThreadRow: FC<{ thread: Thread }> = ({ thread }) => {
  const navigation = useAppNavigation();
  const { kind, excerpt, prefix, prefixColor = 'textSecondary' } = usePreview(thread);
  const { icon, label } = KINDS[kind];
  const previewText = excerpt?.replace(/\s+/g, ' ') || label;
  const time = thread.lastMessageAt && formatThreadTime(thread.lastMessageAt);
  const isUnread = thread.unreadCount > 0;
  const color = isUnread ? 'text' : 'textSecondary';
  return (
    <Touchable
      label={isUnread ? `${getThreadTitle(thread)}, ${thread.unreadCount} unread` : getThreadTitle(thread)}
      accessibilityHint={joinDetails(prefix, previewText, time)}
      onPress={() => navigation.navigate('Thread', { memberId: thread.id })}
      style={styles.row}
    >
      <ThreadAvatar thread={thread} size={48} />
      <Column gap="xs" isFlexible>
        <Row gap="sm">
          <Column isFlexible>
            <ThreadName thread={thread} />
          </Column>
          <AppText variant={isUnread ? 'captionStrong' : 'caption'} color={isUnread ? 'primary' : 'textSecondary'}>
            {time}
          </AppText>
        </Row>
        <Row gap="xs">
          {Boolean(prefix) && (
            <AppText variant="small" color={prefixColor}>
              {prefix}
            </AppText>
          )}
          {icon && <Icon name={icon} size={14} color={color} />}
          <AppText variant={isUnread ? 'label' : 'small'} color={color} numberOfLines={1} style={styles.preview}>
            {previewText}
          </AppText>
          <CountBadge count={thread.unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  preview: { flex: 1 },
});
