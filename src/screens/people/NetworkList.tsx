import type { FC, ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PaginatedList } from '../../components/PaginatedList';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useNetworkQuery, type NetworkListName } from '../../queries/members';
import type { RelatedMember } from '../../services/api';
import { useUserId } from '../../stores/sessionStore';
import { MemberCard, MemberListRow } from './MemberCard';

const EMPTY_TITLES: Record<NetworkListName, string> = {
  connections: 'No connections yet',
  followers: 'No followers yet',
  following: 'Not following anyone yet',
};

const ConnectionRow: FC<{ member: RelatedMember }> = ({ member }) => {
  const pushScreen = usePushScreen();
  return (
    <MemberListRow
      member={member}
      trailing={
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${member.name}`}
          color="primary"
          onPress={() => pushScreen('Thread', { memberId: member.id })}
        />
      }
    />
  );
};

interface NetworkListProps {
  memberId: string;
  listName: NetworkListName;
  header: ReactNode;
}

export const NetworkList: FC<NetworkListProps> = ({ memberId, listName, header }) => {
  const pushScreen = usePushScreen();
  const isOwn = useUserId() === memberId;
  const isContactList = isOwn && listName === 'connections';
  return (
    <PaginatedList
      query={useNetworkQuery(memberId, listName)}
      layout={isContactList ? 'rows' : 'cards'}
      header={header}
      renderItem={({ item }) => (isContactList ? <ConnectionRow member={item} /> : <MemberCard member={item} />)}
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
