import type { FC } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { clearFilters, resetSearch } from '../../../stores/judgmentSearchStore';

export const NoResults: FC<{ hasQuery: boolean; hasFilters: boolean }> = ({ hasQuery, hasFilters }) => {
  if (hasFilters) {
    return (
      <EmptyState
        icon="search-outline"
        title="No judgments found"
        message="Nothing in this library matches with these filters."
        action={{ label: 'Clear filters', onPress: clearFilters }}
      />
    );
  }
  if (hasQuery) {
    return (
      <EmptyState
        icon="search-outline"
        title="No judgments found"
        message="Try a party’s name, a citation, a section, or fewer words."
        action={{ label: 'Browse the library', onPress: resetSearch }}
      />
    );
  }
  return (
    <EmptyState icon="library-outline" title="No judgments yet" message="They will appear here as they are added." />
  );
};

export const OfflineLibrary: FC = () => {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title="Search needs a connection"
      message="You can still read the judgments that you downloaded."
      action={{ label: 'Open Downloads', icon: 'download-outline', onPress: () => navigation.navigate('Downloads') }}
    />
  );
};
