import type { FC, ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PaginatedList } from '../../components/PaginatedList';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useNetworkQuery, type NetworkListName } from '../../queries/members';
import type { RelatedMember } from '../../services/api';
import { useUserId } from '../../stores/sessionStore';
import { MemberListRow } from './MemberCard';
import { FollowButton } from './RelationshipButtons';

const EMPTY_TITLES: Record<NetworkListName, string> = {
  connections: 'No connections yet',
  followers: 'No followers yet',
  following: 'Not following anyone yet',
};

interface NetworkListProps {
  memberId: string;
  listName: NetworkListName;
  header: ReactNode;
}

export const NetworkList: FC<NetworkListProps> = ({ memberId, listName, header }) => {
  const pushScreen = usePushScreen();
  const isOwn = useUserId() === memberId;

  function renderAction(member: RelatedMember): ReactNode {
    return listName === 'connections' && member.relationship.connectionStatus === 'connected' ? (
      <IconButton
        icon="chatbubble-outline"
        label={`Message ${member.name}`}
        color="primary"
        onPress={() => pushScreen('Thread', { memberId: member.id })}
      />
    ) : (
      <FollowButton key={member.id} member={member} isCompact />
    );
  }

  return (
    <PaginatedList
      query={useNetworkQuery(memberId, listName)}
      layout="rows"
      header={header}
      renderItem={({ item }) => <MemberListRow member={item} trailing={renderAction(item)} />}
      emptyState={
        <EmptyState
          icon="people"
          title={EMPTY_TITLES[listName]}
          action={
            isOwn
              ? { label: 'Find people', icon: 'search', onPress: () => pushScreen('PeopleSearch', undefined) }
              : undefined
          }
        />
      }
    />
  );
};
