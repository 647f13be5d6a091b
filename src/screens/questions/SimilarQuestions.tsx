import type { FC } from 'react';
import { useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { RowGroup, Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useSimilarQuestionsQuery } from '../../queries/questions';
import type { QuestionValues } from '../../stores/questionDraftStore';
import { formatCount, joinDetails } from '../../utils/format';
import { MAX_TITLE_LENGTH } from './formSchemas';

export const SimilarQuestions: FC = () => {
  const pushScreen = usePushScreen();
  const [title] = useDebounce(useWatch<QuestionValues, 'title'>({ name: 'title' }).trim(), 400);
  const { data: questions = [] } = useSimilarQuestionsQuery(title.length > MAX_TITLE_LENGTH ? '' : title);
  return (
    questions.length > 0 && (
      <Section title="Similar questions">
        <RowGroup>
          {questions.map((question) => (
            <ListRow
              key={question.id}
              title={question.title}
              subtitle={joinDetails(
                formatCount(question.answerCount, 'answer'),
                question.hasAcceptedAnswer && 'one accepted',
              )}
              onPress={() => pushScreen('QuestionDetail', { questionId: question.id })}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
};
