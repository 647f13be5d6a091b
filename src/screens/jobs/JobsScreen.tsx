import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type FC } from 'react';
import { useDebounce } from 'use-debounce';
import { EmptyState } from '../../components/EmptyState';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { JobCard } from '../../components/jobs/JobCard';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJobSearchQuery, type JobFilters } from '../../queries/jobs';
import type { JobListItem } from '../../services/api';
import { JobFilterBar } from './JobFilterBar';

const SEARCH_DELAY_MS = 250;

export const JobsScreen: FC = () => {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<JobListItem>>(null);
  const [filters, setFilters] = useState<JobFilters>({});
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const jobsQuery = useJobSearchQuery(query, filters);
  const isFiltered = query !== '' || Object.values(filters).some(Boolean);
  const openJobForm = (): void => navigation.navigate('PostJob');
  useScrollToTop(listRef);

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  function clearFilters(): void {
    setFilters({});
    setSearchText('');
  }

  return (
    <Screen>
      <GradientHeader
        title="Jobs"
        actions={
          <>
            <IconButton
              variant="header"
              icon="megaphone-outline"
              label="Posted jobs"
              onPress={() => navigation.navigate('PostedJobs')}
            />
            <IconButton
              variant="header"
              icon="documents-outline"
              label="My applications"
              onPress={() => navigation.navigate('MyApplications')}
            />
          </>
        }
      >
        <SearchField
          isOnGradient
          placeholder="Search by title or firm"
          maxLength={100}
          value={searchText}
          onChangeText={changeSearchText}
        />
      </GradientHeader>
      <PaginatedList
        ref={listRef}
        query={jobsQuery}
        header={<JobFilterBar filters={filters} onChange={setFilters} />}
        renderItem={({ item }) => <JobCard job={item} />}
        emptyState={
          isFiltered ? (
            <EmptyState
              icon="search"
              title="No matching jobs"
              message="Try other words or fewer filters."
              action={{ label: 'Clear filters', onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon="briefcase-outline"
              title="No open jobs yet"
              message="Hiring an intern, an associate or a partner? Start here."
              action={{ label: 'Post the first job', onPress: openJobForm }}
            />
          )
        }
      />
      <FloatingActionButton icon="add" label="Post job" onPress={openJobForm} />
    </Screen>
  );
};
