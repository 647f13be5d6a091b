import type { FC } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { GradientHeader } from '../../components/GradientHeader';
import { LinkedText } from '../../components/LinkedText';
import { MemberRow } from '../../components/MemberRow';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAccount } from '../../queries/account';
import { useMemberPostsQuery } from '../../queries/posts';

export const HomeScreen: FC = () => {
  const navigation = useAppNavigation();
  const account = useAccount();
  const postsQuery = useMemberPostsQuery(account.id);
  return (
    <Screen>
      <PaginatedList
        query={postsQuery}
        banner={
          <GradientHeader
            title="Pilcrow"
            actions={
              <Touchable label="Account menu" onPress={() => navigation.navigate('AccountMenu')}>
                <Avatar name={account.name} uploadId={account.photoUploadId} />
              </Touchable>
            }
          />
        }
        renderItem={({ item }) => (
          <Card>
            <MemberRow member={item.author} />
            <LinkedText text={item.text} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="people"
            title="Your feed starts with people"
            message="Follow colleagues and firms to see their posts, reels and stories here."
          />
        }
      />
    </Screen>
  );
};
