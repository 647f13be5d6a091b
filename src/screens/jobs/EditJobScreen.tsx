import type { FC } from 'react';
import { EditQueryState } from '../../components/EditQueryState';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJobQuery, useUpdateJobMutation } from '../../queries/jobs';
import type { Job } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { JobForm, useJobForm } from './JobForm';

const TITLE = 'Edit job';

const EditJobForm: FC<{ job: Job }> = ({ job }) => {
  const navigation = useAppNavigation();
  const form = useJobForm(job);
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);
  const updateMutation = useUpdateJobMutation(job.id, () => {
    allowLeaving();
    navigation.goBack();
  });
  return (
    <JobForm
      form={form}
      title={TITLE}
      submitLabel="Save changes"
      isSubmitting={updateMutation.isPending}
      onSubmit={updateMutation.mutate}
    />
  );
};

export const EditJobScreen: FC<ScreenProps<'EditJob'>> = ({ route }) => (
  <EditQueryState title={TITLE} query={useJobQuery(route.params.jobId)}>
    {(job) => <EditJobForm job={job} />}
  </EditQueryState>
);
