import { useState, type FC, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { JobCard } from '../../components/jobs/JobCard';
import { PaginatedList } from '../../components/PaginatedList';
import { PostCard } from '../../components/posts/PostCard';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Tag } from '../../components/Tag';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useFirmMembersQuery } from '../../queries/firmMembers';
import { useFirmQuery } from '../../queries/firms';
import { useFirmJobsQuery } from '../../queries/jobs';
import type { PaginatedQuery } from '../../queries/pagination';
import { useFirmPostsQuery } from '../../queries/posts';
import type { Firm, FirmMember, JobListItem, Post } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { FirmMenuButton } from './FirmMenuButton';
import { FirmPageHeader, type FirmTab } from './FirmPageHeader';
import { MemberListRow } from './MemberListRow';

type TabItem = FirmMember | Post | JobListItem;

const EMPTY_STATES = {
  about: { icon: 'people-outline', title: 'No members to show' },
  updates: { icon: 'newspaper-outline', title: 'No updates yet', message: 'Followers see each update in their feed.' },
  jobs: { icon: 'briefcase-outline', title: 'No open jobs', message: 'This firm’s vacancies will appear here.' },
} as const;

function renderTabItem({ item }: { item: TabItem }): ReactElement {
  if ('member' in item) {
    return <MemberListRow member={item.member} trailing={item.isAdmin && <Tag label="Admin" />} />;
  }
  return 'level' in item ? <JobCard job={item} /> : <PostCard post={item} />;
}

/** The tabs share one list, so changing tab keeps the scroll position. */
const FirmPage: FC<{ firm: Firm; onRefresh(): Promise<unknown> }> = ({ firm, onRefresh }) => {
  const pushScreen = usePushScreen();
  const [tab, setTab] = useState<FirmTab>('about');
  const queries: Record<FirmTab, PaginatedQuery<TabItem>> = {
    about: useFirmMembersQuery(firm.id, 'active'),
    updates: useFirmPostsQuery(firm.id),
    jobs: useFirmJobsQuery(firm.id),
  };
  return (
    <>
      <PaginatedList
        query={queries[tab]}
        layout={tab === 'about' ? 'rows' : 'cards'}
        header={<FirmPageHeader firm={firm} tab={tab} onTabChange={setTab} />}
        renderItem={renderTabItem}
        emptyState={<EmptyState {...EMPTY_STATES[tab]} />}
        onRefresh={onRefresh}
      />
      {tab === 'jobs' && firm.membership?.isAdmin && (
        <FloatingActionButton icon="add" label="Post job" onPress={() => pushScreen('PostJob', { firmId: firm.id })} />
      )}
    </>
  );
};

export const FirmScreen: FC<ScreenProps<'Firm'>> = ({ route }) => {
  const firmQuery = useFirmQuery(route.params.firmId);
  return (
    <Screen>
      <ScreenHeader title="Firm" actions={firmQuery.isSuccess && <FirmMenuButton firm={firmQuery.data} />} />
      <QueryState query={firmQuery}>{(firm) => <FirmPage firm={firm} onRefresh={firmQuery.refetch} />}</QueryState>
    </Screen>
  );
};
