import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { COMMON_ERROR_MESSAGES } from '../constants/errorMessages/common';
import { useNetworkStore } from '../stores/networkStore';
import { showToast } from '../stores/toastStore';
import { describeError, getErrorCode, isRetryableError } from '../utils/errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: {
      /** Error codes that the caller shows itself, instead of the toast. */
      handledErrorCodes?: string[];
    };
  }
}

/** The limit notice and the forced sign-out report these. */
const GLOBALLY_HANDLED_ERROR_CODES = ['plan_limit_reached', 'unauthorized'];

export function showErrorToast(error: unknown, retryRequest: () => void): void {
  if (GLOBALLY_HANDLED_ERROR_CODES.includes(getErrorCode(error))) {
    return;
  }
  const isOffline = getErrorCode(error) === 'network_error' && useNetworkStore.getState().isOffline;
  showToast({
    kind: 'error',
    message: isOffline ? COMMON_ERROR_MESSAGES.offline : describeError(error),
    action: isRetryableError(error) ? { label: 'Retry', onPress: retryRequest } : undefined,
  });
}

function refetchFailedQueries(): void {
  void queryClient.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: 15_000 },
    // A write fails at once while offline. Only the message outbox queues writes.
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error) {
      // The screen shows a refusal, such as a 404, in place of its content.
      if (isRetryableError(error)) {
        showErrorToast(error, refetchFailedQueries);
      }
    },
  }),
  mutationCache: new MutationCache({
    onError(error, variables, _onMutateResult, mutation) {
      // Sign-out clears the cache; Retry must not repeat a write as the next account.
      const belongsToSession = queryClient
        .getMutationCache()
        .getAll()
        .some(({ mutationId }) => mutationId === mutation.mutationId);
      if (belongsToSession && !mutation.meta?.handledErrorCodes?.includes(getErrorCode(error))) {
        // A failed retry returns to this handler, so its rejection needs no other.
        showErrorToast(error, () => void Promise.allSettled([mutation.execute(variables)]));
      }
    },
  }),
});
