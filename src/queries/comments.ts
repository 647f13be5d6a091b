import { useMutation } from '@tanstack/react-query';
import { api, type CreateCommentBody, type PostComment } from '../services/api';
import { updateCachedLists, usePaginatedQuery, type PaginatedQuery } from './pagination';
import { postsQueryKey, updateCachedPost } from './posts';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

const getCommentsQueryKey = (postId: string): string[] => [...postsQueryKey, 'comments', postId];

function adjustCommentCount(postId: string, delta: number): void {
  updateCachedPost(postId, (post) => ({ ...post, commentCount: Math.max(0, post.commentCount + delta) }));
}

export function useCommentsQuery(postId: string): PaginatedQuery<PostComment> {
  return usePaginatedQuery({
    queryKey: getCommentsQueryKey(postId),
    fetchPage: (cursor) => api.listComments(postId, { cursor }),
    staleTime: 0,
  });
}

export function useCreateCommentMutation(postId: string): Mutation<CreateCommentBody> {
  return useMutation({
    mutationFn: (body) => api.createComment(postId, body),
    onSuccess() {
      adjustCommentCount(postId, 1);
      void queryClient.invalidateQueries({ queryKey: getCommentsQueryKey(postId) });
    },
  });
}

export function useDeleteCommentMutation(): Mutation<PostComment> {
  return useMutation({
    mutationFn: (comment) => api.deleteComment(comment.id),
    onSuccess(_result, { id, postId }) {
      adjustCommentCount(postId, -1);
      updateCachedLists<PostComment>(getCommentsQueryKey(postId), (comments) =>
        comments.filter((comment) => comment.id !== id),
      );
    },
  });
}
