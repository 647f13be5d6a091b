import { openConfirmationSheet } from '../../components/ActionSheet';
import { useDeleteDownloadMutation } from '../../queries/judgmentText';

/** Returns a function that removes a download after a confirmation. */
export function useRemoveDownload(): (judgment: { id: string; title: string }) => void {
  const { mutate: deleteDownload } = useDeleteDownloadMutation();
  return ({ id, title }) =>
    openConfirmationSheet({
      title: 'Remove this download?',
      message: `You will need a connection to read ${title}. Your bookmarks stay.`,
      confirmLabel: 'Remove download',
      onConfirm: () => deleteDownload(id),
    });
}
