import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  api,
  type Attachment,
  type DecideVerificationBody,
  type ListVerificationReviewsStatus,
  type Verification,
  type VerificationReview,
} from '../services/api';
import type { LocalFile } from '../types/files';
import { membersQueryKey } from './members';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { invalidateOwnSummary } from './profiles';
import { queryClient } from './queryClient';
import type { Mutation } from './types';
import { uploadFile } from './uploads';

export const verificationQueryKey = ['verification'];
const reviewsQueryKey = ['verificationReviews'];

export interface VerificationSubmission {
  barNumber: string;
  issuingBody: string;
  /** A newly chosen file, or the certificate of the previous request. */
  certificate: LocalFile | Attachment;
}

export function useVerificationQuery(): UseQueryResult<Verification> {
  return useQuery({ queryKey: verificationQueryKey, queryFn: () => api.getVerification(), staleTime: 0 });
}

export function useSubmitVerificationMutation(): Mutation<VerificationSubmission, Verification> {
  return useMutation({
    async mutationFn({ certificate, ...credential }) {
      const { uploadId } = 'uploadId' in certificate ? certificate : await uploadFile(certificate, 'certificate');
      return api.submitVerification({ ...credential, certificateUploadId: uploadId });
    },
    onSuccess(verification) {
      queryClient.setQueryData(verificationQueryKey, verification);
      invalidateOwnSummary();
    },
  });
}

export function useVerificationReviewsQuery(status: ListVerificationReviewsStatus): PaginatedQuery<VerificationReview> {
  return usePaginatedQuery({
    queryKey: [...reviewsQueryKey, status],
    fetchPage: (cursor) => api.listVerificationReviews({ status, cursor }),
  });
}

/** Refreshes the queue after a refusal too, since another reviewer may have decided first. */
export async function decideVerification(requestId: string, decision: DecideVerificationBody): Promise<void> {
  try {
    await api.decideVerification(requestId, decision);
  } finally {
    void queryClient.invalidateQueries({ queryKey: reviewsQueryKey });
    void queryClient.invalidateQueries({ queryKey: membersQueryKey });
  }
}
