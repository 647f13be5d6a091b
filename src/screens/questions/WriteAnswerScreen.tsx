import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type FC } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCreateAnswerMutation } from '../../queries/answers';
import { useQuestionQuery } from '../../queries/questions';
import { updateDraft, useDraft } from '../../stores/questionDraftStore';
import type { ScreenProps } from '../../types/navigation/root';
import { AnswerFields } from './FormFields';
import { answerFormSchema } from './formSchemas';

export const WriteAnswerScreen: FC<ScreenProps<'WriteAnswer'>> = ({ navigation, route }) => {
  const { questionId, quotedParagraphId } = route.params;
  const { data: question } = useQuestionQuery(questionId);
  const createMutation = useCreateAnswerMutation(questionId);
  const draft = useDraft(questionId);
  const form = useForm({
    resolver: zodResolver(answerFormSchema),
    defaultValues: { body: draft.body, quotedParagraphId: quotedParagraphId ?? draft.quotedParagraphId },
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => updateDraft(questionId, values) }),
    [form, questionId],
  );

  // With a quoted paragraph, the previous screen is the reader, not the question.
  const showQuestion = (): void =>
    quotedParagraphId ? navigation.replace('QuestionDetail', { questionId }) : navigation.goBack();
  const submitForm = form.handleSubmit((values) =>
    createMutation.mutate({ ...values, clientId: draft.clientId }, { onSuccess: showQuestion }),
  );

  return (
    <FormScreen
      header={<ScreenHeader title="Write an answer" />}
      footer={<Button label="Post answer" onPress={submitForm} isLoading={createMutation.isPending} />}
    >
      <FormProvider {...form}>
        <AnswerFields questionTitle={question?.title} />
      </FormProvider>
    </FormScreen>
  );
};
