import type { FC } from 'react';
import { APPLICATION_STATUS_TAGS, JOB_LEVEL_LABELS } from '../../constants/jobs';
import { usePushScreen } from '../../hooks/useAppNavigation';
import type { JobListItem } from '../../services/api';
import { formatCappedCount } from '../../utils/cappedCount';
import { joinDetails } from '../../utils/format';
import { describeClosingDate, formatPastDay, isClosingSoon } from '../../utils/jobDates';
import { AppText } from '../AppText';
import { TouchableCard } from '../Card';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { getEmployerName, JobHeading } from './JobHeading';
import { StatusLine } from './StatusLine';

const CARD_PRACTICE_AREA_COUNT = 2;

export const JobTags: FC<{ job: JobListItem; practiceAreaCount?: number }> = ({ job, practiceAreaCount }) => (
  <Row gap="sm" isWrapping>
    <Tag label={JOB_LEVEL_LABELS[job.level]} />
    {job.isRemote && <Tag label="Remote" />}
    {job.practiceAreas.slice(0, practiceAreaCount).map((practiceArea) => (
      <Tag key={practiceArea} label={practiceArea} tone="primary" />
    ))}
  </Row>
);

const JobStatusTag: FC<{ job: JobListItem }> = ({ job: { ownApplication, applicants, isOpen, closesOn } }) => {
  if (ownApplication) {
    return <Tag {...APPLICATION_STATUS_TAGS[ownApplication.status]} />;
  }
  if (!isOpen) {
    return <Tag label="Closed" icon="lock-closed" />;
  }
  if (applicants && applicants.newCount > 0) {
    return <Tag label={`${formatCappedCount(applicants.newCount)} new`} tone="accent" />;
  }
  return (
    closesOn && <Tag label={describeClosingDate(closesOn)} tone={isClosingSoon(closesOn) ? 'accent' : 'neutral'} />
  );
};

function describeActivity({ ownApplication, applicants, createdAt }: JobListItem): string {
  if (ownApplication) {
    return `Applied ${formatPastDay(ownApplication.createdAt)}`;
  }
  return joinDetails(
    `Posted ${formatPastDay(createdAt)}`,
    applicants && `${formatCappedCount(applicants.totalCount)} applied`,
  );
}

export const JobCard: FC<{ job: JobListItem }> = ({ job }) => {
  const pushScreen = usePushScreen();
  return (
    <TouchableCard
      label={`${job.title}, ${getEmployerName(job)}`}
      accessibilityHint={joinDetails(job.location, job.pay, describeActivity(job), !job.isOpen && 'Closed')}
      onPress={() => pushScreen('JobDetail', { jobId: job.id })}
    >
      <JobHeading job={job} />
      <JobTags job={job} practiceAreaCount={CARD_PRACTICE_AREA_COUNT} />
      {job.pay !== null && <AppText variant="label">{job.pay}</AppText>}
      <StatusLine text={describeActivity(job)}>
        <JobStatusTag job={job} />
      </StatusLine>
    </TouchableCard>
  );
};
