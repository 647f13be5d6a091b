import { useMutation } from '@tanstack/react-query';
import { api, type Bookmark } from '../services/api';
import { useUserId } from '../stores/sessionStore';
import { getJudgmentQueryOptions, judgmentsQueryKey } from './judgments';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

export interface BookmarkTarget {
  paragraphId: string;
  /** Absent when the judgment was withdrawn. */
  judgmentId: string | undefined;
}

const bookmarksQueryKey = [...judgmentsQueryKey, 'bookmarks'];

export function useBookmarksQuery(): PaginatedQuery<Bookmark> {
  return usePaginatedQuery({ queryKey: bookmarksQueryKey, fetchPage: (cursor) => api.listBookmarks({ cursor }) });
}

/** Fetches the judgment even when no reader shows it, so that its download receives the change. */
function refetchBookmarks(userId: string, { judgmentId }: BookmarkTarget): Promise<unknown> {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: bookmarksQueryKey }),
    judgmentId && queryClient.prefetchQuery(getJudgmentQueryOptions(userId, judgmentId)),
  ]);
}

export function useSaveBookmarkMutation(): Mutation<BookmarkTarget & { note: string }> {
  const userId = useUserId();
  return useMutation({
    mutationFn: ({ paragraphId, note }) => api.saveBookmark(paragraphId, { note }),
    onSuccess: (_result, target) => refetchBookmarks(userId, target),
  });
}

export function useDeleteBookmarkMutation(): Mutation<BookmarkTarget> {
  const userId = useUserId();
  return useMutation({
    mutationFn: ({ paragraphId }) => api.deleteBookmark(paragraphId),
    onSuccess: (_result, target) => refetchBookmarks(userId, target),
  });
}
