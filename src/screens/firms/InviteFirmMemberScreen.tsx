import { useState, type FC } from 'react';
import { useDebounce } from 'use-debounce';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Tag } from '../../components/Tag';
import { useAccount } from '../../queries/account';
import { useAddFirmMemberMutation, useFirmMembersQuery } from '../../queries/firmMembers';
import { useMemberSearchQuery, useNetworkQuery } from '../../queries/members';
import { getPaginatedItems } from '../../queries/pagination';
import type { MembershipStatus, MemberSummary } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { MemberListRow } from './MemberListRow';

const SEARCH_DELAY_MS = 250;

interface InviteButtonProps {
  firmId: string;
  member: MemberSummary;
  /** From the loaded pages of the firm's lists. Inviting an existing member changes nothing and returns the status. */
  knownStatus: MembershipStatus | undefined;
}

const InviteButton: FC<InviteButtonProps> = ({ firmId, member, knownStatus }) => {
  const inviteMutation = useAddFirmMemberMutation(firmId, member.id);
  const status = knownStatus ?? inviteMutation.data?.status;
  if (status) {
    return status === 'active' ? <Tag label="Member" tone="success" /> : <Tag label="Invited" tone="accent" />;
  }
  return (
    <Button
      label="Invite"
      accessibilityLabel={`Invite ${member.name}`}
      variant="outline"
      isCompact
      isLoading={inviteMutation.isPending}
      onPress={inviteMutation.mutate}
    />
  );
};

export const InviteFirmMemberScreen: FC<ScreenProps<'InviteFirmMember'>> = ({ route }) => {
  const { firmId } = route.params;
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const searchQuery = useMemberSearchQuery({ query });
  const connectionsQuery = useNetworkQuery(useAccount().id, 'connections');
  const firmMembers = [
    ...getPaginatedItems(useFirmMembersQuery(firmId, 'active').data),
    ...getPaginatedItems(useFirmMembersQuery(firmId, 'invited').data),
  ];
  return (
    <Screen>
      <ScreenHeader title="Invite colleagues" />
      <PaginatedList
        query={query ? searchQuery : connectionsQuery}
        layout="rows"
        header={
          <SearchField placeholder="Search by name" maxLength={80} value={searchText} onChangeText={setSearchText} />
        }
        renderItem={({ item }) => (
          <MemberListRow
            member={item}
            trailing={
              <InviteButton
                key={item.id}
                firmId={firmId}
                member={item}
                knownStatus={firmMembers.find(({ id }) => id === item.id)?.status}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="search"
            title={query ? 'Nobody found' : 'Search for a colleague'}
            message="Colleagues need a Pilcrow account before you can invite them."
          />
        }
      />
    </Screen>
  );
};
