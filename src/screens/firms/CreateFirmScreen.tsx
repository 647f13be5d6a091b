import { randomUUID } from 'expo-crypto';
import { useState, type FC } from 'react';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useCreateFirmMutation } from '../../queries/firms';
import type { ScreenProps } from '../../types/navigation/root';
import { FirmForm, useFirmForm } from './FirmForm';

export const CreateFirmScreen: FC<ScreenProps<'CreateFirm'>> = ({ navigation }) => {
  const [clientId] = useState(randomUUID);
  const form = useFirmForm();
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);
  const createMutation = useCreateFirmMutation((firm) => {
    allowLeaving();
    navigation.replace('Firm', { firmId: firm.id });
  });
  return (
    <FirmForm
      form={form}
      title="New firm page"
      submitLabel="Create page"
      isSubmitting={createMutation.isPending}
      onSubmit={(values) => createMutation.mutate({ ...values, clientId })}
    />
  );
};
