import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  api,
  type JudgmentFilterOptions,
  type JudgmentListItem,
  type JudgmentSearchPage,
  type SearchJudgmentsParams,
} from '../services/api';
import { useIsOffline } from '../stores/networkStore';
import { judgmentsQueryKey } from './judgments';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';

export type JudgmentSearchQuery = PaginatedQuery<JudgmentListItem, JudgmentSearchPage>;

const MAX_QUERY_LENGTH = 5000;
/** The server reads at most 16 KB of URL and headers, and a letter of an Indian script encodes to nine bytes. */
const MAX_ENCODED_QUERY_LENGTH = 12_000;

/** The longest prefix of a pasted text that the server accepts. */
function truncateQuery(text: string): string {
  let prefix = '';
  let encodedLength = 0;
  for (const character of text) {
    encodedLength += encodeURIComponent(character).length;
    if (encodedLength > MAX_ENCODED_QUERY_LENGTH || prefix.length + character.length > MAX_QUERY_LENGTH) {
      break;
    }
    prefix += character;
  }
  return prefix;
}

export function useJudgmentSearchQuery(params: SearchJudgmentsParams): JudgmentSearchQuery {
  const isOffline = useIsOffline();
  return usePaginatedQuery({
    queryKey: [...judgmentsQueryKey, 'search', params],
    fetchPage: (cursor) => api.searchJudgments({ ...params, query: truncateQuery(params.query ?? ''), cursor }),
    // Offline, the previous results would stay under a query that they do not answer.
    placeholderData: isOffline ? undefined : keepPreviousData,
  });
}

export function useJudgmentFilterOptionsQuery(): UseQueryResult<JudgmentFilterOptions> {
  return useQuery({ queryKey: [...judgmentsQueryKey, 'filters'], queryFn: () => api.getJudgmentFilters() });
}
