import { useMutation } from '@tanstack/react-query';
import {
  api,
  type ApplyModerationActionBody,
  type CreateReportBody,
  type DecideReportBody,
  type Report,
  type Suspension,
} from '../services/api';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

export function useCreateReportMutation(): Mutation<CreateReportBody> {
  return useMutation({ mutationFn: (body) => api.createReport(body) });
}

export function useOpenReportsQuery(): PaginatedQuery<Report> {
  return usePaginatedQuery({
    queryKey: ['reports'],
    fetchPage: (cursor) => api.listOpenReports({ cursor }),
    staleTime: 0,
  });
}

export function useSuspensionsQuery(): PaginatedQuery<Suspension> {
  return usePaginatedQuery({
    queryKey: ['suspensions'],
    fetchPage: (cursor) => api.listSuspensions({ cursor }),
    staleTime: 0,
  });
}

/** A staff decision can change what any list shows. */
function invalidateAllQueries(): void {
  void queryClient.invalidateQueries();
}

export async function decideReport(reportId: string, body: DecideReportBody): Promise<void> {
  await api.decideReport(reportId, body).finally(invalidateAllQueries);
}

export async function applyModerationAction(body: ApplyModerationActionBody): Promise<void> {
  await api.applyModerationAction(body).finally(invalidateAllQueries);
}
