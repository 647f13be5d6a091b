import type { FC } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { openLimitNotice } from '../../components/plan/LimitNotice';
import { JOB_ERROR_MESSAGES } from '../../constants/errorMessages/jobs';
import { APPLICATION_STATUS_TAGS } from '../../constants/jobs';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { usePlanQuery } from '../../queries/plan';
import type { Job } from '../../services/api';
import { formatCappedCount } from '../../utils/cappedCount';
import { joinDetails } from '../../utils/format';

/** The main action of a job for its manager, an applicant or any other member. */
export const JobAction: FC<{ job: Job }> = ({ job: { id: jobId, applicants, ownApplication, isOpen } }) => {
  const pushScreen = usePushScreen();
  const allowance = usePlanQuery().data?.applications;
  const isAtLimit = allowance !== undefined && allowance.used >= allowance.limit;

  if (applicants) {
    return (
      <Button
        icon="people"
        label={`View applicants (${formatCappedCount(applicants.totalCount)})`}
        onPress={() => pushScreen('Applicants', { jobId })}
      />
    );
  }
  if (ownApplication) {
    return (
      <Button
        variant="tonal"
        label={joinDetails('Your application', APPLICATION_STATUS_TAGS[ownApplication.status].label)}
        onPress={() => pushScreen('Application', { applicationId: ownApplication.id })}
      />
    );
  }
  if (!isOpen) {
    return <Notice tone="neutral" icon="lock-closed-outline" message={JOB_ERROR_MESSAGES.job_closed} />;
  }
  return (
    <Button
      label="Apply"
      onPress={() => (isAtLimit ? openLimitNotice('applications') : pushScreen('Apply', { jobId }))}
    />
  );
};
