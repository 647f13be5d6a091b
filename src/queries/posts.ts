import { api, type Post } from '../services/api';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';

export function useMemberPostsQuery(memberId: string): PaginatedQuery<Post> {
  return usePaginatedQuery({
    queryKey: ['posts', 'member', memberId],
    fetchPage: (cursor) => api.listMemberPosts(memberId, { cursor }),
  });
}
