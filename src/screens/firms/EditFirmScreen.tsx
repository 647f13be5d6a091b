import type { FC } from 'react';
import { EditQueryState } from '../../components/EditQueryState';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFirmQuery, useUpdateFirmMutation } from '../../queries/firms';
import type { Firm } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { FirmForm, useFirmForm } from './FirmForm';

const TITLE = 'Edit firm page';

const EditFirmForm: FC<{ firm: Firm }> = ({ firm }) => {
  const navigation = useAppNavigation();
  const form = useFirmForm(firm);
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);
  const updateMutation = useUpdateFirmMutation(firm.id, () => {
    allowLeaving();
    navigation.goBack();
  });
  return (
    <FirmForm
      form={form}
      title={TITLE}
      submitLabel="Save changes"
      isSubmitting={updateMutation.isPending}
      onSubmit={updateMutation.mutate}
    />
  );
};

export const EditFirmScreen: FC<ScreenProps<'EditFirm'>> = ({ route }) => (
  <EditQueryState title={TITLE} query={useFirmQuery(route.params.firmId)}>
    {(firm) => <EditFirmForm firm={firm} />}
  </EditQueryState>
);
