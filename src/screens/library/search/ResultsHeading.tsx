import type { FC } from 'react';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { openOptionSheet } from '../../../components/OptionSheet';
import type { JudgmentSearchQuery } from '../../../queries/judgmentSearch';
import {
  clearFilters,
  setSort,
  useJudgmentSearchStore,
  type JudgmentFilters,
} from '../../../stores/judgmentSearchStore';
import { formatCount } from '../../../utils/format';
import { convertLabelsToOptions } from '../../../utils/options';
import { SectionAction } from './SectionAction';

const SORT_LABELS = { relevance: 'Most relevant', newest: 'Newest first', oldest: 'Oldest first' };

interface ResultsHeadingProps {
  searchQuery: JudgmentSearchQuery;
  hasQuery: boolean;
  hasFilters: boolean;
}

/** Names the two filters whose chips may be scrolled out of view. */
function describeResults(
  { data, isPlaceholderData, isLoading }: JudgmentSearchQuery,
  filters: JudgmentFilters,
): string {
  if (isPlaceholderData || isLoading) {
    return 'Searching…';
  }
  const noun = `${filters.freeOnly ? 'free ' : ''}${filters.landmarkOnly ? 'landmark ' : ''}judgment`;
  const totalCount = data?.pages[0]?.totalCount;
  return typeof totalCount === 'number' ? formatCount(totalCount, noun) : `Matching ${noun}s`;
}

export const ResultsHeading: FC<ResultsHeadingProps> = ({ searchQuery, hasQuery, hasFilters }) => {
  const { filters, sort: chosenSort } = useJudgmentSearchStore();
  // Relevance needs a query.
  const sort = !hasQuery && chosenSort === 'relevance' ? 'newest' : chosenSort;
  const options = convertLabelsToOptions(SORT_LABELS).filter(({ value }) => hasQuery || value !== 'relevance');
  if (searchQuery.data?.pages[0]?.items.length === 0) {
    return null;
  }
  return (
    <Row gap="xs">
      <Column isFlexible>
        {hasQuery || hasFilters ? (
          <AppText variant="caption" color="textSecondary" aria-live="polite">
            {describeResults(searchQuery, filters)}
          </AppText>
        ) : (
          <AppText variant="overline" color="textSecondary" role="heading">
            {sort === 'newest' ? 'Recent judgments' : 'All judgments'}
          </AppText>
        )}
      </Column>
      {hasFilters && <SectionAction label="Clear filters" onPress={clearFilters} />}
      <SectionAction
        label={SORT_LABELS[sort]}
        accessibilityLabel={`Sort: ${SORT_LABELS[sort]}`}
        onPress={() => openOptionSheet({ title: 'Sort by', options, value: sort, onChange: setSort })}
      />
    </Row>
  );
};
