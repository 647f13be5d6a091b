import { useMutation } from '@tanstack/react-query';
import { api, type FirmFollower, type FirmMember, type Membership, type MembershipStatus } from '../services/api';
import { invalidateFirmQueries } from './firms';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import type { Mutation } from './types';

export function useFirmMembersQuery(firmId: string, status: MembershipStatus): PaginatedQuery<FirmMember> {
  return usePaginatedQuery({
    queryKey: ['firms', 'members', firmId, status],
    fetchPage: (cursor) => api.listFirmMembers(firmId, { status, cursor }),
    staleTime: 0,
  });
}

export function useFirmFollowersQuery(firmId: string): PaginatedQuery<FirmFollower> {
  return usePaginatedQuery({
    queryKey: ['firms', 'followers', firmId],
    fetchPage: (cursor) => api.listFirmFollowers(firmId, { cursor }),
    staleTime: 0,
  });
}

/** Accepts an invitation, or asks to join. */
export function useJoinFirmMutation(firmId: string): Mutation {
  return useMutation({ mutationFn: () => api.joinFirm(firmId), onSuccess: invalidateFirmQueries });
}

/** Approves a join request, or invites the member. */
export function useAddFirmMemberMutation(firmId: string, memberId: string): Mutation<void, Membership> {
  return useMutation({ mutationFn: () => api.addFirmMember(firmId, memberId), onSuccess: invalidateFirmQueries });
}

/** Deletes a membership, an invitation or a join request. */
export function useRemoveFirmMemberMutation(firmId: string, memberId: string): Mutation {
  return useMutation({ mutationFn: () => api.removeFirmMember(firmId, memberId), onSuccess: invalidateFirmQueries });
}

export function useSetFirmAdminMutation(firmId: string, memberId: string): Mutation<boolean> {
  return useMutation({
    mutationFn: (isAdmin) => (isAdmin ? api.addFirmAdmin(firmId, memberId) : api.removeFirmAdmin(firmId, memberId)),
    onSuccess: invalidateFirmQueries,
  });
}
