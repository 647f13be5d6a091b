import { useState, type FC } from 'react';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { Column } from '../../components/Layout';
import { OfflineBanner } from '../../components/OfflineBanner';
import { isUnavailableError, QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { RADII, SPACING } from '../../constants';
import { useProfileQuery } from '../../queries/profiles';
import type { ScreenProps } from '../../types/navigation/root';
import { convertLabelsToOptions } from '../../utils/options';
import { OwnProfileActions, VisitorActions } from './ProfileActions';
import { ProfileHeader } from './ProfileHeader';
import { AboutTab, AnswersTab, PostsTab, type ProfileTabProps } from './ProfileTabs';
import { ProfileTopBar } from './ProfileTopBar';

const TAB_COMPONENTS = { about: AboutTab, posts: PostsTab, answers: AnswersTab };
const TAB_OPTIONS = convertLabelsToOptions({ about: 'About', posts: 'Posts', answers: 'Answers' });

type TabName = keyof typeof TAB_COMPONENTS;

const ProfileSkeleton: FC = () => (
  <Skeleton>
    <Column gap="md" align="center">
      <SkeletonBlock width={88} height={88} radius={RADII.pill} />
      <SkeletonBlock width="45%" height={20} />
      <SkeletonBlock width="70%" />
    </Column>
    <SkeletonBlock height={72} radius={RADII.card} />
    <SkeletonBlock height={48} radius={RADII.control} />
    <SkeletonBlock height={140} radius={RADII.card} />
  </Skeleton>
);

const ProfileContent: FC<Pick<ProfileTabProps, 'profile' | 'onRefresh'>> = ({ profile, onRefresh }) => {
  const [tabName, setTabName] = useState<TabName>('about');
  const [isScrolled, setIsScrolled] = useState(false);
  const isOwn = profile.relationship.connectionStatus === 'self';
  const Tab = TAB_COMPONENTS[profile.details ? tabName : 'about'];

  function selectTab(nextTabName: TabName): void {
    if (nextTabName !== tabName) {
      setTabName(nextTabName);
      setIsScrolled(false);
    }
  }

  return (
    <>
      <ProfileTopBar profile={profile} isScrolled={isScrolled} />
      <Tab
        profile={profile}
        isOwn={isOwn}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.xxl)}
        banner={
          <>
            <ProfileHeader profile={profile} />
            <OfflineBanner />
          </>
        }
        header={
          <>
            {isOwn ? <OwnProfileActions profile={profile} /> : <VisitorActions profile={profile} />}
            {profile.details && (
              <ChipBar>
                <ChipTabs options={TAB_OPTIONS} value={tabName} onChange={selectTab} />
              </ChipBar>
            )}
          </>
        }
      />
    </>
  );
};

export const ProfileScreen: FC<ScreenProps<'Profile'>> = ({ route }) => {
  const profileQuery = useProfileQuery(route.params.memberId);
  const hasProfile = profileQuery.data !== undefined && !isUnavailableError(profileQuery.error);
  return (
    <Screen>
      {!hasProfile && <ScreenHeader title="Profile" />}
      <QueryState query={profileQuery} skeleton={<ProfileSkeleton />}>
        {(profile) => <ProfileContent key={profile.id} profile={profile} onRefresh={profileQuery.refetch} />}
      </QueryState>
    </Screen>
  );
};
