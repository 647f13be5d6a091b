import { openActionSheet, openConfirmationSheet, type SheetAction } from '../../components/ActionSheet';
import { shareFile } from '../../components/files/shareFile';
import { openShareToChat } from '../../components/ShareToChatSheet';
import { useDeleteEntryMutation, useToggleFavouriteMutation } from '../../queries/storage';
import type { Attachment, StorageEntry } from '../../services/api';
import { openSheet } from '../../stores/sheetStore';
import { MoveSheet } from './MoveSheet';
import { RenameSheet } from './NameSheets';

function describeDeletion({ name, file, childCount }: StorageEntry): string {
  if (file) {
    return `“${name}” will be deleted from Storage for good. Anyone you already sent it to can still open it.`;
  }
  return childCount === 0
    ? `The empty folder “${name}” will be deleted.`
    : `“${name}” and every file and folder inside it will be deleted from Storage for good.`;
}

function getShareActions(file: Attachment): SheetAction[] {
  return [
    { icon: 'chatbubble-outline', label: 'Share to chat', onPress: () => openShareToChat({ attachment: file }) },
    { icon: 'share-outline', label: 'Save or open in another app', onPress: () => shareFile(file) },
  ];
}

/** Returns a function that opens the menu of a file or folder. */
export function useEntryActions(): (entry: StorageEntry) => void {
  const { mutate: toggleFavourite } = useToggleFavouriteMutation();
  const { mutate: deleteEntry } = useDeleteEntryMutation();

  function confirmDeletion(entry: StorageEntry): void {
    openConfirmationSheet({
      title: entry.file ? 'Delete this file?' : 'Delete this folder?',
      message: describeDeletion(entry),
      confirmLabel: entry.file ? 'Delete file' : 'Delete folder',
      onConfirm: () => deleteEntry(entry),
    });
  }

  return (entry) =>
    openActionSheet(entry.name, [
      ...(entry.file ? getShareActions(entry.file) : []),
      {
        icon: entry.isFavourite ? 'star' : 'star-outline',
        label: entry.isFavourite ? 'Remove from favourites' : 'Add to favourites',
        onPress: () => toggleFavourite(entry),
      },
      { icon: 'pencil-outline', label: 'Rename', onPress: () => openSheet(<RenameSheet entry={entry} />) },
      { icon: 'folder-open-outline', label: 'Move', onPress: () => openSheet(<MoveSheet entry={entry} />) },
      { icon: 'trash-outline', label: 'Delete', isDestructive: true, onPress: () => confirmDeletion(entry) },
    ]);
}
