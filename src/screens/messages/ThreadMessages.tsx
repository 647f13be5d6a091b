import { useMemo, type FC, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryState';
import { ScrollContent } from '../../components/Screen';
import { SPACING } from '../../constants';
import { EMPTY_HISTORY, getLoadedMessages, getReadableSequence } from '../../queries/messageHistory';
import { useLoadOlderMessagesMutation, useMessageHistoryQuery } from '../../queries/messages';
import { useMarkThreadRead } from '../../queries/threadActivity';
import type { Thread } from '../../services/api';
import { useIsOffline } from '../../stores/networkStore';
import { useOutboxMessages } from '../../stores/outboxStore';
import { useUserId } from '../../stores/sessionStore';
import { MessageList } from './MessageList';
import { buildThreadEntries } from './threadEntries';
import { getThreadTitle } from './threadLabels';
import { ThreadSkeleton } from './ThreadSkeleton';

export const ThreadMessages: FC<{ thread: Thread }> = ({ thread }) => {
  const { id: memberId, peerReadSequence } = thread;
  const userId = useUserId();
  const isOffline = useIsOffline();
  const historyQuery = useMessageHistoryQuery(thread);
  const olderMessagesMutation = useLoadOlderMessagesMutation(thread);
  const outboxMessages = useOutboxMessages(memberId);
  const history = historyQuery.data ?? EMPTY_HISTORY;
  const isLoaded = history.syncedRevision !== null;
  const entries = useMemo(
    () => buildThreadEntries({ userId, messages: getLoadedMessages(history), outboxMessages, peerReadSequence }),
    [userId, history, outboxMessages, peerReadSequence],
  );
  useMarkThreadRead(memberId, getReadableSequence(history, memberId));

  function loadOlderMessages(): void {
    if (history.olderCursor && !olderMessagesMutation.isPending && !isOffline) {
      olderMessagesMutation.mutate(history.olderCursor);
    }
  }

  function renderHeader(): ReactElement | null {
    if (isLoaded && !history.olderCursor) {
      return null;
    }
    return isOffline ? (
      <AppText variant="small" color="textSecondary" isCentered style={styles.offlineNote}>
        Earlier messages will load when you’re back online.
      </AppText>
    ) : (
      <Button
        label="Show earlier messages"
        variant="text"
        isLoading={isLoaded ? olderMessagesMutation.isPending : historyQuery.isFetching}
        onPress={isLoaded ? loadOlderMessages : historyQuery.refetch}
      />
    );
  }

  if (entries.length > 0) {
    // The key remounts the list at its end when the history arrives above the outbox messages.
    return (
      <MessageList
        key={String(isLoaded)}
        entries={entries}
        header={renderHeader()}
        onStartReached={loadOlderMessages}
      />
    );
  }
  return (
    <ScrollContent contentContainerStyle={styles.placeholder}>
      {isLoaded ? (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title="No messages"
          message={thread.status === 'open' ? `Write to ${getThreadTitle(thread)}, or attach a file.` : undefined}
        />
      ) : (
        <QueryFallback query={historyQuery} skeleton={<ThreadSkeleton />} />
      )}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  offlineNote: { padding: SPACING.lg },
});
