import type { FC } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FileCard } from '../../components/files/FileCard';
import { openFilePicker } from '../../components/files/FilePickerSheet';
import { useOpenFile } from '../../components/files/useOpenFile';
import type { Attachment } from '../../services/api';

interface CvFieldProps {
  value: Attachment | undefined;
  error?: string;
  onChange(cv: Attachment): void;
}

export const CvField: FC<CvFieldProps> = ({ value, error, onChange }) => {
  const openFile = useOpenFile();
  const chooseCv = (): void => openFilePicker({ title: 'Choose your CV', onPick: onChange });
  return (
    <Field label="CV" hint="From Storage or this device" error={error}>
      {value ? (
        <FileCard
          file={value}
          onPress={() => openFile(value)}
          trailing={
            <Button label="Change" accessibilityLabel="Change CV" variant="text" isCompact onPress={chooseCv} />
          }
        />
      ) : (
        <Button label="Attach CV" icon="attach" variant="outline" onPress={chooseCv} />
      )}
    </Field>
  );
};
