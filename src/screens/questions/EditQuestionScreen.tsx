import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useQuestionQuery, useUpdateQuestionMutation } from '../../queries/questions';
import type { Question } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { EditForm } from './EditForm';
import { QuestionFields } from './FormFields';
import { questionFormSchema } from './formSchemas';

const EditQuestionForm: FC<{ question: Question }> = ({ question: { id, title, body, tags, quote } }) => {
  const form = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { title, body, tags, quotedParagraphId: quote?.paragraphId ?? null },
  });
  return (
    <EditForm form={form} mutation={useUpdateQuestionMutation(id)}>
      <QuestionFields />
    </EditForm>
  );
};

export const EditQuestionScreen: FC<ScreenProps<'EditQuestion'>> = ({ route }) => (
  <Screen>
    <ScreenHeader title="Edit question" />
    <QueryState query={useQuestionQuery(route.params.questionId)}>
      {(question) => <EditQuestionForm question={question} />}
    </QueryState>
  </Screen>
);
