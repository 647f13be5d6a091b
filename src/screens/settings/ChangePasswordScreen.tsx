import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { useChangePasswordMutation } from '../../queries/auth';
import { showToast } from '../../stores/toastStore';
import type { ScreenProps } from '../../types/navigation/root';
import { createFieldErrorHandler } from '../../utils/forms';
import { NEW_PASSWORD_HINT, newPasswordSchema } from '../../utils/validation';

const formSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password'),
  newPassword: newPasswordSchema,
});

export const ChangePasswordScreen: FC<ScreenProps<'ChangePassword'>> = ({ navigation }) => {
  const changeMutation = useChangePasswordMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  function closeForm(): void {
    showToast({ message: 'Password changed.' });
    navigation.goBack();
  }

  const submitForm = handleSubmit((values) =>
    changeMutation.mutate(values, {
      onSuccess: closeForm,
      onError: createFieldErrorHandler(setError, 'currentPassword', 'incorrect_password'),
    }),
  );

  return (
    <FormScreen
      header={<ScreenHeader title="Change password" />}
      footer={<Button label="Save password" onPress={submitForm} isLoading={changeMutation.isPending} />}
    >
      <FormTextField
        control={control}
        name="currentPassword"
        label="Current password"
        secureTextEntry
        autoComplete="current-password"
      />
      <FormTextField
        control={control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        secureTextEntry
        autoComplete="new-password"
      />
      <Notice message="You’ll stay signed in here and be signed out everywhere else." />
    </FormScreen>
  );
};
