import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { PracticeFields, practiceFormSchema } from '../../components/PracticeFields';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useAccount } from '../../queries/account';
import { useUpdateProfileMutation } from '../../queries/profiles';
import { useVerificationQuery } from '../../queries/verification';
import type { UpdateProfileBody } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { PhotoEditor } from './PhotoEditor';

const MAX_HEADLINE_LENGTH = 120;

const profileFormSchema = practiceFormSchema.extend({ headline: z.string().trim().max(MAX_HEADLINE_LENGTH) });

export const EditProfileScreen: FC<ScreenProps<'EditProfile'>> = ({ navigation }) => {
  const { name, role, jurisdiction, practiceAreas, headline, isVerified } = useAccount();
  const { data: verification } = useVerificationQuery();
  const mayHavePendingRequest = !verification || verification.latestRequest?.status === 'pending';
  const updateMutation = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    mode: 'onTouched',
    defaultValues: { name, role, jurisdiction, practiceAreas, headline },
  });
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  function saveProfile(values: UpdateProfileBody): void {
    updateMutation.mutate(values, {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  const submitForm = form.handleSubmit((values) => {
    if (values.name !== name && (isVerified || mayHavePendingRequest)) {
      openConfirmationSheet({
        title: 'Change your name?',
        message: isVerified
          ? 'This removes your verified badge. You can request verification again under the new name.'
          : 'This cancels any verification request in review. You can send a new one under the new name.',
        confirmLabel: 'Change name',
        onConfirm: () => saveProfile(values),
      });
    } else {
      saveProfile(values);
    }
  });

  return (
    <FormScreen
      header={<ScreenHeader title="Edit profile" />}
      footer={<Button label="Save" isLoading={updateMutation.isPending} onPress={submitForm} />}
    >
      <PhotoEditor />
      <FormTextField
        control={form.control}
        name="headline"
        label="Headline"
        hint="Shown under your name"
        placeholder="What you work on"
        characterLimit={MAX_HEADLINE_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={{ minHeight: 72 }}
      />
      <FormProvider {...form}>
        <PracticeFields />
      </FormProvider>
    </FormScreen>
  );
};
