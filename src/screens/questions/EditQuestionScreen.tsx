import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { EditQueryState } from '../../components/EditQueryState';
import { useQuestionQuery, useUpdateQuestionMutation } from '../../queries/questions';
import type { Question } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { EditForm } from './EditForm';
import { QuestionFields } from './FormFields';
import { questionFormSchema } from './formSchemas';

const TITLE = 'Edit question';

const EditQuestionForm: FC<{ question: Question }> = ({ question: { id, title, body, tags, quote } }) => {
  const form = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { title, body, tags, quotedParagraphId: quote?.paragraphId ?? null },
  });
  return (
    <EditForm title={TITLE} form={form} mutation={useUpdateQuestionMutation(id)}>
      <QuestionFields />
    </EditForm>
  );
};

export const EditQuestionScreen: FC<ScreenProps<'EditQuestion'>> = ({ route }) => (
  <EditQueryState title={TITLE} query={useQuestionQuery(route.params.questionId)}>
    {(question) => <EditQuestionForm question={question} />}
  </EditQueryState>
);
