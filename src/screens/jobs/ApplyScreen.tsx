import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type FC } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormSubmitButton } from '../../components/FormSubmitButton';
import { getEmployerName, JobHeading } from '../../components/jobs/JobHeading';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { FormScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardsSkeleton } from '../../components/Skeleton';
import { FormTextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useCreateApplicationMutation } from '../../queries/applications';
import { useJobQuery } from '../../queries/jobs';
import { usePlanQuery } from '../../queries/plan';
import type { Attachment, Job } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { CvField } from './CvField';

const MAX_NOTE_LENGTH = 2000;

const formSchema = z.object({
  cv: z.custom<Attachment>(Boolean, 'Attach your CV'),
  note: z.string().trim().min(1, 'Write a short cover note').max(MAX_NOTE_LENGTH),
});

function describeReviewers(job: Job): string {
  return job.firm ? `the admins of ${job.firm.name}` : getEmployerName(job);
}

export const ApplyScreen: FC<ScreenProps<'Apply'>> = ({ navigation, route }) => {
  const jobQuery = useJobQuery(route.params.jobId);
  const allowance = usePlanQuery().data?.applications;
  const [clientId] = useState(randomUUID);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { cv: undefined, note: '' },
  });
  const allowLeaving = useDiscardConfirmation(formState.isDirty);
  const applyMutation = useCreateApplicationMutation(route.params.jobId, (application) => {
    allowLeaving();
    navigation.replace('Application', { applicationId: application.id });
  });
  const submitForm = handleSubmit(({ cv, note }) => applyMutation.mutate({ clientId, note, cvUploadId: cv.uploadId }));

  return (
    <FormScreen
      header={<ScreenHeader title="Apply" />}
      footer={
        <FormSubmitButton
          control={control}
          label="Send application"
          isLoading={applyMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <QueryState query={jobQuery} skeleton={<CardsSkeleton count={1} />}>
        {(job) => (
          <Card>
            <JobHeading job={job} />
            <Notice icon="lock-closed-outline" message={`Only ${describeReviewers(job)} will see your CV and note.`} />
          </Card>
        )}
      </QueryState>
      <Controller
        control={control}
        name="cv"
        render={({ field, fieldState }) => (
          <CvField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label="Cover note"
        placeholder="Why this role, and what you would bring to it"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      {allowance && (
        <AppText variant="small" color="textSecondary" isCentered>
          You’ve used {allowance.used} of {allowance.limit} applications this month.
        </AppText>
      )}
    </FormScreen>
  );
};
