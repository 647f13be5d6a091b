import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { api, type Account, type CompleteOnboardingBody } from '../services/api';
import { useUserId } from '../stores/sessionStore';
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
