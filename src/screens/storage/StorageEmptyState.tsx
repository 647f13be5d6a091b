import type { FC } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { StorageFilter } from '../../queries/storage';
import { useUploadQueueStore } from '../../stores/uploadQueueStore';

interface StorageEmptyStateProps {
  filter: StorageFilter;
  onShowAllFiles(): void;
  onUpload(): void;
}

export const StorageEmptyState: FC<StorageEmptyStateProps> = ({ filter, onShowAllFiles, onUpload }) => {
  const hasQueuedUploads = useUploadQueueStore((state) => state.uploads.length > 0);
  const showAllAction = { label: 'Show all files', onPress: onShowAllFiles };
  switch (filter.view) {
    case 'search':
      return (
        <EmptyState
          icon="search"
          title="No results"
          message={`Nothing in Storage is named “${filter.query}”.`}
          action={showAllAction}
        />
      );
    case 'favourites':
      return (
        <EmptyState
          icon="star-outline"
          tone="accent"
          title="No favourites yet"
          message="Add a file or folder from its menu to keep it close at hand."
          action={showAllAction}
        />
      );
    default:
      return hasQueuedUploads ? null : (
        <EmptyState
          icon={filter.folderId ? 'folder-open-outline' : 'cloud-upload-outline'}
          title={filter.folderId ? 'This folder is empty' : 'No files yet'}
          message="Files are private until you share them."
          action={{ label: 'Upload files', onPress: onUpload }}
        />
      );
  }
};
