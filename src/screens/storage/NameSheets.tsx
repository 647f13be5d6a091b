import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { SheetLayout } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/TextField';
import { useCreateFolderMutation, useRenameEntryMutation } from '../../queries/storage';
import type { Mutation } from '../../queries/types';
import type { StorageEntry } from '../../services/api';
import { closeSheet } from '../../stores/sheetStore';
import { getFileExtension, MAX_NAME_LENGTH } from '../../utils/files';
import { createFieldErrorHandler } from '../../utils/forms';

interface NameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** Kept outside the field, because other apps need it to open the file. */
  extension?: string;
  mutation: Mutation<string>;
}

const NameSheet: FC<NameSheetProps> = ({ title, submitLabel, initialName = '', extension = '', mutation }) => {
  const maxLength = MAX_NAME_LENGTH - extension.length;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, 'Enter a name').max(maxLength) })),
    defaultValues: { name: initialName },
  });
  const submitName = handleSubmit(({ name }) =>
    mutation.mutate(name.endsWith(extension) ? name : name + extension, {
      onSuccess: closeSheet,
      onError: createFieldErrorHandler(setError, 'name', 'entry_name_taken'),
    }),
  );
  return (
    <SheetLayout
      title={title}
      footer={<Button label={submitLabel} isLoading={mutation.isPending} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint={extension ? `The name keeps its ${extension} ending` : undefined}
        characterLimit={maxLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
    </SheetLayout>
  );
};

export const NewFolderSheet: FC<{ parentId: string | null }> = ({ parentId }) => (
  <NameSheet title="New folder" submitLabel="Create folder" mutation={useCreateFolderMutation(parentId)} />
);

export const RenameSheet: FC<{ entry: StorageEntry }> = ({ entry: { id, name, file } }) => {
  const extension = file ? getFileExtension(name) : '';
  return (
    <NameSheet
      title={file ? 'Rename file' : 'Rename folder'}
      submitLabel="Save"
      initialName={name.slice(0, name.length - extension.length)}
      extension={extension}
      mutation={useRenameEntryMutation(id)}
    />
  );
};
