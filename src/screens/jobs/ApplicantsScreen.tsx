import { useState, type FC } from 'react';
import { AppText } from '../../components/AppText';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { APPLICANT_STATUS_TAGS } from '../../constants/jobs';
import { useApplicantsQuery } from '../../queries/applications';
import { useJobQuery } from '../../queries/jobs';
import { ApplicationStatus } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import type { Option } from '../../types/options';
import { ApplicantCard } from './ApplicantCard';

type StatusFilter = ApplicationStatus | 'all';

const STATUS_OPTIONS: Option<StatusFilter>[] = [
  { value: 'all', label: 'All' },
  ...Object.values(ApplicationStatus).map((value) => ({ value, label: APPLICANT_STATUS_TAGS[value].label })),
];

export const ApplicantsScreen: FC<ScreenProps<'Applicants'>> = ({ route }) => {
  const { jobId } = route.params;
  const [status, setStatus] = useState<StatusFilter>('all');
  const { data: job } = useJobQuery(jobId);
  const applicantsQuery = useApplicantsQuery(jobId, status === 'all' ? undefined : status);
  return (
    <Screen>
      <ScreenHeader>
        <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
          Applicants
        </AppText>
        {job && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {job.title}
          </AppText>
        )}
      </ScreenHeader>
      <PaginatedList
        query={applicantsQuery}
        header={
          <ChipBar>
            <ChipTabs options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          </ChipBar>
        }
        renderItem={({ item }) => <ApplicantCard application={item} />}
        emptyState={
          status === 'all' ? (
            <EmptyState
              icon="people-outline"
              title="No applicants yet"
              message="You’ll be notified when someone applies."
            />
          ) : (
            <EmptyState
              icon="funnel-outline"
              title="Nobody has this status"
              action={{ label: 'Show all applicants', onPress: () => setStatus('all') }}
            />
          )
        }
      />
    </Screen>
  );
};
