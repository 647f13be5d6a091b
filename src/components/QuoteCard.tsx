import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Colors } from '../constants';
import { usePushScreen } from '../hooks/useAppNavigation';
import { useStyles } from '../hooks/useTheme';
import type { Quote } from '../services/api';
import { formatParagraphMark } from '../utils/paragraphLabel';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Tag } from './Tag';
import { Touchable } from './Touchable';

interface QuoteCardProps {
  quote: Quote;
  /** Replaces opening the reader, in a list of paragraphs to choose from. */
  onPick?(): void;
  onLongPress?(): void;
}

/** A quoted paragraph. It opens the reader at that paragraph. */
export const QuoteCard: FC<QuoteCardProps> = ({ quote, onPick, onLongPress }) => {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  const { judgmentId, paragraphId, judgmentTitle, opinionTitle, label, text } = quote;
  const subject = label ? `paragraph ${label} of ${judgmentTitle}` : judgmentTitle;
  return (
    <Touchable
      label={`${onPick ? 'Quote' : 'Open'} ${subject}`}
      accessibilityHint={text ?? undefined}
      onPress={() => (onPick ? onPick() : pushScreen('Judgment', { judgmentId, paragraphId }))}
      onLongPress={onLongPress}
      style={styles.card}
    >
      {text === null ? (
        <Row gap="sm">
          <Icon name="lock-closed" size={16} color="onAccentContainer" />
          <AppText variant="small" color="textSecondary" style={styles.flexible}>
            This paragraph is in the Pro library.
          </AppText>
        </Row>
      ) : (
        <AppText variant="serifQuote" numberOfLines={onPick ? 3 : 6}>
          “{text}”
        </AppText>
      )}
      <Row gap="sm">
        <Icon name="library" size={14} color="primary" />
        <Column style={styles.flexible}>
          <AppText variant="captionStrong" color="primary" numberOfLines={2}>
            {judgmentTitle}
          </AppText>
          {Boolean(opinionTitle) && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {opinionTitle}
            </AppText>
          )}
        </Column>
        <Tag tone="accent" label={formatParagraphMark(quote)} />
      </Row>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.surfaceVariant },
    flexible: { flexGrow: 1, flexShrink: 1 },
  });
