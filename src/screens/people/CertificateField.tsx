import type { FC } from 'react';
import { openActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FileCard } from '../../components/files/FileCard';
import { pickDocuments, pickPhotos } from '../../components/files/pickers';
import type { VerificationSubmission } from '../../queries/verification';
import type { LocalFile } from '../../types/files';

const CERTIFICATE_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

interface CertificateFieldProps {
  label: string;
  value: VerificationSubmission['certificate'] | undefined;
  error?: string;
  onChange(file: LocalFile): void;
}

export const CertificateField: FC<CertificateFieldProps> = ({ label, value, error, onChange }) => {
  function selectFile([file]: LocalFile[]): void {
    if (file) {
      onChange(file);
    }
  }

  function openSourceSheet(): void {
    openActionSheet(label, [
      {
        icon: 'document-outline',
        label: 'Choose a file',
        onPress: () => pickDocuments({ mimeTypes: CERTIFICATE_MIME_TYPES }).then(selectFile),
      },
      { icon: 'image-outline', label: 'Choose a photo', onPress: () => pickPhotos({}).then(selectFile) },
    ]);
  }

  return (
    <Field label={label} hint="PDF or photo" error={error}>
      {value && <FileCard file={value} />}
      <Button
        label={value ? 'Replace certificate' : 'Attach certificate'}
        icon="attach"
        variant="tonal"
        onPress={openSourceSheet}
      />
    </Field>
  );
};
