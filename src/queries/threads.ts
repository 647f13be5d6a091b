import { keepPreviousData, useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { api, type MemberSummary, type Thread } from '../services/api';
import { useOutboxStore } from '../stores/outboxStore';
import { getErrorCode } from '../utils/errors';
import { getPaginatedItems, usePaginatedQuery, type Page, type PaginatedQuery } from './pagination';
import { PERSISTED_QUERY_OPTIONS } from './persistence';
import { queryClient } from './queryClient';

export const threadsQueryKey = ['messages', 'threads'];

const threadListQueryKey = [...threadsQueryKey, 'list'];
const getRecipientsQueryKey = (query: string): string[] => ['messages', 'recipients', query];

export function buildEmptyThread(member: MemberSummary): Thread {
  return {
    id: member.id,
    member,
    status: 'open',
    unreadCount: 0,
    peerReadSequence: 0,
    lastMessage: null,
    lastMessageAt: null,
  };
}

function findCachedItem<Item extends { id: string }>(queryKey: string[], itemId: string): Item | undefined {
  return getPaginatedItems(queryClient.getQueryData<InfiniteData<Page<Item>>>(queryKey)).find(
    ({ id }) => id === itemId,
  );
}

function findOutboxRecipient(memberId: string): MemberSummary | undefined {
  return useOutboxStore.getState().messages.find(({ recipient }) => recipient.id === memberId)?.recipient;
}

/** Lets a member write to a known connection while offline. */
function findCachedThread(memberId: string): Thread | undefined {
  const recipient = findCachedItem<MemberSummary>(getRecipientsQueryKey(''), memberId) ?? findOutboxRecipient(memberId);
  return findCachedItem<Thread>(threadListQueryKey, memberId) ?? (recipient && buildEmptyThread(recipient));
}

/** A first message to a member who has since become hidden keeps a local thread, where it can be copied or deleted. */
async function fetchThread(memberId: string): Promise<Thread> {
  try {
    return await api.getThread(memberId);
  } catch (error) {
    const recipient = findOutboxRecipient(memberId);
    if (getErrorCode(error) !== 'not_found' || !recipient) {
      throw error;
    }
    return { ...buildEmptyThread(recipient), member: null, status: 'unavailable' };
  }
}

export function useThreadsQuery(): PaginatedQuery<Thread> {
  return usePaginatedQuery({
    queryKey: threadListQueryKey,
    fetchPage: (cursor) => api.listThreads({ cursor }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useThreadQuery(memberId: string): UseQueryResult<Thread> {
  return useQuery({
    queryKey: [...threadsQueryKey, 'detail', memberId],
    queryFn: () => fetchThread(memberId),
    initialData: () => findCachedThread(memberId),
    staleTime: 0,
  });
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: [...threadsQueryKey, 'unreadCount'],
    queryFn: () => api.getUnreadMessageCount(),
    ...PERSISTED_QUERY_OPTIONS,
  });
  return data?.unreadCount ?? 0;
}

export function useRecipientsQuery(query: string): PaginatedQuery<MemberSummary> {
  return usePaginatedQuery({
    queryKey: getRecipientsQueryKey(query),
    fetchPage: (cursor) => api.listMessageRecipients({ query, cursor }),
    placeholderData: keepPreviousData,
    ...(query === '' && PERSISTED_QUERY_OPTIONS),
  });
}
