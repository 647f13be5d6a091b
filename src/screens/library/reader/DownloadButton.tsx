import type { FC } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { MIN_TOUCH_SIZE } from '../../../constants';
import { useThemeColors } from '../../../hooks/useTheme';
import { useSaveDownloadMutation } from '../../../queries/judgmentText';
import type { Judgment } from '../../../services/api';
import { useDownload } from '../../../stores/downloadsStore';
import { showToast } from '../../../stores/toastStore';
import { useRemoveDownload } from '../useRemoveDownload';

export const DownloadButton: FC<{ judgment: Judgment }> = ({ judgment }) => {
  const colors = useThemeColors();
  const download = useDownload(judgment.id);
  const saveMutation = useSaveDownloadMutation();
  const removeDownload = useRemoveDownload();

  function saveDownload(): void {
    saveMutation.mutate(judgment, {
      onSuccess: () => showToast({ kind: 'success', message: 'Saved to Downloads for offline reading' }),
    });
  }

  if (download) {
    return (
      <IconButton icon="checkmark-circle" label="Downloaded" color="success" onPress={() => removeDownload(judgment)} />
    );
  }
  if (saveMutation.isPending) {
    return (
      <ActivityIndicator accessibilityLabel="Downloading" color={colors.primary} style={{ width: MIN_TOUCH_SIZE }} />
    );
  }
  return <IconButton icon="download-outline" label="Download" onPress={saveDownload} />;
};
