import { memo, type FC } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING, type Colors } from '../../../constants';
import { useStyles } from '../../../hooks/useTheme';
import type { Paragraph } from '../../../services/api';
import { formatParagraphName, formatParagraphNumber } from '../../../utils/paragraphLabel';
import { findRanges } from '../../../utils/textRanges';
import { MarkedText } from '../MarkedText';
import { useReaderTextStyle } from './useReaderTextStyle';

interface ParagraphRowProps {
  paragraph: Paragraph;
  index: number;
  isHighlighted: boolean;
  /** Absent when the paragraph has no bookmark. */
  bookmarkNote: string | undefined;
  findPattern: RegExp | undefined;
  activeMatchStart: number | undefined;
  onSelect(index: number): void;
}

/** The number is the control for screen readers, which leaves them the links inside the text. */
export const ParagraphRow = memo<ParagraphRowProps>(function ParagraphRow({
  paragraph,
  index,
  isHighlighted,
  bookmarkNote,
  findPattern,
  activeMatchStart,
  onSelect,
}) {
  const styles = useStyles(createStyles);
  const { kind, text, isContinuation, citationLinks } = paragraph;
  const isJudicialText = kind === 'body' || kind === 'heading';
  const textStyle = useReaderTextStyle(isJudicialText ? 0 : -2);
  const isBookmarked = bookmarkNote !== undefined;
  const labelParts = [formatParagraphName(paragraph), isContinuation && 'continued', isBookmarked && 'bookmarked'];
  return (
    <Row align="stretch" style={isHighlighted && styles.highlighted}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint="Copy, bookmark, quote or send"
        onPress={() => onSelect(index)}
        style={styles.gutter}
      >
        {!isContinuation && paragraph.label !== null && (
          <AppText
            variant="captionStrong"
            color={isHighlighted ? 'onAccentContainer' : 'textSecondary'}
            style={{ lineHeight: textStyle.lineHeight }}
          >
            {formatParagraphNumber(paragraph)}
          </AppText>
        )}
        {isBookmarked && <Icon name="bookmark" size={15} color="onAccentContainer" />}
      </Touchable>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onSelect(index)}
        onLongPress={() => onSelect(index)}
        style={styles.content}
      >
        <MarkedText
          variant={kind === 'heading' ? 'serifHeading' : 'serifBody'}
          role={kind === 'heading' ? 'heading' : undefined}
          color={isJudicialText ? 'text' : 'textSecondary'}
          style={textStyle}
          text={text}
          citationLinks={citationLinks}
          highlights={findRanges(text, findPattern)}
          activeHighlightStart={activeMatchStart}
        />
        {bookmarkNote ? <Notice icon="create-outline" message={bookmarkNote} /> : null}
      </Pressable>
    </Row>
  );
});

/** Introduces an opinion or the publisher's headnote. */
export const PartHeading: FC<{ caption: string; title: string }> = ({ caption, title }) => (
  <View style={useStyles(createStyles).partHeading}>
    <AppText variant="overline" color="textSecondary">
      {caption}
    </AppText>
    <AppText variant="serifHeading" role="heading">
      {title}
    </AppText>
  </View>
);

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    highlighted: { backgroundColor: colors.accentContainer },
    gutter: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'flex-end', padding: SPACING.sm },
    content: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.sm, paddingRight: SPACING.lg },
    partHeading: {
      gap: 2,
      marginHorizontal: SPACING.lg,
      marginTop: SPACING.lg,
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
