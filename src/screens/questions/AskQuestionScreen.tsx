import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type FC } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { FormSubmitButton } from '../../components/FormSubmitButton';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCreateQuestionMutation } from '../../queries/questions';
import { QUESTION_DRAFT_KEY, updateDraft, useDraft } from '../../stores/questionDraftStore';
import type { ScreenProps } from '../../types/navigation/root';
import { QuestionFields } from './FormFields';
import { questionFormSchema } from './formSchemas';
import { SimilarQuestions } from './SimilarQuestions';

export const AskQuestionScreen: FC<ScreenProps<'AskQuestion'>> = ({ navigation, route }) => {
  const createMutation = useCreateQuestionMutation();
  const { clientId, ...draft } = useDraft(QUESTION_DRAFT_KEY);
  const form = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { ...draft, quotedParagraphId: route.params?.quotedParagraphId ?? draft.quotedParagraphId },
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft(QUESTION_DRAFT_KEY, values),
      }),
    [form],
  );

  const submitForm = form.handleSubmit((values) =>
    createMutation.mutate(
      { ...values, clientId },
      { onSuccess: ({ id }) => navigation.replace('QuestionDetail', { questionId: id }) },
    ),
  );

  return (
    <FormScreen
      header={<ScreenHeader title="Ask a question" />}
      footer={
        <FormSubmitButton
          control={form.control}
          label="Post question"
          onPress={submitForm}
          isLoading={createMutation.isPending}
        />
      }
    >
      <FormProvider {...form}>
        <QuestionFields suggestions={<SimilarQuestions />} />
      </FormProvider>
    </FormScreen>
  );
};
