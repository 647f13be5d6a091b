import { useState, type FC } from 'react';
import { useDebounce } from 'use-debounce';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useQuestionsQuery } from '../../queries/questions';
import type { ScreenProps } from '../../types/navigation/root';
import { QuestionCard } from './QuestionCard';

/** Chooses the question to answer with a quoted paragraph. */
export const ChooseQuestionScreen: FC<ScreenProps<'ChooseQuestion'>> = ({ navigation, route }) => {
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), 250);
  return (
    <Screen>
      <ScreenHeader title="Choose a question" />
      <PaginatedList
        query={useQuestionsQuery({ view: 'recent', query })}
        header={
          <SearchField placeholder="Search questions" value={searchText} onChangeText={setSearchText} maxLength={200} />
        }
        renderItem={({ item }) => (
          <QuestionCard
            question={item}
            onPress={() => navigation.replace('WriteAnswer', { questionId: item.id, ...route.params })}
          />
        )}
        emptyState={
          <EmptyState
            icon="search"
            title="No matching questions"
            message="You can quote the paragraph in a question of your own."
            action={{ label: 'Ask a question', onPress: () => navigation.replace('AskQuestion', route.params) }}
          />
        }
      />
    </Screen>
  );
};
