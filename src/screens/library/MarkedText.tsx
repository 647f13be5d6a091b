import type { FC } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { FONTS, type Colors } from '../../constants';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useTheme';
import type { CitationLink } from '../../services/api';
import { findEnclosingRange, splitAtRanges, type TextRange } from '../../utils/textRanges';

interface MarkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  highlights: TextRange[];
  /** The `start` of the highlight that stands out from the others. */
  activeHighlightStart?: number;
  citationLinks?: CitationLink[];
}

/** Text of a judgment, with search matches highlighted and citations linked. */
export const MarkedText: FC<MarkedTextProps> = ({
  text,
  highlights,
  activeHighlightStart,
  citationLinks = [],
  ...props
}) => {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  return (
    <AppText {...props}>
      {splitAtRanges(text.length, [...highlights, ...citationLinks]).map(({ start, end }) => {
        const highlight = findEnclosingRange(highlights, start);
        const judgmentId = findEnclosingRange(citationLinks, start)?.judgmentId;
        if (!highlight && !judgmentId) {
          return text.slice(start, end);
        }
        return (
          <Text
            key={start}
            role={judgmentId ? 'link' : undefined}
            onPress={judgmentId ? () => pushScreen('Judgment', { judgmentId }) : undefined}
            style={[
              styles.marked,
              highlight ? styles.highlight : styles.link,
              highlight && highlight.start === activeHighlightStart && styles.activeHighlight,
            ]}
          >
            {text.slice(start, end)}
          </Text>
        );
      })}
    </AppText>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    marked: { fontFamily: FONTS.serifSemiBold },
    link: { color: colors.primary },
    highlight: { backgroundColor: colors.accentContainer },
    activeHighlight: { color: colors.onAccent, backgroundColor: colors.accent },
  });
