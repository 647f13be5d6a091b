import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, type LegalDocument } from '../services/api';

export function useLegalDocumentQuery(documentName: 'terms' | 'privacy'): UseQueryResult<LegalDocument> {
  return useQuery({ queryKey: ['legal', documentName], queryFn: () => api.getLegalDocument(documentName) });
}
