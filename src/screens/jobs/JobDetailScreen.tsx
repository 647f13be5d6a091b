import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card, Divider, RowGroup, Section } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { JobTags } from '../../components/jobs/JobCard';
import { Column, Row } from '../../components/Layout';
import { LinkedText } from '../../components/LinkedText';
import { ListRow } from '../../components/ListRow';
import { MemberRow } from '../../components/MemberRow';
import { QueryState } from '../../components/QueryState';
import { FooterBar, Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRefreshControl } from '../../components/useRefreshControl';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useJobQuery } from '../../queries/jobs';
import type { FirmSummary, Job } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { formatDate } from '../../utils/format';
import { formatPastDay } from '../../utils/jobDates';
import { JobAction } from './JobAction';
import { JobMenuButton } from './JobMenuButton';

const JobAttribute: FC<{ icon: IconName; text: string }> = ({ icon, text }) => (
  <Row gap="md">
    <Icon name={icon} size={18} color="primary" />
    <Column isFlexible>
      <AppText>{text}</AppText>
    </Column>
  </Row>
);

const JobOverview: FC<{ job: Job }> = ({ job }) => (
  <Card>
    <Column gap="xs">
      <AppText variant="heading" role="heading">
        {job.title}
      </AppText>
      <AppText variant="small" color="textSecondary">
        Posted {formatPastDay(job.createdAt)}
      </AppText>
    </Column>
    <JobTags job={job} />
    <Divider />
    <JobAttribute icon="location-outline" text={job.location} />
    {job.pay !== null && <JobAttribute icon="wallet-outline" text={job.pay} />}
    {job.isOpen ? (
      <JobAttribute
        icon="calendar-outline"
        text={job.closesOn ? `Apply by ${formatDate(job.closesOn, 'EEE d MMM yyyy')}` : 'Open until filled'}
      />
    ) : (
      <JobAttribute icon="lock-closed-outline" text="Closed to applications" />
    )}
  </Card>
);

const HiringFirm: FC<{ firm: FirmSummary }> = ({ firm }) => {
  const pushScreen = usePushScreen();
  return (
    <RowGroup>
      <ListRow
        title={firm.name}
        subtitle="View firm page"
        leading={<Avatar name={firm.name} uploadId={firm.logoUploadId} shape="square" size={48} />}
        onPress={() => pushScreen('Firm', { firmId: firm.id })}
      />
    </RowGroup>
  );
};

export const JobDetailScreen: FC<ScreenProps<'JobDetail'>> = ({ route }) => {
  const jobQuery = useJobQuery(route.params.jobId);
  const refreshControl = useRefreshControl(jobQuery.refetch);
  return (
    <Screen>
      <ScreenHeader title="Job" actions={jobQuery.isSuccess && <JobMenuButton job={jobQuery.data} />} />
      <QueryState query={jobQuery}>
        {(job) => (
          <>
            <ScrollContent refreshControl={refreshControl}>
              <JobOverview job={job} />
              {job.firm && <HiringFirm firm={job.firm} />}
              {job.owner && (
                <Card>
                  <MemberRow member={job.owner} />
                </Card>
              )}
              <Section title="About the role">
                <Card>
                  <LinkedText text={job.description} selectable />
                </Card>
              </Section>
            </ScrollContent>
            <FooterBar>
              <JobAction job={job} />
            </FooterBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
};
