import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { millisecondsInWeek } from 'date-fns/constants';
import Constants from 'expo-constants';
import { createAccountStorage, registerAccountData } from '../stores/accountData';
import { isPaginatedData } from './pagination';
import { queryClient } from './queryClient';

/** Android's AsyncStorage cannot read a row over about 2 MB. */
const MAX_PERSISTED_PAGE_COUNT = 3;

/** Spread into the options of a query that must be readable after a cold start with no network. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

/** With the default of 1 s, an app closed just after signing in has no account with which to start offline. */
const WRITE_INTERVAL_MS = 100;

let stopPersisting: (() => void) | undefined;

function truncatePages(data: unknown): unknown {
  return isPaginatedData(data)
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;
}

registerAccountData({
  async loadData(userId) {
    const [unsubscribe, restoration] = persistQueryClient({
      queryClient,
      persister: createAsyncStoragePersister({
        storage: createAccountStorage(userId),
        key: 'queries',
        throttleTime: WRITE_INTERVAL_MS,
      }),
      maxAge: 4 * millisecondsInWeek,
      buster: Constants.expoConfig?.version,
      dehydrateOptions: {
        serializeData: truncatePages,
        shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
      },
    });
    stopPersisting = unsubscribe;
    await restoration.catch((error: unknown) => console.warn('The persisted query cache was discarded', error));
    await queryClient.invalidateQueries({ refetchType: 'none' });
  },
  unloadData() {
    stopPersisting?.();
    queryClient.clear();
  },
});
