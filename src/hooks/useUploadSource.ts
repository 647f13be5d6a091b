import { useMemo } from 'react';
import { getAppServices } from '../services/appServices';
import { useSessionStore } from '../stores/sessionStore';
import { getUploadContentUrl } from '../utils/uploadUrl';

export interface UploadSource {
  uri: string;
  headers: Record<string, string>;
  cacheKey: string;
}

/** An authorised source for `expo-image` and `expo-video`. */
export function useUploadSource(uploadId: string): UploadSource {
  const session = useSessionStore((state) => state.session);
  return useMemo(
    () => ({
      uri: getUploadContentUrl(getAppServices().serverUrl, uploadId),
      headers: { Authorization: `Bearer ${session?.accessToken}` },
      cacheKey: `${session?.userId}:${uploadId}`,
    }),
    [session, uploadId],
  );
}
