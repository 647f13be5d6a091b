import { keepPreviousData, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  api,
  type CreateFirmBody,
  type Firm,
  type FirmListItem,
  type FirmSuggestions,
  type UpdateFirmBody,
} from '../services/api';
import { playLightHaptic } from '../services/haptics';
import { updateCachedLists, usePaginatedQuery, type PaginatedQuery } from './pagination';
import { planQueryKey } from './plan';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

const getFirmQueryKey = (firmId: string): string[] => ['firms', 'detail', firmId];
const suggestionsQueryKey = ['firms', 'suggested'];

/** A firm's name and admins also determine what its jobs, applications and updates show. */
export function invalidateFirmQueries(): Promise<void> {
  for (const queryKey of [['jobs'], ['applications'], ['posts'], ['notifications'], planQueryKey]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  return queryClient.invalidateQueries({ queryKey: ['firms'] });
}

function storeSavedFirm(firm: Firm): void {
  queryClient.setQueryData(getFirmQueryKey(firm.id), firm);
  void invalidateFirmQueries();
}

export function useFirmQuery(firmId: string): UseQueryResult<Firm> {
  return useQuery({ queryKey: getFirmQueryKey(firmId), queryFn: () => api.getFirm(firmId), staleTime: 0 });
}

export function useFirmSearchQuery(searchText: string): PaginatedQuery<FirmListItem> {
  return usePaginatedQuery({
    queryKey: ['firms', 'list', 'search', searchText],
    fetchPage: (cursor) => api.searchFirms({ query: searchText, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useSuggestedFirmsQuery(): UseQueryResult<FirmSuggestions> {
  return useQuery({ queryKey: suggestionsQueryKey, queryFn: () => api.listSuggestedFirms() });
}

export function useOwnFirmsQuery(): PaginatedQuery<FirmListItem> {
  return usePaginatedQuery({
    queryKey: ['firms', 'list', 'own'],
    fetchPage: (cursor) => api.listOwnFirms({ cursor }),
    staleTime: 0,
  });
}

async function listAdministeredFirms(cursor?: string): Promise<FirmListItem[]> {
  const { items, nextCursor } = await api.listOwnFirms({ role: 'admin', cursor });
  return nextCursor ? [...items, ...(await listAdministeredFirms(nextCursor))] : items;
}

export function useAdministeredFirmsQuery(): UseQueryResult<FirmListItem[]> {
  return useQuery({ queryKey: ['firms', 'administered'], queryFn: () => listAdministeredFirms(), staleTime: 0 });
}

export function useCreateFirmMutation(onSaved: (firm: Firm) => void): Mutation<CreateFirmBody, Firm> {
  return useMutation({
    mutationFn: (body) => api.createFirm(body),
    onSuccess(firm) {
      storeSavedFirm(firm);
      onSaved(firm);
    },
  });
}

export function useUpdateFirmMutation(firmId: string, onSaved: () => void): Mutation<UpdateFirmBody, Firm> {
  return useMutation({
    mutationFn: (body) => api.updateFirm(firmId, body),
    onSuccess(firm) {
      storeSavedFirm(firm);
      onSaved();
    },
  });
}

export function useDeleteFirmMutation(firmId: string, onDeleted: () => void): Mutation {
  return useMutation({
    mutationFn: () => api.deleteFirm(firmId),
    onSuccess() {
      onDeleted();
      void invalidateFirmQueries();
    },
  });
}

interface FollowChange {
  firmId: string;
  isFollowing: boolean;
}

function setCachedFollow({ firmId, isFollowing }: FollowChange): void {
  const updateFirm = <Item extends FirmListItem>(firm: Item): Item =>
    firm.id === firmId && firm.isFollowing !== isFollowing
      ? { ...firm, isFollowing, followerCount: firm.followerCount + (isFollowing ? 1 : -1) }
      : firm;
  queryClient.setQueryData<Firm>(getFirmQueryKey(firmId), (firm) => firm && updateFirm(firm));
  queryClient.setQueryData<FirmSuggestions>(
    suggestionsQueryKey,
    (data) => data && { items: data.items.map(updateFirm) },
  );
  updateCachedLists<FirmListItem>(['firms', 'list'], (firms) => firms.map(updateFirm));
}

export function useFollowFirmMutation(): Mutation<FollowChange> {
  return useMutation({
    // A scope sends rapid follows and unfollows in order.
    scope: { id: 'follow-firm' },
    mutationFn: ({ firmId, isFollowing }) => (isFollowing ? api.followFirm(firmId) : api.unfollowFirm(firmId)),
    async onMutate(change) {
      playLightHaptic();
      await queryClient.cancelQueries({ queryKey: getFirmQueryKey(change.firmId) });
      setCachedFollow(change);
    },
    onError: (_error, { firmId, isFollowing }) => setCachedFollow({ firmId, isFollowing: !isFollowing }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['posts'] }),
  });
}
