import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import { createContext, useContext, useEffect } from 'react';
import { api, type Account, type CompleteOnboardingBody } from '../services/api';
import { getAppServices } from '../services/appServices';
import { endSessionAndEraseData, useUserId } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { getDeviceTimeZone } from '../utils/timeZone';
import { PERSISTED_QUERY_OPTIONS } from './persistence';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

export const accountQueryKey = ['account'];

export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccountQuery(): UseQueryResult<Account> {
  const userId = useUserId();
  return useQuery({
    queryKey: [...accountQueryKey, userId],
    queryFn: () => api.getAccount(),
    enabled: userId !== '',
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** The signed-in member. Signed-in screens render only after it has loaded. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount was called without a signed-in member');
  }
  return account;
}

export function useCompleteOnboardingMutation(): Mutation<CompleteOnboardingBody, Account> {
  return useMutation({
    mutationFn: (body) => api.completeOnboarding(body),
    onSuccess: (account) => queryClient.setQueryData([...accountQueryKey, account.id], account),
  });
}

export function useDeleteAccountMutation(): Mutation {
  const userId = useUserId();
  return useMutation({
    async mutationFn() {
      await api.deleteAccount({ confirmation: 'DELETE' });
      await endSessionAndEraseData(userId);
      showToast({ message: 'Your account has been deleted.' });
    },
  });
}

/** The web page on which a member downloads their data. */
export function openAccountPage(): void {
  void openBrowserAsync(`${getAppServices().serverUrl}/account`);
}

/** Sends the device's time zone, in which the server resets the member's usage counters. */
export function useTimeZoneSync(): void {
  const { timeZone } = useAccount();
  const { mutate: setTimeZone } = useMutation({
    mutationFn: (deviceTimeZone: string) => api.setTimeZone({ timeZone: deviceTimeZone }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: accountQueryKey }),
    // The next launch tries again.
    meta: { handledErrorCodes: ['network_error', 'timeout'] },
  });
  useEffect(() => {
    if (getDeviceTimeZone() !== timeZone) {
      setTimeZone(getDeviceTimeZone());
    }
  }, [timeZone, setTimeZone]);
}
