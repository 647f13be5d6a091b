import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../components/TextField';
import { useSignInMutation } from '../../queries/auth';
import type { ScreenProps } from '../../types/navigation/root';
import { createFieldErrorHandler } from '../../utils/forms';
import { emailSchema } from '../../utils/validation';
import { AuthForm } from './AuthForm';

const formSchema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password') });

export const SignInScreen: FC<ScreenProps<'SignIn'>> = ({ navigation }) => {
  const signInMutation = useSignInMutation();
  const { control, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((values) =>
    signInMutation.mutate(values, { onError: createFieldErrorHandler(setError, 'password', 'invalid_credentials') }),
  );

  return (
    <AuthForm
      icon="log-in"
      title="Welcome back"
      subtitle="Sign in to your Pilcrow account."
      footer={<Button label="Sign in" onPress={submitForm} isLoading={signInMutation.isPending} />}
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label="Forgot your password?"
        variant="text"
        onPress={() => navigation.navigate('RequestPasswordReset', { email: getValues('email') })}
      />
    </AuthForm>
  );
};
