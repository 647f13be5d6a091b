import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { FileCard } from '../../../components/files/FileCard';
import { pickDocuments, pickPhotos } from '../../../components/files/pickers';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { openQuotePicker, QuoteAttachment } from '../../../components/QuotePicker';
import { MIN_TOUCH_SIZE } from '../../../constants';
import { MAX_IMAGE_COUNT } from '../../../constants/posts';
import type { DraftFile, PostDraft } from '../../../stores/postDraftStore';
import { MediaThumbnail } from './MediaThumbnail';

interface PostAttachmentsProps {
  draft: PostDraft;
  onChange(changes: Partial<PostDraft>): void;
}

export const PostAttachments: FC<PostAttachmentsProps> = ({ draft: { files, quotedParagraphId }, onChange }) => {
  const pdf = files.find((file) => !file.mimeType.startsWith('image/'));
  const addFiles = (newFiles: DraftFile[]): void => onChange({ files: [...files, ...newFiles] });
  const removeFile = (removedFile: DraftFile): void =>
    onChange({ files: files.filter((file) => file !== removedFile) });
  return (
    <Field label="Attachments" hint={`Up to ${MAX_IMAGE_COUNT} photos or one PDF`}>
      {quotedParagraphId !== undefined && (
        <QuoteAttachment paragraphId={quotedParagraphId} onRemove={() => onChange({ quotedParagraphId: undefined })} />
      )}
      {pdf && (
        <FileCard
          file={pdf}
          trailing={
            <IconButton icon="close-circle" label="Remove PDF" color="textSecondary" onPress={() => removeFile(pdf)} />
          }
        />
      )}
      {!pdf && files.length > 0 && (
        <Row gap="sm" isWrapping>
          {files.map((file, index) => (
            <MediaThumbnail
              key={`${index}:${file.uri}`}
              file={file}
              removeLabel={`Remove photo ${index + 1}`}
              onRemove={() => removeFile(file)}
              style={styles.photo}
            />
          ))}
        </Row>
      )}
      <Row gap="sm" isWrapping>
        <Button
          label="Photos"
          accessibilityLabel="Add photos"
          icon="images-outline"
          isDisabled={pdf !== undefined || files.length >= MAX_IMAGE_COUNT}
          onPress={() => pickPhotos({ limit: MAX_IMAGE_COUNT - files.length }).then(addFiles)}
          {...ATTACH_BUTTON_PROPS}
        />
        <Button
          label="PDF"
          accessibilityLabel="Add a PDF"
          icon="document-text-outline"
          isDisabled={files.length > 0}
          onPress={() => pickDocuments({ mimeTypes: ['application/pdf'] }).then(addFiles)}
          {...ATTACH_BUTTON_PROPS}
        />
        <Button
          label="Quote"
          accessibilityLabel="Quote a paragraph"
          icon="library-outline"
          onPress={() => openQuotePicker({ onPick: ({ paragraphId }) => onChange({ quotedParagraphId: paragraphId }) })}
          {...ATTACH_BUTTON_PROPS}
        />
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({
  photo: { width: '48%', aspectRatio: 4 / 3 },
  attachButton: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
});

const ATTACH_BUTTON_PROPS = { variant: 'tonal', isCompact: true, style: styles.attachButton } as const;
