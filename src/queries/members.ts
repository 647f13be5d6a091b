import { keepPreviousData } from '@tanstack/react-query';
import { api, type RelatedMember, type SearchMembersParams, type SuggestedMember } from '../services/api';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';

/** Every query under this key holds a `Profile` or pages of `RelatedMember`. */
export const membersQueryKey = ['members'];
export const memberListsQueryKey = [...membersQueryKey, 'list'];
export const profilesQueryKey = [...membersQueryKey, 'profile'];

const NETWORK_OPERATIONS = {
  connections: 'listConnections',
  followers: 'listFollowers',
  following: 'listFollowedMembers',
} as const;

export type NetworkListName = keyof typeof NETWORK_OPERATIONS;
export type RequestDirection = 'received' | 'sent';

export function useNetworkQuery(memberId: string, listName: NetworkListName): PaginatedQuery<RelatedMember> {
  return usePaginatedQuery({
    queryKey: [...memberListsQueryKey, listName, memberId],
    fetchPage: (cursor) => api[NETWORK_OPERATIONS[listName]](memberId, { cursor }),
  });
}

export function useConnectionRequestsQuery(direction: RequestDirection): PaginatedQuery<RelatedMember> {
  return usePaginatedQuery({
    queryKey: [...memberListsQueryKey, direction],
    fetchPage: (cursor) =>
      direction === 'received' ? api.listReceivedRequests({ cursor }) : api.listSentRequests({ cursor }),
  });
}

export function useBlockedMembersQuery(): PaginatedQuery<RelatedMember> {
  return usePaginatedQuery({
    queryKey: [...memberListsQueryKey, 'blocked'],
    fetchPage: (cursor) => api.listBlockedMembers({ cursor }),
  });
}

export function useMemberSearchQuery(search: SearchMembersParams): PaginatedQuery<RelatedMember> {
  return usePaginatedQuery({
    queryKey: [...memberListsQueryKey, 'search', search],
    fetchPage: (cursor) => api.searchMembers({ ...search, cursor }),
    placeholderData: keepPreviousData,
  });
}

/** The key is outside `memberListsQueryKey`, so a suggestion stays on screen after the member acts on it. */
export function useSuggestedMembersQuery(): PaginatedQuery<SuggestedMember> {
  return usePaginatedQuery({
    queryKey: [...membersQueryKey, 'suggested'],
    fetchPage: () => api.listSuggestedMembers(),
  });
}
