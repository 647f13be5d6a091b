import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  api,
  type Application,
  type ApplicationStatus,
  type CreateApplicationBody,
  type ReceivedApplication,
  type ReviewApplicationBody,
  type SentApplication,
} from '../services/api';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { planQueryKey } from './plan';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

const getApplicationQueryKey = (applicationId: string): string[] => ['applications', 'detail', applicationId];

/** Jobs show their applications' statuses and counts, and the plan counts applications and CV bytes. */
function invalidateApplicationQueries(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: ['jobs'] });
  void queryClient.invalidateQueries({ queryKey: planQueryKey });
  return queryClient.invalidateQueries({ queryKey: ['applications'] });
}

export function useApplicationQuery(applicationId: string): UseQueryResult<Application> {
  return useQuery({
    queryKey: getApplicationQueryKey(applicationId),
    queryFn: () => api.getApplication(applicationId),
    staleTime: 0,
  });
}

export function useOwnApplicationsQuery(): PaginatedQuery<SentApplication> {
  return usePaginatedQuery({
    queryKey: ['applications', 'own'],
    fetchPage: (cursor) => api.listOwnApplications({ cursor }),
    staleTime: 0,
  });
}

export function useApplicantsQuery(
  jobId: string,
  status: ApplicationStatus | undefined,
): PaginatedQuery<ReceivedApplication> {
  return usePaginatedQuery({
    queryKey: ['applications', 'job', jobId, status],
    fetchPage: (cursor) => api.listJobApplications(jobId, { status, cursor }),
    staleTime: 0,
  });
}

export function useCreateApplicationMutation(
  jobId: string,
  onSent: (application: Application) => void,
): Mutation<CreateApplicationBody, Application> {
  return useMutation({
    mutationFn: (body) => api.createApplication(jobId, body),
    onSuccess(application) {
      queryClient.setQueryData(getApplicationQueryKey(application.id), application);
      onSent(application);
      void invalidateApplicationQueries();
    },
  });
}

export function useReviewApplicationMutation(applicationId: string): Mutation<ReviewApplicationBody['status']> {
  return useMutation({
    mutationFn: (status) => api.reviewApplication(applicationId, { status }),
    onSuccess: invalidateApplicationQueries,
  });
}

export function useWithdrawApplicationMutation(applicationId: string): Mutation {
  return useMutation({
    mutationFn: () => api.withdrawApplication(applicationId),
    onSuccess: invalidateApplicationQueries,
  });
}
