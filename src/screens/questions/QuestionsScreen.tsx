import { useState, type FC, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { PracticeAreaFilter } from '../../components/ChoiceField';
import { EmptyState } from '../../components/EmptyState';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQuestionsQuery } from '../../queries/questions';
import type { PracticeArea } from '../../services/api';
import { convertLabelsToOptions } from '../../utils/options';
import { QuestionCard } from './QuestionCard';

const VIEW_LABELS = { recent: 'Recent', unanswered: 'Unanswered', mine: 'My questions' };
const EMPTY_TITLES = {
  recent: 'No questions yet',
  unanswered: 'Every question has an answer',
  mine: 'You haven’t asked anything yet',
};

export const QuestionsScreen: FC = () => {
  const navigation = useAppNavigation();
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('recent');
  const [practiceArea, setPracticeArea] = useState<PracticeArea>();
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), 250);
  const questionsQuery = useQuestionsQuery({ view, practiceArea, query });
  const askQuestion = (): void => navigation.navigate('AskQuestion');

  function clearFilters(): void {
    setSearchText('');
    setPracticeArea(undefined);
  }

  function renderEmptyState(): ReactElement {
    return query || practiceArea ? (
      <EmptyState
        icon="search"
        title="No matching questions"
        message="Try other words, or ask it yourself."
        action={{ label: 'Clear filters', onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="help-circle"
        title={EMPTY_TITLES[view]}
        message="Put a point of law or practice to your colleagues."
        action={{ label: 'Ask a question', onPress: askQuestion }}
      />
    );
  }

  return (
    <Screen>
      <GradientHeader
        title="Q&A"
        actions={
          <IconButton
            icon="trophy-outline"
            label="Leaderboard"
            variant="header"
            onPress={() => navigation.navigate('Leaderboard')}
          />
        }
      >
        <SearchField
          placeholder="Search questions"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={200}
          isOnGradient
        />
      </GradientHeader>
      <PaginatedList
        query={questionsQuery}
        header={
          <ChipBar>
            <ChipTabs options={convertLabelsToOptions(VIEW_LABELS)} value={view} onChange={setView} />
            <PracticeAreaFilter value={practiceArea} onChange={setPracticeArea} />
          </ChipBar>
        }
        renderItem={({ item }) => (
          <QuestionCard
            question={item}
            onPress={() => navigation.navigate('QuestionDetail', { questionId: item.id })}
          />
        )}
        emptyState={renderEmptyState()}
      />
      <FloatingActionButton icon="add" label="Ask" onPress={askQuestion} />
    </Screen>
  );
};
