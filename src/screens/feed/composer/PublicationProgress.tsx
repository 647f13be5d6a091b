import type { FC } from 'react';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import type { Publication } from '../../../stores/publicationStore';

export const PublicationProgress: FC<{ publication: Publication }> = ({ publication }) => {
  const { kind, uploadedFraction, abortController } = publication;
  const isUploading = uploadedFraction < 1;
  return (
    <Row gap="sm">
      <Column gap="sm" isFlexible>
        <AppText variant="label">
          {isUploading ? `Uploading your ${kind} · ${Math.round(uploadedFraction * 100)}%` : `Publishing your ${kind}`}
        </AppText>
        <ProgressBar label="Upload progress" fraction={uploadedFraction} />
      </Column>
      <IconButton
        icon="close"
        label="Cancel upload"
        color="textSecondary"
        isDisabled={!isUploading}
        onPress={() => abortController.abort()}
      />
    </Row>
  );
};
