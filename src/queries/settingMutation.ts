import { hashKey, useMutation, type QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

interface SettingMutationOptions<Settings, Change> {
  queryKey: QueryKey;
  saveChange(change: Change): Promise<unknown>;
  applyChange(settings: Settings, change: Change): Settings;
}

/** Shows a change at once, saves changes in order, and restores the saved settings after a failure. */
export function useSettingMutation<Settings, Change>({
  queryKey,
  saveChange,
  applyChange,
}: SettingMutationOptions<Settings, Change>): Mutation<Change> {
  return useMutation({
    mutationKey: queryKey,
    scope: { id: hashKey(queryKey) },
    mutationFn: (change) => saveChange(change),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey });
      const previousSettings = queryClient.getQueryData<Settings>(queryKey);
      queryClient.setQueryData(queryKey, previousSettings && applyChange(previousSettings, change));
      return previousSettings;
    },
    onError: (_error, _change, previousSettings) => queryClient.setQueryData(queryKey, previousSettings),
    onSettled() {
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
