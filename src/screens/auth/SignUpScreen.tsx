import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../components/TextField';
import { useSignUpMutation } from '../../queries/auth';
import type { ScreenProps } from '../../types/navigation/root';
import { createFieldErrorHandler } from '../../utils/forms';
import { emailSchema, NEW_PASSWORD_HINT, newPasswordSchema } from '../../utils/validation';
import { AuthForm } from './AuthForm';
import { TermsCheckbox } from './TermsCheckbox';

const formSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  hasAcceptedTerms: z.boolean().refine(Boolean, 'Accept the terms to join'),
});

export const SignUpScreen: FC<ScreenProps<'SignUp'>> = () => {
  const signUpMutation = useSignUpMutation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '', hasAcceptedTerms: false },
  });
  const submitForm = handleSubmit((values) =>
    signUpMutation.mutate(values, { onError: createFieldErrorHandler(setError, 'email', 'email_taken') }),
  );

  return (
    <AuthForm
      icon="person-add"
      title="Create your account"
      subtitle="Posting, Q&A, connections and messages are free."
      footer={<Button label="Create account" onPress={submitForm} isLoading={signUpMutation.isPending} />}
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
        hint={NEW_PASSWORD_HINT}
        secureTextEntry
        autoComplete="new-password"
      />
      <Controller
        control={control}
        name="hasAcceptedTerms"
        render={({ field, fieldState }) => (
          <TermsCheckbox isChecked={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
    </AuthForm>
  );
};
