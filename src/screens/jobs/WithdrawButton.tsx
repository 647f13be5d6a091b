import type { FC } from 'react';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { useWithdrawApplicationMutation } from '../../queries/applications';

export const WithdrawButton: FC<{ applicationId: string }> = ({ applicationId }) => {
  const withdrawMutation = useWithdrawApplicationMutation(applicationId);

  function confirmWithdrawal(): void {
    openConfirmationSheet({
      title: 'Withdraw this application?',
      message:
        'Your cover note is deleted and your CV is no longer shared. You can’t apply to this job again, and the application still counts towards your monthly limit.',
      confirmLabel: 'Withdraw',
      onConfirm: () => withdrawMutation.mutate(),
    });
  }

  return (
    <Button
      label="Withdraw application"
      variant="destructiveOutline"
      isLoading={withdrawMutation.isPending}
      onPress={confirmWithdrawal}
    />
  );
};
