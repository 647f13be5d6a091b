import { useState, type FC, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SPACING } from '../constants';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { getPaginatedItems } from '../queries/pagination';
import { useRecipientsQuery, useThreadsQuery } from '../queries/threads';
import type { MemberSummary, Thread } from '../services/api';
import { closeSheetThen } from '../stores/sheetStore';
import { SheetLayout } from './BottomSheet';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryState';
import { SearchField } from './SearchField';
import { RowsSkeleton } from './Skeleton';

const RECENT_RECIPIENT_COUNT = 5;
const SEARCH_DELAY_MS = 200;

interface RecipientSheetProps {
  title: string;
  renderRecipient(member: MemberSummary): ReactElement;
}

function getRecentRecipients(threads: Thread[]): MemberSummary[] {
  return threads
    .flatMap(({ status, member }) => (status === 'open' && member ? [member] : []))
    .slice(0, RECENT_RECIPIENT_COUNT);
}

/** A searchable list of the member's connections, with the most recently messaged first. */
export const RecipientSheet: FC<RecipientSheetProps> = ({ title, renderRecipient }) => {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const recipientsQuery = useRecipientsQuery(query);
  const threadsQuery = useThreadsQuery();
  // Fixed when the sheet opens, so a send does not move the rows under the member's finger.
  const [recentRecipients] = useState(() => getRecentRecipients(getPaginatedItems(threadsQuery.data)));
  const candidates = [...(query === '' ? recentRecipients : []), ...getPaginatedItems(recipientsQuery.data)];
  const recipients = [...new Map(candidates.map((member) => [member.id, member])).values()];

  const emptyState =
    query === '' ? (
      <EmptyState
        icon="people-outline"
        title="No connections yet"
        message="You can message people once you’re connected."
        action={{ label: 'Find people', onPress: () => closeSheetThen(() => navigation.navigate('PeopleSearch')) }}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title="No connection has that name"
        action={{ label: 'Show all connections', onPress: () => setSearchText('') }}
      />
    );

  return (
    <SheetLayout
      title={title}
      header={
        <SearchField placeholder="Search connections" maxLength={100} value={searchText} onChangeText={setSearchText} />
      }
    >
      <View style={styles.list}>
        {recipients.map((member) => (
          <View key={member.id}>{renderRecipient(member)}</View>
        ))}
        {!recipientsQuery.data && <QueryFallback query={recipientsQuery} skeleton={<RowsSkeleton count={4} />} />}
        {recipientsQuery.data && recipients.length === 0 && emptyState}
        {recipientsQuery.hasNextPage && (
          <Button
            label="Show more"
            variant="text"
            isLoading={recipientsQuery.isFetchingNextPage}
            onPress={recipientsQuery.fetchNextPage}
          />
        )}
      </View>
    </SheetLayout>
  );
};

const styles = StyleSheet.create({
  list: { minHeight: 320, gap: SPACING.lg, paddingVertical: SPACING.sm },
});
