import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { api, type CitingJudgment, type DiscussionItem, type Judgment } from '../services/api';
import { isDownloadLocked, useDownload } from '../stores/downloadsStore';
import { useIsOffline } from '../stores/networkStore';
import { accountQueryKey, useAccount } from './account';
import { refreshDownload, useDownloadContentQuery } from './judgmentText';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { planQueryKey } from './plan';
import { queryClient } from './queryClient';

export const judgmentsQueryKey = ['judgments'];

const SUMMARY_POLL_INTERVAL_MS = 5000;

export function getJudgmentQueryOptions(userId: string, judgmentId: string): FetchQueryOptions<Judgment> {
  return {
    queryKey: [...judgmentsQueryKey, 'detail', judgmentId],
    async queryFn() {
      const judgment = await api.getJudgment(judgmentId);
      refreshDownload(userId, judgment).catch((error: unknown) =>
        console.warn(`The download of judgment ${judgmentId} keeps its previous content`, error),
      );
      return judgment;
    },
    // The server decides the lock each time the reader opens.
    staleTime: 0,
  };
}

interface JudgmentState {
  /** The server's answer, or the download while offline or while the server has not answered. */
  judgment: Judgment | undefined;
  isReadingDownload: boolean;
  query: UseQueryResult<Judgment>;
}

export function useJudgment(judgmentId: string): JudgmentState {
  const { id: userId, isPro } = useAccount();
  const isOffline = useIsOffline();
  const download = useDownload(judgmentId);
  const { data: content, isLoading: isReadingDownload } = useDownloadContentQuery(judgmentId);
  const query = useQuery({
    ...getJudgmentQueryOptions(userId, judgmentId),
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data?.summaryStatus === 'generating' && SUMMARY_POLL_INTERVAL_MS,
  });

  const hasPlanChanged = query.data?.isFree === false && query.data.isLocked === isPro;
  useEffect(() => {
    if (hasPlanChanged) {
      void queryClient.invalidateQueries({ queryKey: accountQueryKey });
    }
  }, [hasPlanChanged]);

  const judgment =
    download && content && (isOffline || !query.data)
      ? { ...content.judgment, isLocked: isDownloadLocked(download, isPro) }
      : query.data;
  return { judgment, isReadingDownload, query };
}

export function useCitingJudgmentsQuery(judgmentId: string): PaginatedQuery<CitingJudgment> {
  return usePaginatedQuery({
    queryKey: [...judgmentsQueryKey, 'citing', judgmentId],
    fetchPage: (cursor) => api.listCitingJudgments(judgmentId, { cursor }),
  });
}

export function useDiscussionQuery(judgmentId: string): PaginatedQuery<DiscussionItem> {
  return usePaginatedQuery({
    queryKey: [...judgmentsQueryKey, 'discussion', judgmentId],
    fetchPage: (cursor) => api.listDiscussion(judgmentId, { cursor }),
    staleTime: 0,
  });
}

/** A judgment's detail holds the count of its Discussion list. */
export function invalidateDiscussions(): void {
  for (const view of ['detail', 'discussion']) {
    void queryClient.invalidateQueries({ queryKey: [...judgmentsQueryKey, view] });
  }
}

/** Refetches everything that shows a lock when the server reports another plan. */
export function useLibraryLockSync(): void {
  const { isPro } = useAccount();
  const previousIsPro = useRef(isPro);
  useEffect(() => {
    if (isPro === previousIsPro.current) {
      return;
    }
    previousIsPro.current = isPro;
    for (const queryKey of [judgmentsQueryKey, planQueryKey, ['posts'], ['questions']]) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
    // A refetch of a history loads only new changes, so the quotes in it would keep their previous lock.
    void queryClient.resetQueries({ queryKey: ['messages', 'history'] });
  }, [isPro]);
}
