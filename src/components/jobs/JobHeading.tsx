import type { FC } from 'react';
import type { JobSummary } from '../../services/api';
import { joinDetails } from '../../utils/format';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Column, Row } from '../Layout';

export const getEmployerName = ({ firm, owner }: JobSummary): string => firm?.name ?? owner?.name ?? '';

/** The title, employer and location that identify a job in a card. */
export const JobHeading: FC<{ job: JobSummary }> = ({ job }) => (
  <Row gap="md" align="flex-start">
    <Avatar
      name={getEmployerName(job)}
      uploadId={job.firm?.logoUploadId ?? job.owner?.photoUploadId}
      shape={job.firm ? 'square' : 'circle'}
      size={48}
    />
    <Column isFlexible gap="xs">
      <AppText variant="cardTitle" numberOfLines={3}>
        {job.title}
      </AppText>
      <AppText variant="small" color="textSecondary" numberOfLines={2}>
        {joinDetails(getEmployerName(job), job.location)}
      </AppText>
    </Column>
  </Row>
);
