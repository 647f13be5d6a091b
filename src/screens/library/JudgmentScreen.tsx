import type { FC } from 'react';
import { isUnavailableError, QueryFallback } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useJudgment } from '../../queries/judgments';
import { useParagraphsQuery } from '../../queries/judgmentText';
import type { Judgment } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { JudgmentTitle } from './reader/JudgmentTitle';
import { LockedJudgment } from './reader/LockedJudgment';
import { Reader } from './reader/Reader';
import { ReaderSkeleton } from './reader/ReaderSkeleton';

interface UnlockedJudgmentProps {
  judgment: Judgment;
  linkedParagraphId: string | undefined;
  onRefresh(): Promise<unknown>;
}

const UnlockedJudgment: FC<UnlockedJudgmentProps> = ({ judgment, linkedParagraphId, onRefresh }) => {
  const { data: paragraphs, error, isPaused, isFetching, refetch } = useParagraphsQuery(judgment);
  if (paragraphs) {
    return <Reader judgment={judgment} paragraphs={paragraphs} linkedParagraphId={linkedParagraphId} />;
  }
  // The text also fails to load when it was replaced or locked since `judgment` was fetched.
  const refetchAll = (): Promise<unknown> => Promise.all([onRefresh(), refetch()]);
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <JudgmentTitle judgment={judgment} />
        <QueryFallback query={{ error, isPaused, isFetching, refetch: refetchAll }} skeleton={<ReaderSkeleton />} />
      </ScrollContent>
    </Screen>
  );
};

export const JudgmentScreen: FC<ScreenProps<'Judgment'>> = ({ route }) => {
  const { judgmentId, paragraphId } = route.params;
  const { judgment, isReadingDownload, query } = useJudgment(judgmentId);

  if (!judgment || isUnavailableError(query.error)) {
    const skeleton = <ReaderSkeleton hasTitle />;
    return (
      <Screen>
        <ScreenHeader />
        <ScrollContent>
          {isReadingDownload ? skeleton : <QueryFallback query={query} skeleton={skeleton} />}
        </ScrollContent>
      </Screen>
    );
  }
  if (judgment.isLocked) {
    return <LockedJudgment judgment={judgment} onRefresh={query.refetch} />;
  }
  return (
    <UnlockedJudgment
      key={`${judgmentId}:${judgment.textHash}:${paragraphId}`}
      judgment={judgment}
      linkedParagraphId={paragraphId}
      onRefresh={query.refetch}
    />
  );
};
