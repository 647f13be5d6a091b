import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SheetLayout } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { RADII, type Colors } from '../../../constants';
import { useStyles } from '../../../hooks/useTheme';
import { DEFAULT_READER_FONT_SIZE, setReaderFontSize, useLibraryStore } from '../../../stores/libraryStore';

const FONT_SIZES = [14, 15, 17, 19, 21, 24, 28];

export const TextSizeSheet: FC = () => {
  const styles = useStyles(createStyles);
  const fontSize = useLibraryStore((state) => state.readerFontSize);
  const smallerSize = FONT_SIZES[FONT_SIZES.indexOf(fontSize) - 1] ?? fontSize;
  const largerSize = FONT_SIZES[FONT_SIZES.indexOf(fontSize) + 1] ?? fontSize;
  return (
    <SheetLayout title="Text size">
      <Row gap="lg">
        <IconButton
          icon="remove"
          label="Smaller text"
          variant="filled"
          isDisabled={smallerSize === fontSize}
          onPress={() => setReaderFontSize(smallerSize)}
        />
        <Column gap="sm" isFlexible>
          <AppText variant="label" isCentered aria-live="polite">
            {Math.round((100 * fontSize) / DEFAULT_READER_FONT_SIZE)}%
          </AppText>
          <Row gap="xs">
            {FONT_SIZES.map((size) => (
              <View key={size} style={[styles.step, size <= fontSize && styles.filledStep]} />
            ))}
          </Row>
        </Column>
        <IconButton
          icon="add"
          label="Larger text"
          variant="filled"
          isDisabled={largerSize === fontSize}
          onPress={() => setReaderFontSize(largerSize)}
        />
      </Row>
    </SheetLayout>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    step: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
    filledStep: { backgroundColor: colors.primary },
  });
