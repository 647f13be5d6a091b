import type { FC } from 'react';
import { Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FirmRow } from '../../components/firms/FirmRow';
import { PaginatedList } from '../../components/PaginatedList';
import { useFirmSearchQuery } from '../../queries/firms';
import { useMemberSearchQuery, useSuggestedMembersQuery } from '../../queries/members';
import type { SearchMembersParams, SuggestedMember } from '../../services/api';
import { MemberCard } from './MemberCard';

function describeSuggestion({ mutualConnectionName, sharedPracticeArea }: SuggestedMember): string | null {
  return mutualConnectionName ? `Knows ${mutualConnectionName}` : sharedPracticeArea;
}

export const MemberSuggestions: FC = () => (
  <PaginatedList
    query={useSuggestedMembersQuery()}
    header={<Section title="People you may know" />}
    renderItem={({ item }) => <MemberCard member={item} reason={describeSuggestion(item)} />}
    emptyState={
      <EmptyState icon="people" title="No suggestions yet" message="Search by name, practice area or jurisdiction." />
    }
  />
);

export const MemberResults: FC<{ search: SearchMembersParams; onClear(): void }> = ({ search, onClear }) => (
  <PaginatedList
    // Each search starts at the top of its results.
    key={JSON.stringify(search)}
    query={useMemberSearchQuery(search)}
    renderItem={({ item }) => <MemberCard member={item} />}
    emptyState={
      <EmptyState
        icon="search"
        title="No one found"
        message="Try another spelling, or fewer filters."
        action={{ label: 'Clear search and filters', onPress: onClear }}
      />
    }
  />
);

export const FirmResults: FC<{ searchText: string }> = ({ searchText }) => (
  <PaginatedList
    query={useFirmSearchQuery(searchText)}
    layout="rows"
    renderItem={({ item }) => <FirmRow firm={item} />}
    emptyState={<EmptyState icon="business" title="No firms found" message="Try another name." />}
  />
);
