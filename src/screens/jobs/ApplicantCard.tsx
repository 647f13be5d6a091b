import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { TouchableCard } from '../../components/Card';
import { StatusLine } from '../../components/jobs/StatusLine';
import { Column, Row } from '../../components/Layout';
import { MemberName } from '../../components/MemberName';
import { describeMember } from '../../components/MemberRow';
import { Tag } from '../../components/Tag';
import { APPLICANT_STATUS_TAGS } from '../../constants/jobs';
import { usePushScreen } from '../../hooks/useAppNavigation';
import type { ReceivedApplication } from '../../services/api';
import { formatPastDay } from '../../utils/jobDates';

export const ApplicantCard: FC<{ application: ReceivedApplication }> = ({ application }) => {
  const pushScreen = usePushScreen();
  const { applicant, note } = application;
  const statusTag = APPLICANT_STATUS_TAGS[application.status];
  return (
    <TouchableCard
      label={`${applicant.name}, ${statusTag.label}`}
      accessibilityHint={describeMember(applicant)}
      onPress={() => pushScreen('Application', { applicationId: application.id })}
    >
      <Row gap="md">
        <Avatar name={applicant.name} uploadId={applicant.photoUploadId} />
        <Column isFlexible>
          <MemberName member={applicant} />
          <AppText variant="caption" color="textSecondary">
            {describeMember(applicant)}
          </AppText>
        </Column>
      </Row>
      {note !== '' && <AppText numberOfLines={2}>{note}</AppText>}
      <StatusLine text={`Applied ${formatPastDay(application.createdAt)}`}>
        <Tag {...statusTag} />
      </StatusLine>
    </TouchableCard>
  );
};
