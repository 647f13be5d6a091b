import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/TextField';
import { useConfirmPasswordResetMutation, useRequestPasswordResetMutation } from '../../queries/auth';
import { showToast } from '../../stores/toastStore';
import type { ScreenProps } from '../../types/navigation/root';
import { createFieldErrorHandler } from '../../utils/forms';
import { NEW_PASSWORD_HINT, newPasswordSchema } from '../../utils/validation';
import { AuthForm } from './AuthForm';

const formSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, 'Enter the 8-digit code from the email'),
  newPassword: newPasswordSchema,
});

export const ResetPasswordScreen: FC<ScreenProps<'ResetPassword'>> = ({ route }) => {
  const { email } = route.params;
  const confirmMutation = useConfirmPasswordResetMutation();
  const requestMutation = useRequestPasswordResetMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const submitForm = handleSubmit((values) =>
    confirmMutation.mutate(
      { email, ...values },
      { onError: createFieldErrorHandler(setError, 'code', 'invalid_reset_code') },
    ),
  );

  return (
    <AuthForm
      icon="mail-open"
      title="Check your email"
      subtitle={`If ${email} has an account, we’ve sent it a code. It works for 15 minutes.`}
      footer={<Button label="Set new password" onPress={submitForm} isLoading={confirmMutation.isPending} />}
    >
      <FormTextField
        control={control}
        name="code"
        label="Code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <FormTextField
        control={control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        secureTextEntry
        autoComplete="new-password"
      />
      <Button
        label="Send a new code"
        variant="text"
        isLoading={requestMutation.isPending}
        onPress={() =>
          requestMutation.mutate(email, { onSuccess: () => showToast({ message: 'A new code is on its way.' }) })
        }
      />
    </AuthForm>
  );
};
