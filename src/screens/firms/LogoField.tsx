import type { FC } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { pickPhotos } from '../../components/files/pickers';
import { TransferSheet } from '../../components/files/TransferSheet';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { uploadFile } from '../../queries/uploads';
import { openSheet } from '../../stores/sheetStore';

const LOGO_SIZE = 80;

interface LogoFieldProps {
  /** An upload id. */
  value: string | null;
  onChange(value: string | null): void;
}

export const LogoField: FC<LogoFieldProps> = ({ value, onChange }) => {
  async function chooseLogo(): Promise<void> {
    const [photo] = await pickPhotos({ isSquare: true });
    if (photo) {
      openSheet(
        <TransferSheet
          title="Upload logo"
          file={photo}
          runTransfer={(controls) => uploadFile(photo, 'avatar', controls)}
          onComplete={(logo) => onChange(logo.uploadId)}
        />,
      );
    }
  }

  return (
    <Row gap="lg">
      {value ? (
        <Avatar name="" uploadId={value} shape="square" size={LOGO_SIZE} />
      ) : (
        <IconTile icon="business" size={LOGO_SIZE} />
      )}
      <Row gap="sm" isFlexible isWrapping>
        <Button
          label={value ? 'Change logo' : 'Add logo'}
          icon="image-outline"
          variant="outline"
          isCompact
          onPress={chooseLogo}
        />
        {value !== null && (
          <Button
            label="Remove"
            accessibilityLabel="Remove logo"
            variant="text"
            isCompact
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Row>
  );
};
