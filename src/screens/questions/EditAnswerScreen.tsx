import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { EditQueryState } from '../../components/EditQueryState';
import { UnavailableState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUpdateAnswerMutation } from '../../queries/answers';
import { useQuestionQuery } from '../../queries/questions';
import type { Answer, Question } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { EditForm } from './EditForm';
import { AnswerFields } from './FormFields';
import { answerFormSchema } from './formSchemas';

const TITLE = 'Edit answer';

const EditAnswerForm: FC<{ question: Question; answer: Answer }> = ({ question, answer }) => {
  const form = useForm({
    resolver: zodResolver(answerFormSchema),
    defaultValues: { body: answer.body, quotedParagraphId: answer.quote?.paragraphId ?? null },
  });
  return (
    <EditForm title={TITLE} form={form} mutation={useUpdateAnswerMutation(question.id, answer.id)}>
      <AnswerFields questionTitle={question.title} />
    </EditForm>
  );
};

export const EditAnswerScreen: FC<ScreenProps<'EditAnswer'>> = ({ route }) => (
  <EditQueryState title={TITLE} query={useQuestionQuery(route.params.questionId)}>
    {(question) => {
      const answer = question.answers.find(({ id }) => id === route.params.answerId);
      return answer ? (
        <EditAnswerForm question={question} answer={answer} />
      ) : (
        <Screen>
          <ScreenHeader title={TITLE} />
          <UnavailableState />
        </Screen>
      );
    }}
  </EditQueryState>
);
