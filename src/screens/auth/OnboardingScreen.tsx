import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { GradientHeader } from '../../components/GradientHeader';
import { PracticeFields, practiceFormSchema } from '../../components/PracticeFields';
import { FormScreen } from '../../components/Screen';
import { useCompleteOnboardingMutation } from '../../queries/account';
import { signOut } from '../../queries/auth';

export const OnboardingScreen: FC = () => {
  const onboardingMutation = useCompleteOnboardingMutation();
  const form = useForm({
    resolver: zodResolver(practiceFormSchema),
    mode: 'onTouched',
    defaultValues: { name: '', jurisdiction: '', practiceAreas: [] },
  });
  const submitForm = form.handleSubmit((values) => onboardingMutation.mutate(values));

  return (
    <FormScreen
      header={<GradientHeader title="Tell us about your practice" subtitle="This shapes your feed and suggestions." />}
      footer={
        <Button
          label="Continue"
          onPress={submitForm}
          isDisabled={!form.formState.isValid}
          isLoading={onboardingMutation.isPending}
        />
      }
    >
      <FormProvider {...form}>
        <PracticeFields />
      </FormProvider>
      <Button label="Use a different account" variant="text" onPress={signOut} />
    </FormScreen>
  );
};
