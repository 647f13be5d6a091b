import type { FC, ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { useVerificationReviewsQuery } from '../../queries/verification';
import { VerificationCard } from './VerificationCard';

const EMPTY_TEXTS = {
  pending: { title: 'No requests to review', message: 'New verification requests appear here, oldest first.' },
  decided: { title: 'No decisions yet', message: 'Approved and rejected requests appear here, with who decided.' },
};

export const VerificationQueue: FC<{ status: keyof typeof EMPTY_TEXTS; header: ReactNode }> = ({ status, header }) => (
  <PaginatedList
    query={useVerificationReviewsQuery(status)}
    header={header}
    renderItem={({ item }) => <VerificationCard request={item} />}
    emptyState={<EmptyState icon="shield-checkmark" tone="success" {...EMPTY_TEXTS[status]} />}
  />
);
