import { useState, type FC } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EditQueryState } from '../../components/EditQueryState';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { CredentialDetails } from '../../components/people/CredentialDetails';
import { FooterBar, Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { VERIFICATION_STATUS_TAGS } from '../../constants/verification';
import { useVerificationQuery } from '../../queries/verification';
import type { VerificationRequest, VerificationStatus } from '../../services/api';
import { VerificationForm } from './VerificationForm';

const STATUS_MESSAGES: Record<VerificationStatus, string> = {
  pending: 'Staff will check your certificate. We’ll notify you when it’s decided.',
  approved: 'The badge appears beside your name across Pilcrow.',
  rejected: 'You can correct the details and send a new request.',
  cancelled: 'Your name has changed since this request. Send a new one to get the badge.',
  revoked: 'Staff removed your badge. You can send a new request.',
};

const RequestStatus: FC<{ request: VerificationRequest; onEdit(): void }> = ({ request, onEdit }) => {
  const { label, tone, icon } = VERIFICATION_STATUS_TAGS[request.status];
  const isActive = request.status === 'pending' || request.status === 'approved';
  return (
    <Screen>
      <ScreenHeader title="Verification" />
      <ScrollContent>
        <EmptyState icon={icon} tone={tone} title={label} message={STATUS_MESSAGES[request.status]} />
        {request.reason !== null && <Notice tone={tone} icon="chatbox-outline" message={request.reason} />}
        <Card>
          <CredentialDetails request={request} />
        </Card>
      </ScrollContent>
      <FooterBar>
        <Button
          label={isActive ? 'Edit details' : 'Send a new request'}
          variant={isActive ? 'outline' : 'primary'}
          onPress={onEdit}
        />
      </FooterBar>
    </Screen>
  );
};

export const VerificationScreen: FC = () => {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <EditQueryState title="Verification" query={useVerificationQuery()}>
      {({ latestRequest }) =>
        latestRequest && !isEditing ? (
          <RequestStatus request={latestRequest} onEdit={() => setIsEditing(true)} />
        ) : (
          <VerificationForm latestRequest={latestRequest} onDone={() => setIsEditing(false)} />
        )
      }
    </EditQueryState>
  );
};
