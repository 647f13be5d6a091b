import type { FC } from 'react';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { FooterBar, KeyboardScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useThreadQuery } from '../../queries/threads';
import type { Thread } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { MessageComposer } from './MessageComposer';
import { ThreadHeader } from './ThreadHeader';
import { ThreadMessages } from './ThreadMessages';
import { ThreadSkeleton } from './ThreadSkeleton';

function getReadOnlyReason({ status, member }: Thread): string {
  if (member) return `You’re not connected with ${member.name}`;
  return status === 'deleted' ? 'This member deleted their account' : 'This member isn’t available';
}

const ThreadFooter: FC<{ thread: Thread }> = ({ thread }) =>
  thread.status === 'open' && thread.member ? (
    <MessageComposer recipient={thread.member} />
  ) : (
    <FooterBar role="status">
      <Notice
        icon="lock-closed-outline"
        tone="neutral"
        message={`${getReadOnlyReason(thread)}, so this conversation is read-only.`}
      />
    </FooterBar>
  );

export const ThreadScreen: FC<ScreenProps<'Thread'>> = ({ route }) => {
  const threadQuery = useThreadQuery(route.params.memberId);
  return (
    <KeyboardScreen key={route.params.memberId}>
      {threadQuery.data ? <ThreadHeader thread={threadQuery.data} /> : <ScreenHeader />}
      <QueryState query={threadQuery} skeleton={<ThreadSkeleton />}>
        {(thread) => (
          <>
            <ThreadMessages thread={thread} />
            <ThreadFooter thread={thread} />
          </>
        )}
      </QueryState>
    </KeyboardScreen>
  );
};
