import { useMutation, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, type Message, type Thread } from '../services/api';
import { removeOutboxMessage, useOutboxStore } from '../stores/outboxStore';
import { getSession } from '../stores/sessionStore';
import {
  EMPTY_HISTORY,
  hasMissingChanges,
  mergeChanges,
  mergeMessages,
  mergePage,
  type MessageHistory,
} from './messageHistory';
import { invalidatePlan } from './plan';
import { queryClient } from './queryClient';
import { threadsQueryKey } from './threads';
import type { Mutation } from './types';

const PAGE_SIZE = 40;
const THREAD_REFRESH_DELAY_MS = 150;

let threadRefreshTimer: ReturnType<typeof setTimeout> | undefined;

/** Hiding or restoring the other member changes which messages are readable, so it starts a new history. */
const getHistoryQueryKey = ({ id, member }: Thread): QueryKey => ['messages', 'history', id, member !== null];

/** Unlike invalidation alone, also restarts a first load, whose response may predate the change. */
export async function restartQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Refetches previews, receipts and unread counts once for a burst of events. */
export function scheduleThreadRefresh(): void {
  threadRefreshTimer ??= setTimeout(() => {
    threadRefreshTimer = undefined;
    void restartQueries(threadsQueryKey);
  }, THREAD_REFRESH_DELAY_MS);
}

/** Removes from the outbox those of `storedMessages` that it holds, even if their acknowledgements were lost. */
function confirmOutboxMessages(storedMessages: Message[]): void {
  const userId = getSession()?.userId;
  for (const { clientId } of useOutboxStore.getState().messages) {
    if (storedMessages.some((message) => message.senderId === userId && message.clientId === clientId)) {
      removeOutboxMessage(clientId);
    }
  }
}

/** Applies an acknowledged, received or deleted message to the cache. */
export function applyMessage(message: Message): void {
  const isOwn = message.senderId === getSession()?.userId;
  queryClient.setQueriesData<MessageHistory>(
    { queryKey: ['messages', 'history', isOwn ? message.recipientId : message.senderId] },
    (history = EMPTY_HISTORY) => mergeMessages(history, [message]),
  );
  confirmOutboxMessages([message]);
  scheduleThreadRefresh();
}

async function fetchChanges(memberId: string, afterRevision: number): Promise<Message[]> {
  const changes: Message[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.listMessageChanges(memberId, { afterRevision, cursor, limit: PAGE_SIZE });
    changes.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return changes;
}

/** Reads the cache again after each response, because socket events change it while a request is in flight. */
async function synchronizeHistory(thread: Thread): Promise<MessageHistory> {
  const getHistory = (): MessageHistory => queryClient.getQueryData(getHistoryQueryKey(thread)) ?? EMPTY_HISTORY;
  const { syncedRevision } = getHistory();
  if (syncedRevision === null) {
    const page = await api.listMessages(thread.id, { limit: PAGE_SIZE });
    return mergeChanges(mergePage(getHistory(), page), page.items);
  }
  const changes = await fetchChanges(thread.id, syncedRevision);
  return mergeChanges(getHistory(), changes);
}

/** The first fetch loads the newest page. Each later fetch loads only the changes that this device missed. */
export function useMessageHistoryQuery(thread: Thread): UseQueryResult<MessageHistory> {
  const query = useQuery({
    queryKey: getHistoryQueryKey(thread),
    queryFn: () => synchronizeHistory(thread),
    staleTime: 0,
  });
  const { data: history = EMPTY_HISTORY, refetch } = query;
  useEffect(() => confirmOutboxMessages(history.messages), [history]);

  const needsCatchUp = query.isSuccess && query.fetchStatus === 'idle' && hasMissingChanges(history);
  useEffect(() => {
    if (needsCatchUp) {
      void refetch();
    }
  }, [needsCatchUp, refetch]);
  return query;
}

/** Takes the history's `olderCursor`. */
export function useLoadOlderMessagesMutation(thread: Thread): Mutation<string> {
  return useMutation({
    mutationFn: (cursor) => api.listMessages(thread.id, { cursor, limit: PAGE_SIZE }),
    onSuccess: (page, cursor) =>
      queryClient.setQueryData<MessageHistory>(getHistoryQueryKey(thread), (history) =>
        history?.olderCursor === cursor ? mergePage(history, page) : history,
      ),
  });
}

/** Frees a file that was uploaded for a draft and then removed from it. A Storage file is not affected. */
export function useDiscardAttachmentMutation(): Mutation<string> {
  return useMutation({
    mutationFn: (uploadId) => api.discardUpload(uploadId),
    onSuccess: invalidatePlan,
    // The server deletes an unattached upload after a day.
    meta: { handledErrorCodes: ['network_error', 'timeout'] },
  });
}

export function useDeleteMessageMutation(): Mutation<string> {
  return useMutation({
    mutationFn: (messageId) => api.deleteMessage(messageId),
    onSuccess: () => Promise.all([restartQueries(['messages']), invalidatePlan()]),
  });
}
