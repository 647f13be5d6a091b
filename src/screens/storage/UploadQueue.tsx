import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../constants';
import { canRetryUpload, retryUpload } from '../../queries/storageUploads';
import { removeQueuedUpload, useUploadQueueStore, type QueuedUpload } from '../../stores/uploadQueueStore';
import { formatBytes } from '../../utils/bytes';
import { describeError, getErrorCode } from '../../utils/errors';

const FAILURE_MESSAGES: Record<string, string> = {
  plan_limit_reached: 'This would go over your storage quota.',
  not_found: 'Its folder was deleted.',
};

function describeStatus({ status, progress, file, error }: QueuedUpload): string {
  switch (status) {
    case 'waiting':
      return `Waiting · ${formatBytes(file.sizeBytes)}`;
    case 'uploading':
      return `${formatBytes(Math.round(progress * file.sizeBytes))} of ${formatBytes(file.sizeBytes)}`;
    case 'failed':
      return FAILURE_MESSAGES[getErrorCode(error)] ?? describeError(error);
  }
}

const UploadRow: FC<{ upload: QueuedUpload }> = ({ upload }) => {
  const { name } = upload.file;
  const hasFailed = upload.status === 'failed';
  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon={hasFailed ? 'alert-circle' : 'cloud-upload'} tone={hasFailed ? 'error' : 'primary'} />
      <Column isFlexible gap="xs">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        {upload.status === 'uploading' && <ProgressBar label={`Uploading ${name}`} fraction={upload.progress} />}
        <AppText variant="caption" color={hasFailed ? 'error' : 'textSecondary'}>
          {describeStatus(upload)}
        </AppText>
      </Column>
      <Row style={styles.actions}>
        {canRetryUpload(upload) && (
          <IconButton icon="refresh" label={`Retry ${name}`} color="primary" onPress={() => retryUpload(upload)} />
        )}
        <IconButton
          icon="close"
          label={`${hasFailed ? 'Dismiss' : 'Cancel'} ${name}`}
          color="textSecondary"
          onPress={() => removeQueuedUpload(upload)}
        />
      </Row>
    </Row>
  );
};

export const UploadQueue: FC = () => {
  const uploads = useUploadQueueStore((state) => state.uploads);
  if (uploads.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  actions: { marginHorizontal: -SPACING.md },
});
