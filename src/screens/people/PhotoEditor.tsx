import type { FC } from 'react';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { pickPhotos } from '../../components/files/pickers';
import { Row } from '../../components/Layout';
import { useAccount } from '../../queries/account';
import { useSetPhotoMutation } from '../../queries/profiles';

/** Saves a change at once, independently of the form around it. */
export const PhotoEditor: FC = () => {
  const { name, photoUploadId } = useAccount();
  const photoMutation = useSetPhotoMutation();

  async function choosePhoto(): Promise<void> {
    const [photo] = await pickPhotos({ isSquare: true });
    if (photo) {
      photoMutation.mutate(photo);
    }
  }

  function confirmRemoval(): void {
    openConfirmationSheet({
      title: 'Remove your photo?',
      message: 'Members see your initials instead.',
      confirmLabel: 'Remove',
      onConfirm: () => photoMutation.mutate(null),
    });
  }

  return (
    <Row gap="lg">
      <Avatar name={name} uploadId={photoUploadId} size={72} />
      <Row gap="sm" isFlexible isWrapping>
        <Button
          label={photoUploadId ? 'Change photo' : 'Add a photo'}
          icon="camera-outline"
          variant="tonal"
          isCompact
          isLoading={photoMutation.isPending}
          onPress={choosePhoto}
        />
        {photoUploadId !== null && (
          <Button
            label="Remove"
            accessibilityLabel="Remove photo"
            variant="text"
            isCompact
            isDisabled={photoMutation.isPending}
            onPress={confirmRemoval}
          />
        )}
      </Row>
    </Row>
  );
};
