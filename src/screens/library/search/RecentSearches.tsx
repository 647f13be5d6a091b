import type { FC } from 'react';
import { Section } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipBar } from '../../../components/ChipBar';
import { setSearchText } from '../../../stores/judgmentSearchStore';
import { clearRecentSearches, useLibraryStore } from '../../../stores/libraryStore';
import { SectionAction } from './SectionAction';

export const RecentSearches: FC = () => {
  const recentSearches = useLibraryStore((state) => state.recentSearches);
  if (recentSearches.length === 0) {
    return null;
  }
  return (
    <Section
      title="Recent searches"
      action={<SectionAction label="Clear" accessibilityLabel="Clear recent searches" onPress={clearRecentSearches} />}
    >
      <ChipBar>
        {recentSearches.map((query) => (
          <Chip key={query} label={query} trailingIcon="search" onPress={() => setSearchText(query)} />
        ))}
      </ChipBar>
    </Section>
  );
};
