import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Mutation } from '../../queries/types';

interface CareerEntryFormProps<Values extends FieldValues, Body> {
  entryName: 'experience' | 'qualification';
  isNew: boolean;
  form: UseFormReturn<Values, unknown, Body>;
  saveMutation: Mutation<Body>;
  deleteMutation: Mutation;
}

/** The screen around the fields of an experience or a qualification. */
export function CareerEntryForm<Values extends FieldValues, Body>({
  entryName,
  isNew,
  form,
  saveMutation,
  deleteMutation,
  children,
}: PropsWithChildren<CareerEntryFormProps<Values, Body>>): ReactElement {
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useDiscardConfirmation(isDirty);
  const isPending = saveMutation.isPending || deleteMutation.isPending;

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function confirmDeletion(): void {
    openConfirmationSheet({
      title: `Delete this ${entryName}?`,
      message: 'It is removed from your profile.',
      confirmLabel: 'Delete',
      onConfirm: () => deleteMutation.mutate(undefined, { onSuccess: closeForm }),
    });
  }

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={`${isNew ? 'Add' : 'Edit'} ${entryName}`}
          actions={
            !isNew && (
              <IconButton
                icon="trash-outline"
                label={`Delete ${entryName}`}
                color="error"
                isDisabled={isPending}
                onPress={confirmDeletion}
              />
            )
          }
        />
      }
      footer={
        <Button
          label="Save"
          isLoading={isPending}
          onPress={form.handleSubmit((body) => saveMutation.mutate(body, { onSuccess: closeForm }))}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </FormScreen>
  );
}
