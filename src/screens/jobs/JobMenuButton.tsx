import type { FC } from 'react';
import { openActionSheet, openConfirmationSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { openReportSheet } from '../../components/ReportSheet';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useSetJobStatusMutation } from '../../queries/jobs';
import type { Job } from '../../services/api';

export const JobMenuButton: FC<{ job: Job }> = ({ job }) => {
  const pushScreen = usePushScreen();
  const statusMutation = useSetJobStatusMutation(job.id);

  function confirmClosing(): void {
    openConfirmationSheet({
      title: 'Close this job?',
      message: 'It leaves the jobs list and nobody else can apply. You keep its applicants, and can reopen it.',
      confirmLabel: 'Close job',
      onConfirm: () => statusMutation.mutate('closed'),
    });
  }

  const actions: SheetAction[] = job.applicants
    ? [
        { icon: 'create-outline', label: 'Edit job', onPress: () => pushScreen('EditJob', { jobId: job.id }) },
        job.isOpen
          ? { icon: 'lock-closed-outline', label: 'Close job', isDestructive: true, onPress: confirmClosing }
          : { icon: 'lock-open-outline', label: 'Reopen job', onPress: () => statusMutation.mutate('open') },
      ]
    : [
        {
          icon: 'flag-outline',
          label: 'Report job',
          onPress: () => openReportSheet({ targetType: 'job', targetId: job.id }),
        },
      ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Job options"
      isDisabled={statusMutation.isPending}
      onPress={() => openActionSheet(job.title, actions)}
    />
  );
};
