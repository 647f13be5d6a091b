import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useAccount } from '../../queries/account';
import { useSubmitVerificationMutation, type VerificationSubmission } from '../../queries/verification';
import type { VerificationRequest } from '../../services/api';
import { CertificateField } from './CertificateField';

const MAX_NUMBER_LENGTH = 40;
const MAX_BODY_LENGTH = 120;

const PRACTITIONER_LABELS = {
  number: 'Bar or enrolment number',
  body: 'Issuing body',
  bodyPlaceholder: 'Your bar council or regulator',
  certificate: 'Enrolment certificate',
};
const STUDENT_LABELS = {
  number: 'Enrolment number',
  body: 'College',
  bodyPlaceholder: 'Your law school',
  certificate: 'College certificate or ID',
};

const verificationFormSchema = z.object({
  barNumber: z.string().trim().min(1, 'Enter the number on your certificate').max(MAX_NUMBER_LENGTH),
  issuingBody: z.string().trim().min(2, 'Enter who issued it').max(MAX_BODY_LENGTH),
  certificate: z.custom<VerificationSubmission['certificate']>(Boolean, 'Attach your certificate'),
});

interface VerificationFormProps {
  latestRequest: VerificationRequest | null;
  onDone(): void;
}

export const VerificationForm: FC<VerificationFormProps> = ({ latestRequest, onDone }) => {
  const { name, role } = useAccount();
  const labels = role === 'student' ? STUDENT_LABELS : PRACTITIONER_LABELS;
  const isApproved = latestRequest?.status === 'approved';
  const submitMutation = useSubmitVerificationMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(verificationFormSchema),
    defaultValues: {
      barNumber: latestRequest?.barNumber ?? '',
      issuingBody: latestRequest?.issuingBody ?? '',
      certificate: latestRequest?.certificate ?? undefined,
    },
  });
  useDiscardConfirmation(formState.isDirty);

  const submitForm = handleSubmit((submission) => {
    const sendRequest = (): void => submitMutation.mutate(submission, { onSuccess: onDone });
    if (isApproved) {
      openConfirmationSheet({
        title: 'Remove your verified badge?',
        message: 'It returns when staff approve the new details.',
        confirmLabel: 'Remove badge and submit',
        onConfirm: sendRequest,
      });
    } else {
      sendRequest();
    }
  });

  return (
    <FormScreen
      header={<ScreenHeader title="Request verification" />}
      footer={
        <Button
          label="Submit for review"
          isDisabled={isApproved && !formState.isDirty}
          isLoading={submitMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      {isApproved && (
        <Notice
          tone="accent"
          icon="warning-outline"
          message="Changing these details removes your verified badge until staff approve them."
        />
      )}
      {latestRequest?.status === 'pending' && (
        <Notice
          tone="accent"
          icon="warning-outline"
          message="Changing these details cancels the request in review and starts a new one."
        />
      )}
      <FormTextField
        control={control}
        name="barNumber"
        label={labels.number}
        placeholder="As printed on your certificate"
        autoCapitalize="characters"
        autoCorrect={false}
        characterLimit={MAX_NUMBER_LENGTH}
      />
      <FormTextField
        control={control}
        name="issuingBody"
        label={labels.body}
        placeholder={labels.bodyPlaceholder}
        autoCapitalize="words"
        characterLimit={MAX_BODY_LENGTH}
      />
      <Controller
        control={control}
        name="certificate"
        render={({ field, fieldState }) => (
          <CertificateField
            label={labels.certificate}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Notice
        icon="lock-closed-outline"
        message={`The certificate must be in the name on your profile, ${name}. Only you and Pilcrow staff can see it or your number.`}
      />
    </FormScreen>
  );
};
