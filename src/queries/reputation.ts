import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, type GetLeaderboardParams, type Leaderboard, type ReputationEvent } from '../services/api';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';

export function useLeaderboardQuery(filters: GetLeaderboardParams): UseQueryResult<Leaderboard> {
  return useQuery({ queryKey: ['reputation', 'leaderboard', filters], queryFn: () => api.getLeaderboard(filters) });
}

export function useReputationEventsQuery(): PaginatedQuery<ReputationEvent> {
  return usePaginatedQuery({
    queryKey: ['reputation', 'events'],
    fetchPage: (cursor) => api.listReputationEvents({ cursor }),
  });
}
