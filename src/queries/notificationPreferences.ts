import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, type NotificationKind, type NotificationPreferences } from '../services/api';
import { getAppServices } from '../services/appServices';
import type { PushPermission } from '../types/push';
import { queryClient } from './queryClient';
import { useSettingMutation } from './settingMutation';
import type { Mutation } from './types';

const preferencesQueryKey = ['notificationPreferences'];
const pushPermissionQueryKey = ['pushPermission'];

interface PreferenceChange {
  kind: NotificationKind;
  isEnabled: boolean;
}

export function useNotificationPreferencesQuery(): UseQueryResult<NotificationPreferences> {
  return useQuery({ queryKey: preferencesQueryKey, queryFn: () => api.getNotificationPreferences() });
}

/** False until the preferences have loaded. */
export function useIsNotificationEnabled(kind: NotificationKind): boolean {
  const { data: preferences } = useNotificationPreferencesQuery();
  return preferences !== undefined && !preferences.mutedKinds.includes(kind);
}

export function useSetNotificationPreferenceMutation(): Mutation<PreferenceChange> {
  return useSettingMutation<NotificationPreferences, PreferenceChange>({
    queryKey: preferencesQueryKey,
    saveChange: ({ kind, isEnabled }) => api.setNotificationPreference(kind, { isEnabled }),
    applyChange: ({ mutedKinds }, { kind, isEnabled }) => ({
      mutedKinds: isEnabled ? mutedKinds.filter((mutedKind) => mutedKind !== kind) : [...mutedKinds, kind],
    }),
  });
}

/** Always stale, so it is read again when the member returns from the phone's settings. */
export function usePushPermissionQuery(): UseQueryResult<PushPermission> {
  return useQuery({
    queryKey: pushPermissionQueryKey,
    queryFn: () => getAppServices().pushService.getPermission(),
    staleTime: 0,
    networkMode: 'always',
  });
}

export function useRegisterPushMutation(): Mutation<void, PushPermission> {
  return useMutation({
    mutationFn: () => getAppServices().pushService.register(),
    onSuccess: (permission) => queryClient.setQueryData(pushPermissionQueryKey, permission),
  });
}
