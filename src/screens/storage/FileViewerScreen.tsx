import { useState, type FC } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { shareFile } from '../../components/files/shareFile';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useSaveToStorageMutation } from '../../queries/storage';
import { useUploadQuery } from '../../queries/uploads';
import type { ScreenProps } from '../../types/navigation/root';
import { FilePreview } from './FilePreview';

const PageSkeleton: FC = () => (
  <Skeleton>
    <SkeletonBlock height={460} />
  </Skeleton>
);

export const FileViewerScreen: FC<ScreenProps<'FileViewer'>> = ({ route }) => {
  const { isInStorage, ...file } = route.params;
  const uploadQuery = useUploadQuery(file.uploadId);
  const saveMutation = useSaveToStorageMutation();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);

  async function retryPreview(): Promise<void> {
    await uploadQuery.refetch();
    setHasPreviewFailed(false);
  }

  return (
    <Screen>
      <ScreenHeader
        title={file.name}
        actions={
          uploadQuery.isSuccess && (
            <>
              {!isInStorage && (
                <IconButton
                  icon={saveMutation.isSuccess ? 'cloud-done-outline' : 'cloud-upload-outline'}
                  label="Save to Storage"
                  isDisabled={saveMutation.isPending || saveMutation.isSuccess}
                  onPress={() => saveMutation.mutate(file)}
                />
              )}
              <IconButton
                icon="share-outline"
                label="Save or open in another app"
                onPress={() => shareFile({ ...file, ...uploadQuery.data })}
              />
            </>
          )
        }
      />
      <QueryState query={uploadQuery} skeleton={<PageSkeleton />}>
        {() =>
          hasPreviewFailed ? (
            <EmptyState
              icon="alert-circle-outline"
              tone="error"
              title="This file didn’t open"
              message="Check your connection, or open it in another app."
              action={{ label: 'Retry', icon: 'refresh', onPress: retryPreview }}
            />
          ) : (
            <FilePreview file={file} onError={() => setHasPreviewFailed(true)} />
          )
        }
      </QueryState>
    </Screen>
  );
};
