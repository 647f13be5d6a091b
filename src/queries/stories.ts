import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { api, type Story, type StoryRing } from '../services/api';
import { PERSISTED_QUERY_OPTIONS } from './persistence';
import { storiesQueryKey } from './posts';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

export const hasStoryExpired = (story: Story, timeMs: number): boolean => Date.parse(story.expiresAt) <= timeMs;

function removeExpiredStories(rings: StoryRing[], timeMs: number): StoryRing[] {
  return rings
    .map((ring) => ({ ...ring, stories: ring.stories.filter((story) => !hasStoryExpired(story, timeMs)) }))
    .filter((ring) => ring.stories.length > 0);
}

/** Stories leave the result as they expire, also while offline. */
export function useStoryRingsQuery(): UseQueryResult<StoryRing[]> {
  const currentTimeMs = useCurrentTime();
  return useQuery({
    queryKey: storiesQueryKey,
    queryFn: async () => (await api.listStoryRings()).items,
    select: (rings) => removeExpiredStories(rings, currentTimeMs),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useMarkStorySeenMutation(): Mutation<string> {
  return useMutation({
    mutationFn: (storyId) => api.markStorySeen(storyId),
    onMutate(storyId) {
      queryClient.setQueryData<StoryRing[]>(storiesQueryKey, (rings) =>
        rings?.map((ring) => ({
          ...ring,
          stories: ring.stories.map((story) => (story.id === storyId ? { ...story, isSeen: true } : story)),
        })),
      );
    },
    // After a failure the ring shows as unseen again at the next refetch.
    meta: { handledErrorCodes: ['network_error', 'timeout', 'not_found'] },
  });
}
