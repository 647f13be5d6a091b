import type { FC } from 'react';
import { openActionSheet } from '../../../components/ActionSheet';
import { FloatingActionButton } from '../../../components/FloatingActionButton';
import { CAMERA_DENIED_LABEL, MAX_VIDEO_SECONDS } from '../../../constants/posts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCameraAccess } from '../../../queries/cameraAccess';
import { getPostDraft, isDraftEmpty } from '../../../stores/postDraftStore';
import { joinDetails } from '../../../utils/format';

const OPTIONS = [
  { kind: 'post', icon: 'create-outline', label: 'Post', hint: 'Text, with photos or a PDF' },
  { kind: 'reel', icon: 'videocam-outline', label: 'Reel', hint: `A video of up to ${MAX_VIDEO_SECONDS.reel} seconds` },
  { kind: 'story', icon: 'time-outline', label: 'Story', hint: 'A photo or video for 24 hours' },
] as const;

export const ComposeButton: FC = () => {
  const navigation = useAppNavigation();
  const isCameraDenied = useCameraAccess() === 'denied';

  function openOptions(): void {
    openActionSheet(
      'Create',
      OPTIONS.map(({ kind, icon, label, hint }) => {
        const notice = joinDetails(
          !isDraftEmpty(getPostDraft(kind)) && 'Continue your draft',
          isCameraDenied && kind !== 'post' && CAMERA_DENIED_LABEL,
        );
        return { icon, label, description: notice || hint, onPress: () => navigation.navigate('Composer', { kind }) };
      }),
    );
  }

  return <FloatingActionButton icon="create-outline" label="Create" isIconOnly onPress={openOptions} />;
};
