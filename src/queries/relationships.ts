import { useMutation } from '@tanstack/react-query';
import { useSocketEvent } from '../hooks/useSocket';
import { api, type Profile, type RelatedMember, type Relationship } from '../services/api';
import { playLightHaptic } from '../services/haptics';
import { memberListsQueryKey, membersQueryKey, profilesQueryKey } from './members';
import { invalidateNotifications } from './notifications';
import { updateCachedLists } from './pagination';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

const CONNECTION_OPERATIONS = {
  send: 'sendConnectionRequest',
  withdraw: 'withdrawConnectionRequest',
  accept: 'acceptConnectionRequest',
  decline: 'declineConnectionRequest',
  remove: 'removeConnection',
} as const;

const followMutationKey = ['followMember'];

function updateCachedRelationship(memberId: string, change: Partial<Relationship>): void {
  function updateMember<Member extends RelatedMember>(member: Member): Member {
    return member.id === memberId ? { ...member, relationship: { ...member.relationship, ...change } } : member;
  }
  updateCachedLists<RelatedMember>(membersQueryKey, (members) => members.map(updateMember));
  queryClient.setQueryData<Profile>([...profilesQueryKey, memberId], (profile) => profile && updateMember(profile));
}

function invalidateRelationships(): void {
  void queryClient.invalidateQueries({ queryKey: memberListsQueryKey });
  void queryClient.invalidateQueries({ queryKey: profilesQueryKey });
  invalidateNotifications();
}

function invalidatePosts(): void {
  void queryClient.invalidateQueries({ queryKey: ['posts'] });
}

export function useFollowMemberMutation(memberId: string): Mutation<boolean> {
  return useMutation({
    mutationKey: followMutationKey,
    scope: { id: `followMember:${memberId}` },
    mutationFn: (isFollowing) => (isFollowing ? api.followMember(memberId) : api.unfollowMember(memberId)),
    onMutate(isFollowing) {
      playLightHaptic();
      updateCachedRelationship(memberId, { isFollowing });
    },
    onError: (_error, isFollowing) => updateCachedRelationship(memberId, { isFollowing: !isFollowing }),
    onSuccess() {
      // A refetch during a later mutation would briefly undo that mutation's optimistic update.
      if (queryClient.isMutating({ mutationKey: followMutationKey }) === 1) {
        invalidateRelationships();
        invalidatePosts();
      }
    },
  });
}

export function useConnectionMutation(memberId: string): Mutation<keyof typeof CONNECTION_OPERATIONS, Relationship> {
  return useMutation({
    mutationFn: (action) => api[CONNECTION_OPERATIONS[action]](memberId),
    onSuccess({ connectionStatus }, action) {
      updateCachedRelationship(memberId, { connectionStatus });
      invalidateRelationships();
      if (action === 'accept' || action === 'remove') {
        invalidatePosts();
      }
    },
  });
}

export function useBlockMutation(): Mutation<{ memberId: string; isBlocked: boolean }> {
  return useMutation({
    mutationFn: ({ memberId, isBlocked }) => (isBlocked ? api.blockMember(memberId) : api.unblockMember(memberId)),
    // A block changes what every list shows.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useRelationshipSync(): void {
  useSocketEvent('connect', invalidateRelationships);
  useSocketEvent('relationship:changed', () => {
    invalidateRelationships();
    invalidatePosts();
  });
}
