import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, type Quote } from '../services/api';
import { judgmentsQueryKey } from './judgments';

export function useQuoteQuery(paragraphId: string | undefined): UseQueryResult<Quote> {
  return useQuery({
    queryKey: [...judgmentsQueryKey, 'quote', paragraphId],
    queryFn: paragraphId ? () => api.getQuote(paragraphId) : skipToken,
  });
}
