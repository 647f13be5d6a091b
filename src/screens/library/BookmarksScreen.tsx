import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PaginatedList } from '../../components/PaginatedList';
import { QuoteCard } from '../../components/QuoteCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants';
import { useBookmarksQuery } from '../../queries/bookmarks';
import type { Bookmark } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { formatShortDate } from '../../utils/format';
import { openBookmarkSheet } from './BookmarkSheet';

const BookmarkCard: FC<{ bookmark: Bookmark }> = ({ bookmark: { id, note, quote, createdAt } }) => (
  <Card style={styles.card}>
    {quote ? (
      <QuoteCard quote={quote} />
    ) : (
      <Notice tone="neutral" icon="eye-off-outline" message="This judgment is no longer in the library." />
    )}
    {note !== '' && <AppText>{note}</AppText>}
    <Row justify="space-between" isWrapping>
      <AppText variant="caption" color="textSecondary">
        Saved {formatShortDate(createdAt)}
      </AppText>
      <Button
        label="Edit"
        accessibilityLabel={quote ? `Edit bookmark in ${quote.judgmentTitle}` : 'Edit bookmark'}
        icon="create-outline"
        variant="text"
        isCompact
        style={styles.editButton}
        onPress={() =>
          openBookmarkSheet({ target: { paragraphId: id, judgmentId: quote?.judgmentId }, savedNote: note })
        }
      />
    </Row>
  </Card>
);

export const BookmarksScreen: FC<ScreenProps<'Bookmarks'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="Bookmarks" />
    <PaginatedList
      query={useBookmarksQuery()}
      renderItem={({ item }) => <BookmarkCard bookmark={item} />}
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title="No bookmarks yet"
          message="Tap a paragraph in any judgment to keep it here, with a note that only you can see."
          action={{ label: 'Browse the library', onPress: () => navigation.popTo('Tabs', { screen: 'Library' }) }}
        />
      }
    />
  </Screen>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  editButton: { marginRight: -SPACING.md },
});
