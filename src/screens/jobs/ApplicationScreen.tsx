import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { Card, Section, TouchableCard } from '../../components/Card';
import { FileCard } from '../../components/files/FileCard';
import { useOpenFile } from '../../components/files/useOpenFile';
import { JobHeading } from '../../components/jobs/JobHeading';
import { StatusLine } from '../../components/jobs/StatusLine';
import { LinkedText } from '../../components/LinkedText';
import { MemberRow } from '../../components/MemberRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Tag } from '../../components/Tag';
import { useRefreshControl } from '../../components/useRefreshControl';
import { JOB_ERROR_MESSAGES } from '../../constants/errorMessages/jobs';
import { APPLICANT_STATUS_TAGS } from '../../constants/jobs';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useAccount } from '../../queries/account';
import { useApplicationQuery } from '../../queries/applications';
import type { Application } from '../../services/api';
import type { ScreenProps } from '../../types/navigation/root';
import { formatPastDay } from '../../utils/jobDates';
import { ApplicationProgress } from './ApplicationProgress';
import { ReviewBar } from './ReviewBar';
import { UnavailableJobHeading } from './UnavailableJobHeading';
import { WithdrawButton } from './WithdrawButton';

const ApplicantSummary: FC<{ application: Application }> = ({ application: { applicant, status, createdAt } }) => (
  <Card>
    <MemberRow member={applicant} avatarSize={56} />
    {applicant.headline !== '' && <AppText>{applicant.headline}</AppText>}
    <StatusLine text={`Applied ${formatPastDay(createdAt)}`}>
      <Tag {...APPLICANT_STATUS_TAGS[status]} />
    </StatusLine>
    {status === 'withdrawn' && <Notice tone="neutral" message={JOB_ERROR_MESSAGES.application_withdrawn} />}
  </Card>
);

const ApplicationContent: FC<{ application: Application }> = ({ application: { cv, note, job } }) => {
  const pushScreen = usePushScreen();
  const openFile = useOpenFile();
  return (
    <>
      <Section title="Job">
        {job ? (
          <TouchableCard label={job.title} onPress={() => pushScreen('JobDetail', { jobId: job.id })}>
            <JobHeading job={job} />
          </TouchableCard>
        ) : (
          <Card>
            <UnavailableJobHeading />
          </Card>
        )}
      </Section>
      {cv && (
        <Section title="CV">
          <FileCard file={cv} onPress={() => openFile(cv)} />
        </Section>
      )}
      {note !== '' && (
        <Section title="Cover note">
          <Card>
            <LinkedText text={note} selectable />
          </Card>
        </Section>
      )}
    </>
  );
};

export const ApplicationScreen: FC<ScreenProps<'Application'>> = ({ route }) => {
  const account = useAccount();
  const applicationQuery = useApplicationQuery(route.params.applicationId);
  const refreshControl = useRefreshControl(applicationQuery.refetch);
  return (
    <Screen>
      <ScreenHeader title="Application" />
      <QueryState query={applicationQuery}>
        {(application) => {
          const isApplicant = application.applicant.id === account.id;
          const isWithdrawn = application.status === 'withdrawn';
          return (
            <>
              <ScrollContent refreshControl={refreshControl}>
                {isApplicant ? (
                  <ApplicationProgress application={application} />
                ) : (
                  <ApplicantSummary application={application} />
                )}
                <ApplicationContent application={application} />
                {isApplicant && !isWithdrawn && <WithdrawButton applicationId={application.id} />}
              </ScrollContent>
              {!isApplicant && !isWithdrawn && <ReviewBar key={application.id} application={application} />}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
};
