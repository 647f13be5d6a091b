import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Colors } from '../../constants';
import { useStyles } from '../../hooks/useTheme';
import { formatBytes } from '../../utils/bytes';
import { getFileExtension } from '../../utils/files';
import { joinDetails } from '../../utils/format';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { FileTile } from './FileTile';

interface FileCardProps {
  file: { name: string; mimeType: string; sizeBytes: number };
  /** The fraction transferred, while a transfer runs. */
  progress?: number;
  /** Outside the card's own control, so it may be a button. */
  trailing?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
}

export const FileCard: FC<FileCardProps> = ({ file, progress, trailing, onPress, onLongPress }) => {
  const styles = useStyles(createStyles);
  const details = joinDetails(getFileExtension(file.name).slice(1).toUpperCase(), formatBytes(file.sizeBytes));
  const content = (
    <>
      <FileTile mimeType={file.mimeType} />
      <Column isFlexible gap={progress === undefined ? undefined : 'xs'}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {file.name}
        </AppText>
        {progress !== undefined && <ProgressBar label={`Progress of ${file.name}`} fraction={progress} />}
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </Column>
    </>
  );
  return (
    <Row style={styles.card}>
      {onPress ? (
        <Touchable
          label={`Open ${file.name}`}
          accessibilityHint={details}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { borderWidth: 1, borderColor: colors.border, borderRadius: RADII.control, backgroundColor: colors.surface },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  });
