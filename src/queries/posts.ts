import { useMutation, useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { api, type Post, type UpdatePostBody } from '../services/api';
import { showToast } from '../stores/toastStore';
import { getPaginatedItems, updateCachedLists, usePaginatedQuery, type Page, type PaginatedQuery } from './pagination';
import { PERSISTED_QUERY_OPTIONS } from './persistence';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

export const postsQueryKey = ['posts'];
export const storiesQueryKey = [...postsQueryKey, 'stories'];
const listsQueryKey = [...postsQueryKey, 'lists'];
const getDetailQueryKey = (postId: string): string[] => [...postsQueryKey, 'detail', postId];

export function useFeedQuery(): PaginatedQuery<Post> {
  return usePaginatedQuery({
    queryKey: [...listsQueryKey, 'feed'],
    fetchPage: (cursor) => api.listFeed({ cursor }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useReelsQuery(): PaginatedQuery<Post> {
  return usePaginatedQuery({
    queryKey: [...listsQueryKey, 'reels'],
    fetchPage: (cursor) => api.listReels({ cursor }),
    // Fetched once per visit, because a background refetch would move the playing reel to another index.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useMemberPostsQuery(memberId: string): PaginatedQuery<Post> {
  return usePaginatedQuery({
    queryKey: [...listsQueryKey, 'member', memberId],
    fetchPage: (cursor) => api.listMemberPosts(memberId, { cursor }),
  });
}

export function useFirmPostsQuery(firmId: string): PaginatedQuery<Post> {
  return usePaginatedQuery({
    queryKey: [...listsQueryKey, 'firm', firmId],
    fetchPage: (cursor) => api.listFirmPosts(firmId, { cursor }),
  });
}

function findListedPost(postId: string): Post | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: listsQueryKey })
    .flatMap(([, data]) => getPaginatedItems(data))
    .find((post) => post.id === postId);
}

/** Starts from the post's copy in a cached list, so that it opens at once and while offline. */
export function usePostQuery(postId: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: getDetailQueryKey(postId),
    queryFn: () => api.getPost(postId),
    initialData: () => findListedPost(postId),
    initialDataUpdatedAt: 0,
    staleTime: 0,
  });
}

/** Updates every cached copy of one post. The other posts keep their identity, so their cards do not re-render. */
export function updateCachedPost(postId: string, updatePost: (post: Post) => Post): void {
  updateCachedLists<Post>(listsQueryKey, (posts) =>
    posts.map((post) => (post.id === postId ? updatePost(post) : post)),
  );
  queryClient.setQueryData<Post>(getDetailQueryKey(postId), (post) => post && updatePost(post));
}

function setCachedLike(postId: string, isLiked: boolean): void {
  updateCachedPost(postId, (post) =>
    post.isLiked === isLiked ? post : { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) },
  );
}

export function useLikeMutation(postId: string): Mutation<{ isLiked: boolean }> {
  const mutationKey = ['like', postId];
  return useMutation({
    mutationKey,
    // Sends rapid taps in order.
    scope: { id: `like:${postId}` },
    mutationFn: ({ isLiked }) => (isLiked ? api.likePost(postId) : api.unlikePost(postId)),
    onMutate: ({ isLiked }) => setCachedLike(postId, isLiked),
    onSettled(_result, error, { isLiked }) {
      const isLastTap = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastTap) {
        setCachedLike(postId, error ? !isLiked : isLiked);
      }
    },
  });
}

export function useUpdatePostMutation(postId: string): Mutation<UpdatePostBody, Post> {
  return useMutation({
    mutationFn: (body) => api.updatePost(postId, body),
    onSuccess: (updatedPost) => updateCachedPost(postId, () => updatedPost),
  });
}

/** Deletes a post, reel or story by id. */
export function useDeletePostMutation(): Mutation<string> {
  return useMutation({
    mutationFn: (postId) => api.deletePost(postId),
    onSuccess(_result, postId) {
      updateCachedLists<Post>(listsQueryKey, (posts) => posts.filter((post) => post.id !== postId));
      // Story rings, storage usage, chats and judgment discussions also show the post.
      void queryClient.invalidateQueries();
      showToast({ message: 'Deleted' });
    },
  });
}
