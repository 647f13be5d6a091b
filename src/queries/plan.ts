import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import type { PlanStatus } from '../services/api';
import { getAppServices } from '../services/appServices';
import { accountQueryKey } from './account';
import { PERSISTED_QUERY_OPTIONS } from './persistence';
import { queryClient, showErrorToast } from './queryClient';

export const planQueryKey = ['plan'];

export function usePlanQuery(): UseQueryResult<PlanStatus> {
  return useQuery({
    queryKey: planQueryKey,
    queryFn: () => getAppServices().planService.getPlan(),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function invalidatePlan(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: planQueryKey });
}

/** Opens the web account page, then reloads the plan, which may have changed there. */
export function openManagePlan(): void {
  openBrowserAsync(getAppServices().planService.manageUrl())
    .then(() => Promise.all([invalidatePlan(), queryClient.invalidateQueries({ queryKey: accountQueryKey })]))
    .catch((error: unknown) => showErrorToast(error, openManagePlan));
}
