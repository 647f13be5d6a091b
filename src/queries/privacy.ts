import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, type PrivacySettings } from '../services/api';
import { useSettingMutation } from './settingMutation';
import type { Mutation } from './types';

const privacyQueryKey = ['privacy'];

export function usePrivacyQuery(): UseQueryResult<PrivacySettings> {
  return useQuery({ queryKey: privacyQueryKey, queryFn: () => api.getPrivacySettings() });
}

export function useUpdatePrivacyMutation(): Mutation<Partial<PrivacySettings>> {
  return useSettingMutation<PrivacySettings, Partial<PrivacySettings>>({
    queryKey: privacyQueryKey,
    saveChange: (change) => api.updatePrivacySettings(change),
    applyChange: (settings, change) => ({ ...settings, ...change }),
  });
}
