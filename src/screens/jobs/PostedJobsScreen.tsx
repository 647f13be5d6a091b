import type { FC } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { JobCard } from '../../components/jobs/JobCard';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useManagedJobsQuery } from '../../queries/jobs';
import type { ScreenProps } from '../../types/navigation/root';

export const PostedJobsScreen: FC<ScreenProps<'PostedJobs'>> = ({ navigation }) => {
  const jobsQuery = useManagedJobsQuery();
  const openJobForm = (): void => navigation.navigate('PostJob');
  return (
    <Screen>
      <ScreenHeader title="Posted jobs" actions={<IconButton icon="add" label="Post job" onPress={openJobForm} />} />
      <PaginatedList
        query={jobsQuery}
        renderItem={({ item }) => <JobCard job={item} />}
        emptyState={
          <EmptyState
            icon="megaphone-outline"
            title="No posted jobs"
            message="Jobs that you or your firms post appear here, with their applicants."
            action={{ label: 'Post a job', icon: 'add', onPress: openJobForm }}
          />
        }
      />
    </Screen>
  );
};
