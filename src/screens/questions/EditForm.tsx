import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { FormSubmitButton } from '../../components/FormSubmitButton';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Mutation } from '../../queries/types';

interface EditFormProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  mutation: Pick<Mutation, 'isPending'> & { mutate(values: NoInfer<Values>, options: { onSuccess(): void }): void };
}

/** Saves `form` through `mutation` and goes back. It asks before discarding changes. */
export function EditForm<Values extends FieldValues>({
  title,
  form,
  mutation,
  children,
}: PropsWithChildren<EditFormProps<Values>>): ReactElement {
  const navigation = useAppNavigation();
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) => mutation.mutate(values, { onSuccess: closeForm }));
  return (
    <FormScreen
      header={<ScreenHeader title={title} />}
      footer={
        <FormSubmitButton
          control={form.control}
          label="Save changes"
          onPress={submitForm}
          isLoading={mutation.isPending}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </FormScreen>
  );
}
