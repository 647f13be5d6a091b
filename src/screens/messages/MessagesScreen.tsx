import type { FC } from 'react';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { GradientHeader } from '../../components/GradientHeader';
import { MemberRow } from '../../components/MemberRow';
import { PaginatedList } from '../../components/PaginatedList';
import { RecipientSheet } from '../../components/RecipientSheet';
import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getPaginatedItems } from '../../queries/pagination';
import { buildEmptyThread, useThreadsQuery } from '../../queries/threads';
import type { Thread } from '../../services/api';
import { useOutboxStore } from '../../stores/outboxStore';
import { closeSheetThen, openSheet } from '../../stores/sheetStore';
import { ThreadRow } from './ThreadRow';

/** The threads of outbox messages that `listedThreads` lacks, such as a first message written offline. */
function useUnlistedThreads(listedThreads: Thread[]): Thread[] {
  const outboxMessages = useOutboxStore((state) => state.messages);
  const recipientsById = new Map(outboxMessages.map(({ recipient }) => [recipient.id, recipient]));
  return [...recipientsById.values()]
    .filter((recipient) => listedThreads.every(({ id }) => id !== recipient.id))
    .map(buildEmptyThread);
}

export const MessagesScreen: FC = () => {
  const navigation = useAppNavigation();
  const threadsQuery = useThreadsQuery();
  const unlistedThreads = useUnlistedThreads(getPaginatedItems(threadsQuery.data));

  function openRecipientPicker(): void {
    openSheet(
      <RecipientSheet
        title="Message a connection"
        renderRecipient={(member) => (
          <MemberRow
            member={member}
            onPress={() => closeSheetThen(() => navigation.navigate('Thread', { memberId: member.id }))}
          />
        )}
      />,
    );
  }

  return (
    <Screen>
      <GradientHeader title="Messages">
        <SearchButton label="Find a connection" onPress={openRecipientPicker} />
      </GradientHeader>
      <PaginatedList
        query={threadsQuery}
        layout="rows"
        renderItem={({ item }) => <ThreadRow thread={item} />}
        header={
          unlistedThreads.length > 0 && (
            <RowGroup>
              {unlistedThreads.map((thread) => (
                <ThreadRow key={thread.id} thread={thread} />
              ))}
            </RowGroup>
          )
        }
        emptyState={
          unlistedThreads.length === 0 && (
            <EmptyState
              icon="chatbubbles-outline"
              title="No messages yet"
              message="Send a connection a note, a draft or a paragraph from a judgment."
              action={{ label: 'Start a conversation', onPress: openRecipientPicker }}
            />
          )
        }
      />
      <FloatingActionButton icon="create-outline" label="New message" isIconOnly onPress={openRecipientPicker} />
    </Screen>
  );
};
