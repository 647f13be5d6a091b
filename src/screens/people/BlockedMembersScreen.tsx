import type { FC } from 'react';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBlockedMembersQuery } from '../../queries/members';
import { useBlockMutation } from '../../queries/relationships';
import type { MemberSummary } from '../../services/api';
import { MemberListRow } from './MemberCard';

const BlockedMemberRow: FC<{ member: MemberSummary }> = ({ member }) => {
  const blockMutation = useBlockMutation();

  function confirmUnblock(): void {
    openConfirmationSheet({
      title: `Unblock ${member.name}?`,
      message: 'You’ll be able to see each other again. An earlier connection or follow isn’t restored.',
      confirmLabel: 'Unblock',
      isDestructive: false,
      onConfirm: () => blockMutation.mutate({ memberId: member.id, isBlocked: false }),
    });
  }

  return (
    <MemberListRow
      member={member}
      onPress={confirmUnblock}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${member.name}`}
          variant="outline"
          isCompact
          isLoading={blockMutation.isPending}
          onPress={confirmUnblock}
        />
      }
    />
  );
};

export const BlockedMembersScreen: FC = () => (
  <Screen>
    <ScreenHeader title="Blocked members" />
    <PaginatedList
      query={useBlockedMembersQuery()}
      layout="rows"
      header={<Notice message="You and a blocked member can’t see or contact each other on Pilcrow." />}
      renderItem={({ item }) => <BlockedMemberRow key={item.id} member={item} />}
      emptyState={
        <EmptyState
          icon="ban"
          tone="neutral"
          title="You haven’t blocked anyone"
          message="To block a member, open the menu on their profile."
        />
      }
    />
  </Screen>
);
