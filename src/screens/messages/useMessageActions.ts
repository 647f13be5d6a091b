import { setStringAsync } from 'expo-clipboard';
import { openActionSheet, openConfirmationSheet } from '../../components/ActionSheet';
import { openReportSheet } from '../../components/ReportSheet';
import { useDeleteMessageMutation } from '../../queries/messages';
import { useSaveToStorageMutation } from '../../queries/storage';
import { playLightHaptic } from '../../services/haptics';
import { removeOutboxMessage, retryOutboxMessage } from '../../stores/outboxStore';
import { showToast } from '../../stores/toastStore';
import type { ThreadEntry } from './threadEntries';
import { formatMessageDay, formatMessageTime } from './threadLabels';

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: 'Message copied' });
}

/** Returns the function that opens a message's action sheet. */
export function useMessageActions(): (entry: ThreadEntry) => void {
  const { mutate: deleteMessage } = useDeleteMessageMutation();
  const { mutate: saveToStorage } = useSaveToStorageMutation();

  function confirmDeletion({ id, clientId, attachment }: ThreadEntry): void {
    const subject = attachment ? `This message and its file, ${attachment.name},` : 'This message';
    openConfirmationSheet({
      title: 'Delete this message?',
      message: id
        ? `${subject} will be removed from the conversation for both of you.`
        : `${subject} will be discarded, and Pilcrow will stop trying to send it.`,
      confirmLabel: 'Delete message',
      onConfirm: () => (id ? deleteMessage(id) : removeOutboxMessage(clientId)),
    });
  }

  return (entry) => {
    const { id, clientId, text, attachment, status, isOwn, createdAt } = entry;
    playLightHaptic();
    openActionSheet(id ? `${formatMessageDay(createdAt)}, ${formatMessageTime(createdAt)}` : 'Not sent yet', [
      status === 'failed' && { icon: 'refresh', label: 'Try again', onPress: () => retryOutboxMessage(clientId) },
      text !== '' && { icon: 'copy-outline', label: 'Copy text', onPress: () => void copyText(text) },
      attachment !== null && {
        icon: 'folder-outline',
        label: 'Save to Storage',
        onPress: () => saveToStorage(attachment),
      },
      isOwn && { icon: 'trash-outline', label: 'Delete', isDestructive: true, onPress: () => confirmDeletion(entry) },
      !isOwn &&
        id !== undefined && {
          icon: 'flag-outline',
          label: 'Report',
          isDestructive: true,
          onPress: () => openReportSheet({ targetType: 'message', targetId: id }),
        },
    ]);
  };
}
