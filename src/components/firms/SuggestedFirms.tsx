import type { FC } from 'react';
import { useSuggestedFirmsQuery } from '../../queries/firms';
import { AppText } from '../AppText';
import { Card, RowGroup, Section } from '../Card';
import { QueryFallback } from '../QueryState';
import { RowsSkeleton } from '../Skeleton';
import { FirmRow } from './FirmRow';

const SuggestionList: FC = () => {
  const suggestionsQuery = useSuggestedFirmsQuery();
  if (!suggestionsQuery.data) {
    return <QueryFallback query={suggestionsQuery} skeleton={<RowsSkeleton count={3} />} />;
  }
  if (suggestionsQuery.data.items.length === 0) {
    return (
      <Card>
        <AppText color="textSecondary">New firms will appear here as they join Pilcrow.</AppText>
      </Card>
    );
  }
  return (
    <RowGroup>
      {suggestionsQuery.data.items.map((firm) => (
        <FirmRow key={firm.id} firm={firm} />
      ))}
    </RowGroup>
  );
};

export const SuggestedFirms: FC = () => (
  <Section title="Suggested firms">
    <SuggestionList />
  </Section>
);
