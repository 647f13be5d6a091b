import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Colors } from '../constants';
import { usePushScreen } from '../hooks/useAppNavigation';
import { useStyles } from '../hooks/useTheme';
import type { Quote } from '../services/api';
import { formatParagraphMark } from '../utils/paragraphLabel';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tag } from './Tag';
import { Touchable } from './Touchable';

interface QuoteCardProps {
  quote: Quote;
  onLongPress?(): void;
}

/** A quoted paragraph. It opens the reader at that paragraph. */
export const QuoteCard: FC<QuoteCardProps> = ({ quote, onLongPress }) => {
  const styles = useStyles(createStyles);
  const pushScreen = usePushScreen();
  const { judgmentId, paragraphId, judgmentTitle, label, text } = quote;
  return (
    <Touchable
      label={label ? `Open paragraph ${label} of ${judgmentTitle}` : `Open ${judgmentTitle}`}
      accessibilityHint={text ?? undefined}
      onPress={() => pushScreen('Judgment', { judgmentId, paragraphId })}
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
        <AppText variant="serifQuote" numberOfLines={6}>
          “{text}”
        </AppText>
      )}
      <Row gap="sm">
        <Icon name="library" size={14} color="primary" />
        <AppText variant="captionStrong" color="primary" numberOfLines={2} style={styles.flexible}>
          {judgmentTitle}
        </AppText>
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
