import type { FC } from 'react';
import { openActionSheet, openConfirmationSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { openReportSheet } from '../../components/ReportSheet';
import type { Answer, Question } from '../../services/api';
import { useUserId } from '../../stores/sessionStore';

const TITLES = { question: 'Question', answer: 'Answer' };

interface ContentMenuButtonProps {
  targetType: keyof typeof TITLES;
  target: Question | Answer;
  deletionMessage: string;
  onEdit(): void;
  onDelete(): void;
}

/** Edit and Delete for the author; Report for everyone else. */
export const ContentMenuButton: FC<ContentMenuButtonProps> = ({
  targetType,
  target,
  deletionMessage,
  onEdit,
  onDelete,
}) => {
  const isOwn = useUserId() === target.author?.id;

  function confirmDeletion(): void {
    openConfirmationSheet({
      title: `Delete this ${targetType}?`,
      message: deletionMessage,
      confirmLabel: 'Delete',
      onConfirm: onDelete,
    });
  }

  function openMenu(): void {
    openActionSheet(TITLES[targetType], [
      isOwn && { icon: 'create-outline', label: `Edit ${targetType}`, onPress: onEdit },
      isOwn && { icon: 'trash-outline', label: `Delete ${targetType}`, isDestructive: true, onPress: confirmDeletion },
      !isOwn && {
        icon: 'flag-outline',
        label: `Report ${targetType}`,
        isDestructive: true,
        onPress: () => openReportSheet({ targetType, targetId: target.id }),
      },
    ]);
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={`${TITLES[targetType]} options`}
      color="textSecondary"
      onPress={openMenu}
    />
  );
};
