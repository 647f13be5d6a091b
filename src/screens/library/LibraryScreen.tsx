import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type FC } from 'react';
import { useDebounce } from 'use-debounce';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen, ScrollContent } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAccountQuery } from '../../queries/account';
import { useJudgmentSearchQuery } from '../../queries/judgmentSearch';
import type { JudgmentListItem } from '../../services/api';
import { setSearchText, useJudgmentSearchStore } from '../../stores/judgmentSearchStore';
import { recordSearch } from '../../stores/libraryStore';
import { JudgmentCard, ListingTags } from './JudgmentCard';
import { MarkedText } from './MarkedText';
import { NoResults, OfflineLibrary } from './search/EmptyStates';
import { FilterBar } from './search/FilterBar';
import { LandmarkCarousel } from './search/LandmarkCarousel';
import { RecentSearches } from './search/RecentSearches';
import { ResultsHeading } from './search/ResultsHeading';

const SEARCH_DELAY_MS = 300;

const SearchResultCard: FC<{ judgment: JudgmentListItem; onOpen(): void }> = ({ judgment, onOpen }) => {
  const { snippet } = judgment;
  return (
    <JudgmentCard
      judgment={judgment}
      paragraphId={snippet?.paragraphId}
      tags={<ListingTags judgment={judgment} paragraph={snippet} />}
      onOpen={onOpen}
    >
      {snippet && <MarkedText variant="serifQuote" text={snippet.text} highlights={snippet.highlights} />}
    </JudgmentCard>
  );
};

export const LibraryScreen: FC = () => {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<JudgmentListItem>>(null);
  const { searchText, filters, sort } = useJudgmentSearchStore();
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const searchQuery = useJudgmentSearchQuery({ query, sort, ...filters });
  const { refetch: refetchAccount } = useAccountQuery();
  const hasQuery = query !== '';
  const hasFilters = Object.values(filters).some(Boolean);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query, filters, sort]);

  return (
    <Screen>
      <GradientHeader
        title="Library"
        actions={
          <>
            <IconButton
              icon="bookmark-outline"
              label="Bookmarks"
              variant="header"
              onPress={() => navigation.navigate('Bookmarks')}
            />
            <IconButton
              icon="download-outline"
              label="Downloads"
              variant="header"
              onPress={() => navigation.navigate('Downloads')}
            />
          </>
        }
      >
        <SearchField
          placeholder="Party, citation or phrase"
          aria-label="Search judgments"
          isOnGradient
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={() => recordSearch(searchText.trim())}
        />
      </GradientHeader>
      {searchQuery.isPaused && !searchQuery.data ? (
        <ScrollContent>
          <OfflineLibrary />
        </ScrollContent>
      ) : (
        <PaginatedList
          ref={listRef}
          query={searchQuery}
          onRefresh={refetchAccount}
          header={
            <>
              <FilterBar />
              {!hasQuery && <RecentSearches />}
              {!hasQuery && !hasFilters && <LandmarkCarousel />}
              <ResultsHeading searchQuery={searchQuery} hasQuery={hasQuery} hasFilters={hasFilters} />
            </>
          }
          renderItem={({ item }) => <SearchResultCard judgment={item} onOpen={() => recordSearch(query)} />}
          emptyState={<NoResults hasQuery={hasQuery} hasFilters={hasFilters} />}
        />
      )}
    </Screen>
  );
};
