import { useMutation, useQuery } from '@tanstack/react-query';
import { getAppServices } from '../services/appServices';
import type { CameraAccess } from '../services/camera';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

const cameraAccessQueryKey = ['camera-access'];

/** Never prompts. Reads the permissions again when the member returns from the phone's settings. */
export function useCameraAccess(): CameraAccess | undefined {
  return useQuery({
    queryKey: cameraAccessQueryKey,
    queryFn: () => getAppServices().camera.getAccess(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useRequestCameraAccessMutation(): Mutation<void, CameraAccess> {
  return useMutation({
    mutationFn: () => getAppServices().camera.requestAccess(),
    onSuccess: (access) => queryClient.setQueryData(cameraAccessQueryKey, access),
  });
}
