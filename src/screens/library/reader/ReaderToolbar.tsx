import { createURL } from 'expo-linking';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, type Colors } from '../../../constants';
import { useStyles } from '../../../hooks/useTheme';
import type { Judgment, Paragraph } from '../../../services/api';
import { getAppServices } from '../../../services/appServices';
import { openSheet } from '../../../stores/sheetStore';
import { formatJudgmentCitation } from '../../../utils/citations';
import { formatParagraphMark } from '../../../utils/paragraphLabel';
import { DownloadButton } from './DownloadButton';
import { TextSizeSheet } from './TextSizeSheet';

function shareJudgment(judgment: Judgment): void {
  void getAppServices().shareText(`${formatJudgmentCitation(judgment)}\n${createURL(`judgments/${judgment.id}`)}`);
}

/** The actions that every tab of the reader has. */
export const JudgmentActions: FC<{ judgment: Judgment }> = ({ judgment }) => (
  <>
    <IconButton icon="share-outline" label="Share" onPress={() => shareJudgment(judgment)} />
    <DownloadButton judgment={judgment} />
  </>
);

interface ReaderToolbarProps {
  judgment: Judgment;
  currentParagraph: Paragraph | undefined;
  onGoTo(): void;
  onFind(): void;
}

export const ReaderToolbar: FC<ReaderToolbarProps> = ({ judgment, currentParagraph, onGoTo, onFind }) => {
  const styles = useStyles(createStyles);
  return (
    <ScreenHeader
      actions={
        <>
          <IconButton icon="search" label="Find in judgment" onPress={onFind} />
          <IconButton icon="text" label="Text size" onPress={() => openSheet(<TextSizeSheet />)} />
          <JudgmentActions judgment={judgment} />
        </>
      }
    >
      <Touchable label="Go to paragraph" onPress={() => onGoTo()} style={styles.target}>
        <View style={styles.pill}>
          <AppText variant="label" color="onAccentContainer" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {currentParagraph?.label ? formatParagraphMark(currentParagraph) : '¶ Go to'}
          </AppText>
        </View>
      </Touchable>
    </ScreenHeader>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center' },
    pill: {
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: 12,
      paddingVertical: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.accentContainer,
    },
  });
