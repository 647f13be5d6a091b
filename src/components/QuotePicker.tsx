import type { FC } from 'react';
import { RADII } from '../constants';
import { useBookmarksQuery } from '../queries/bookmarks';
import { getPaginatedItems } from '../queries/pagination';
import { useQuoteQuery } from '../queries/quotes';
import type { Quote } from '../services/api';
import { useLibraryStore } from '../stores/libraryStore';
import { closeSheetThen, openSheet } from '../stores/sheetStore';
import { SheetLayout } from './BottomSheet';
import { Button } from './Button';
import { Section } from './Card';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Notice } from './Notice';
import { isUnavailableError, QueryFallback } from './QueryState';
import { QuoteCard } from './QuoteCard';
import { Skeleton, SkeletonBlock } from './Skeleton';

const QuoteSkeleton: FC = () => (
  <Skeleton>
    <SkeletonBlock height={96} radius={RADII.control} />
  </Skeleton>
);

interface QuotePickerProps {
  onPick(quote: Quote): void;
}

/** Renders nothing for a locked or withdrawn paragraph, which the server would refuse to quote. */
const QuoteOption: FC<QuotePickerProps & { quote?: Quote | null }> = ({ quote, onPick }) =>
  quote?.text ? <QuoteCard quote={quote} onPick={() => closeSheetThen(() => onPick(quote))} /> : null;

const RecentQuoteOption: FC<QuotePickerProps & { paragraphId: string }> = ({ paragraphId, onPick }) => {
  const { data: quote, isLoading } = useQuoteQuery(paragraphId);
  return isLoading ? <QuoteSkeleton /> : <QuoteOption quote={quote} onPick={onPick} />;
};

const QuotePicker: FC<QuotePickerProps> = ({ onPick }) => {
  const selectedParagraphIds = useLibraryStore((state) => state.selectedParagraphIds);
  const bookmarksQuery = useBookmarksQuery();
  const bookmarks = getPaginatedItems(bookmarksQuery.data).filter(
    ({ id, quote }) => quote?.text && !selectedParagraphIds.includes(id),
  );
  const isEmpty = bookmarks.length === 0 && selectedParagraphIds.length === 0;
  return (
    <SheetLayout title="Quote a paragraph">
      {selectedParagraphIds.length > 0 && (
        <Section title="Recently selected">
          {selectedParagraphIds.map((paragraphId) => (
            <RecentQuoteOption key={paragraphId} paragraphId={paragraphId} onPick={onPick} />
          ))}
        </Section>
      )}
      {bookmarks.length > 0 && (
        <Section title="Bookmarks">
          {bookmarks.map(({ id, quote }) => (
            <QuoteOption key={id} quote={quote} onPick={onPick} />
          ))}
        </Section>
      )}
      {!bookmarksQuery.data && <QueryFallback query={bookmarksQuery} skeleton={<QuoteSkeleton />} />}
      {bookmarksQuery.data && isEmpty && (
        <EmptyState
          icon="library-outline"
          title="No paragraphs yet"
          message="Tap a paragraph while reading a judgment in the Library, or bookmark it, and it will be here to quote."
        />
      )}
      {bookmarksQuery.hasNextPage && (
        <Button
          label="Show more"
          variant="text"
          isLoading={bookmarksQuery.isFetchingNextPage}
          onPress={bookmarksQuery.fetchNextPage}
        />
      )}
    </SheetLayout>
  );
};

/** Chooses one of the paragraphs that the member recently selected or has bookmarked. */
export function openQuotePicker(props: QuotePickerProps): void {
  openSheet(<QuotePicker {...props} />);
}

const AttachedQuote: FC<{ paragraphId: string }> = ({ paragraphId }) => {
  const { data: quote, error, isLoading } = useQuoteQuery(paragraphId);
  if (isUnavailableError(error)) {
    return <Notice tone="error" message="This paragraph is no longer in the library. Remove it to continue." />;
  }
  if (quote) {
    return <QuoteCard quote={quote} />;
  }
  return isLoading ? <QuoteSkeleton /> : <Notice message="A paragraph is attached, but its text didn’t load." />;
};

/** The paragraph that a draft quotes. */
export const QuoteAttachment: FC<{ paragraphId: string; onRemove(): void }> = ({ paragraphId, onRemove }) => (
  <Row align="flex-start">
    <Column isFlexible>
      <AttachedQuote paragraphId={paragraphId} />
    </Column>
    <IconButton icon="close-circle" label="Remove quote" color="textSecondary" onPress={onRemove} />
  </Row>
);
