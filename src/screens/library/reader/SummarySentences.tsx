import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Card';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import type { Paragraph, SummarySentence } from '../../../services/api';
import { formatParagraphMark, formatParagraphName } from '../../../utils/paragraphLabel';
import { useReaderTextStyle } from './useReaderTextStyle';

interface SummarySentencesProps {
  title: string;
  sentences: SummarySentence[];
  paragraphs: Paragraph[];
  sizeOffset?: number;
  /** Names each sentence's opinion. */
  hasSeveralOpinions: boolean;
  onOpenParagraph(index: number): void;
}

/** Each sentence is one control, which opens the paragraph that it was taken from. */
export const SummarySentences: FC<SummarySentencesProps> = ({
  title,
  sentences,
  paragraphs,
  sizeOffset,
  hasSeveralOpinions,
  onOpenParagraph,
}) => {
  const textStyle = useReaderTextStyle(sizeOffset);
  if (sentences.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {sentences.map(({ text, paragraphIndex }) => {
        const paragraph = paragraphs[paragraphIndex];
        const opinionTitle = (hasSeveralOpinions && paragraph?.opinionTitle) || undefined;
        return (
          paragraph && (
            <Touchable
              key={`${paragraphIndex}:${text}`}
              label={`${text} ${formatParagraphName(paragraph)}`}
              accessibilityHint={opinionTitle}
              hitSlop={{ top: 4, bottom: 4 }}
              onPress={() => onOpenParagraph(paragraphIndex)}
            >
              <AppText variant="serifBody" style={textStyle}>
                {`${text} `}
                <View>
                  <View style={styles.mark}>
                    <Tag tone="accent" label={formatParagraphMark(paragraph)} />
                  </View>
                </View>
              </AppText>
              {opinionTitle !== undefined && (
                <AppText variant="caption" color="textSecondary">
                  {opinionTitle}
                </AppText>
              )}
            </Touchable>
          )
        );
      })}
    </Section>
  );
};

const styles = StyleSheet.create({
  // A phone rests an inline view on the baseline; the margin lowers the tag to align its own text.
  mark: { marginBottom: -7 },
});
