import type { FC, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { OverscrollGradient } from '../../components/GradientHeader';
import { Column } from '../../components/Layout';
import { MemberAnswerCard } from '../../components/MemberAnswerCard';
import { PaginatedList } from '../../components/PaginatedList';
import { PostCard } from '../../components/posts/PostCard';
import { useRefreshControl } from '../../components/useRefreshControl';
import { SPACING } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useMemberAnswersQuery } from '../../queries/answers';
import { useMemberPostsQuery } from '../../queries/posts';
import type { Profile } from '../../services/api';
import { ProfileAbout } from './ProfileAbout';

/** Each tab is the screen's scroll view, so `banner` and `header` scroll with its content. */
export interface ProfileTabProps extends Pick<ScrollViewProps, 'onScroll'> {
  profile: Profile;
  isOwn: boolean;
  banner: ReactNode;
  header: ReactNode;
  onRefresh(): Promise<unknown>;
}

export const AboutTab: FC<ProfileTabProps> = ({ profile, isOwn, banner, header, onScroll, onRefresh }) => {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <ScrollView
      onScroll={onScroll}
      scrollEventThrottle={16}
      refreshControl={useRefreshControl(onRefresh, { isOverGradient: true })}
    >
      <OverscrollGradient />
      {banner}
      <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom }}>
        {header}
        {profile.details ? (
          <ProfileAbout details={profile.details} isOwn={isOwn} />
        ) : (
          <EmptyState
            icon="lock-closed"
            tone="neutral"
            title="Visible to connections"
            message={`${profile.name} shares the rest of this profile with connections only.`}
          />
        )}
      </Column>
    </ScrollView>
  );
};

export const PostsTab: FC<ProfileTabProps> = ({ profile, isOwn, ...listProps }) => {
  const navigation = useAppNavigation();
  return (
    <PaginatedList
      query={useMemberPostsQuery(profile.id)}
      renderItem={({ item }) => <PostCard post={item} />}
      emptyState={
        <EmptyState
          icon="newspaper"
          title="No posts yet"
          action={isOwn ? { label: 'Write a post', onPress: () => navigation.navigate('Composer') } : undefined}
        />
      }
      {...listProps}
    />
  );
};

export const AnswersTab: FC<ProfileTabProps> = ({ profile, isOwn, ...listProps }) => {
  const navigation = useAppNavigation();
  const openQuestions = (): void => navigation.navigate('Tabs', { screen: 'Questions' }, { pop: true });
  return (
    <PaginatedList
      query={useMemberAnswersQuery(profile.id)}
      renderItem={({ item }) => <MemberAnswerCard answer={item} />}
      emptyState={
        <EmptyState
          icon="chatbubbles"
          title="No answers yet"
          action={isOwn ? { label: 'Browse questions', onPress: openQuestions } : undefined}
        />
      }
      {...listProps}
    />
  );
};
