import { keepPreviousData, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  api,
  type CreateJobBody,
  type Job,
  type JobListItem,
  type JobStatus,
  type SearchJobsParams,
  type UpdateJobBody,
} from '../services/api';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

export type JobFilters = Pick<SearchJobsParams, 'level' | 'location' | 'practiceArea' | 'isRemote'>;

const JOB_FORM_META = { handledErrorCodes: ['invalid_closing_date'] };

const getJobQueryKey = (jobId: string): string[] => ['jobs', 'detail', jobId];

function storeSavedJob(job: Job): void {
  queryClient.setQueryData(getJobQueryKey(job.id), job);
  for (const queryKey of [['jobs', 'list'], ['firms', 'detail'], ['applications']]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function useJobQuery(jobId: string): UseQueryResult<Job> {
  return useQuery({ queryKey: getJobQueryKey(jobId), queryFn: () => api.getJob(jobId), staleTime: 0 });
}

export function useJobSearchQuery(searchText: string, filters: JobFilters): PaginatedQuery<JobListItem> {
  return usePaginatedQuery({
    queryKey: ['jobs', 'list', 'search', searchText, filters],
    fetchPage: (cursor) => api.searchJobs({ ...filters, query: searchText, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useFirmJobsQuery(firmId: string): PaginatedQuery<JobListItem> {
  return usePaginatedQuery({
    queryKey: ['jobs', 'list', 'firm', firmId],
    fetchPage: (cursor) => api.listFirmJobs(firmId, { cursor }),
  });
}

export function useManagedJobsQuery(): PaginatedQuery<JobListItem> {
  return usePaginatedQuery({
    queryKey: ['jobs', 'list', 'managed'],
    fetchPage: (cursor) => api.listManagedJobs({ cursor }),
    staleTime: 0,
  });
}

export function useCreateJobMutation(onSaved: (job: Job) => void): Mutation<CreateJobBody, Job> {
  return useMutation({
    mutationFn: (body) => api.createJob(body),
    meta: JOB_FORM_META,
    onSuccess(job) {
      storeSavedJob(job);
      onSaved(job);
    },
  });
}

export function useUpdateJobMutation(jobId: string, onSaved: () => void): Mutation<UpdateJobBody, Job> {
  return useMutation({
    mutationFn: (body) => api.updateJob(jobId, body),
    meta: JOB_FORM_META,
    onSuccess(job) {
      storeSavedJob(job);
      onSaved();
    },
  });
}

export function useSetJobStatusMutation(jobId: string): Mutation<JobStatus, Job> {
  return useMutation({ mutationFn: (status) => api.setJobStatus(jobId, { status }), onSuccess: storeSavedJob });
}
