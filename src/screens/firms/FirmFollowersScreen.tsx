import type { FC } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFirmFollowersQuery } from '../../queries/firmMembers';
import type { ScreenProps } from '../../types/navigation/root';
import { MemberListRow } from './MemberListRow';

export const FirmFollowersScreen: FC<ScreenProps<'FirmFollowers'>> = ({ route }) => {
  const followersQuery = useFirmFollowersQuery(route.params.firmId);
  return (
    <Screen>
      <ScreenHeader title="Followers" />
      <PaginatedList
        query={followersQuery}
        layout="rows"
        renderItem={({ item }) => <MemberListRow member={item.member} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No followers yet"
            message="People who follow this firm appear here."
          />
        }
      />
    </Screen>
  );
};
