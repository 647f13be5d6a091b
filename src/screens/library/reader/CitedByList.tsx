import type { FC, ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { PaginatedList } from '../../../components/PaginatedList';
import { useCitingJudgmentsQuery } from '../../../queries/judgments';
import { getPaginatedItems } from '../../../queries/pagination';
import { JudgmentCard, ListingTags } from '../JudgmentCard';

export const CitedByList: FC<{ judgmentId: string; heading: ReactNode }> = ({ judgmentId, heading }) => {
  const query = useCitingJudgmentsQuery(judgmentId);
  return (
    <PaginatedList
      query={query}
      header={
        <>
          {heading}
          {getPaginatedItems(query.data).length > 0 && (
            <AppText variant="caption" color="textSecondary">
              From this library only, newest first. Read each to see whether it follows, distinguishes or overrules this
              judgment.
            </AppText>
          )}
        </>
      }
      renderItem={({ item }) => (
        <JudgmentCard
          judgment={item}
          paragraphId={item.citingParagraph?.paragraphId}
          tags={<ListingTags judgment={item} paragraph={item.citingParagraph} />}
        />
      )}
      emptyState={
        <EmptyState
          icon="git-network-outline"
          title="Not cited in this library"
          message="Judgments outside this library may still cite it."
        />
      }
    />
  );
};
