import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../components/TextField';
import { useRequestPasswordResetMutation } from '../../queries/auth';
import type { ScreenProps } from '../../types/navigation/root';
import { emailSchema } from '../../utils/validation';
import { AuthForm } from './AuthForm';

const formSchema = z.object({ email: emailSchema });

export const RequestPasswordResetScreen: FC<ScreenProps<'RequestPasswordReset'>> = ({ navigation, route }) => {
  const requestMutation = useRequestPasswordResetMutation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: route.params });
  const submitForm = handleSubmit(({ email }) =>
    requestMutation.mutate(email, { onSuccess: () => navigation.navigate('ResetPassword', { email }) }),
  );

  return (
    <AuthForm
      icon="key"
      title="Reset your password"
      subtitle="We’ll email you a code to set a new one."
      footer={<Button label="Send code" onPress={submitForm} isLoading={requestMutation.isPending} />}
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </AuthForm>
  );
};
