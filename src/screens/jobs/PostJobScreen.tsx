import { randomUUID } from 'expo-crypto';
import { useState, type FC } from 'react';
import { ChoiceField } from '../../components/ChoiceField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useAccount } from '../../queries/account';
import { useAdministeredFirmsQuery } from '../../queries/firms';
import { useCreateJobMutation } from '../../queries/jobs';
import type { ScreenProps } from '../../types/navigation/root';
import { JobForm, useJobForm } from './JobForm';

export const PostJobScreen: FC<ScreenProps<'PostJob'>> = ({ navigation, route }) => {
  const account = useAccount();
  const { data: firms = [] } = useAdministeredFirmsQuery();
  const [clientId] = useState(randomUUID);
  const [employerId, setEmployerId] = useState(route.params?.firmId ?? account.id);
  const firmId = employerId === account.id ? undefined : employerId;
  const form = useJobForm();
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);
  const createMutation = useCreateJobMutation((job) => {
    allowLeaving();
    navigation.replace('JobDetail', { jobId: job.id });
  });

  return (
    <JobForm
      form={form}
      title="Post a job"
      submitLabel="Publish job"
      isSubmitting={createMutation.isPending}
      onSubmit={(body, options) => createMutation.mutate({ ...body, clientId, firmId }, options)}
    >
      {firms.length > 0 && (
        <ChoiceField
          label="Post as"
          options={[account, ...firms].map(({ id, name }) => ({ value: id, label: name }))}
          value={employerId}
          onChange={setEmployerId}
        />
      )}
    </JobForm>
  );
};
