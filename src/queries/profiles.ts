import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  api,
  type Profile,
  type SaveExperienceBody,
  type SaveQualificationBody,
  type UpdateProfileBody,
} from '../services/api';
import type { LocalFile } from '../types/files';
import { profilesQueryKey } from './members';
import { queryClient } from './queryClient';
import type { Mutation } from './types';
import { uploadFile } from './uploads';

export function useProfileQuery(memberId: string): UseQueryResult<Profile> {
  return useQuery({ queryKey: [...profilesQueryKey, memberId], queryFn: () => api.getProfile(memberId), staleTime: 0 });
}

/** The member's name, photo and badge appear in the results of most queries. */
export function invalidateOwnSummary(): void {
  void queryClient.invalidateQueries();
}

function invalidateProfiles(): void {
  void queryClient.invalidateQueries({ queryKey: profilesQueryKey });
}

export function useUpdateProfileMutation(): Mutation<UpdateProfileBody> {
  return useMutation({ mutationFn: (body) => api.updateProfile(body), onSuccess: invalidateOwnSummary });
}

/** A `photo` of null removes the current one. */
export function useSetPhotoMutation(): Mutation<LocalFile | null> {
  return useMutation({
    async mutationFn(photo) {
      if (!photo) {
        return api.removeProfilePhoto();
      }
      const { uploadId } = await uploadFile(photo, 'avatar');
      return api.setProfilePhoto({ uploadId });
    },
    onSuccess: invalidateOwnSummary,
  });
}

export function useSaveExperienceMutation(entryId: string): Mutation<SaveExperienceBody> {
  return useMutation({ mutationFn: (body) => api.saveExperience(entryId, body), onSuccess: invalidateProfiles });
}

export function useDeleteExperienceMutation(entryId: string): Mutation {
  return useMutation({ mutationFn: () => api.deleteExperience(entryId), onSuccess: invalidateProfiles });
}

export function useSaveQualificationMutation(entryId: string): Mutation<SaveQualificationBody> {
  return useMutation({ mutationFn: (body) => api.saveQualification(entryId, body), onSuccess: invalidateProfiles });
}

export function useDeleteQualificationMutation(entryId: string): Mutation {
  return useMutation({ mutationFn: () => api.deleteQualification(entryId), onSuccess: invalidateProfiles });
}
