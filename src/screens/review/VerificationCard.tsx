import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { MemberRow } from '../../components/MemberRow';
import { Notice } from '../../components/Notice';
import { CredentialDetails } from '../../components/people/CredentialDetails';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Tag } from '../../components/Tag';
import { PEOPLE_ERROR_MESSAGES } from '../../constants/errorMessages/people';
import { VERIFICATION_STATUS_TAGS } from '../../constants/verification';
import { decideVerification } from '../../queries/verification';
import type { VerificationReview } from '../../services/api';
import { openSheet } from '../../stores/sheetStore';
import { formatDate, joinDetails } from '../../utils/format';

const REJECTION_REASONS = ['The certificate is not legible', 'The name does not match', 'The number does not match'];

function openApprovalSheet({ id, member }: VerificationReview): void {
  openSheet(
    <ReasonSheet
      title={`Verify ${member.name}?`}
      message="The badge appears beside their name at once."
      confirmLabel="Approve"
      isReasonOptional
      onSubmit={(reason) => decideVerification(id, { status: 'approved', reason })}
    />,
  );
}

function openRejectionSheet({ id, member }: VerificationReview): void {
  openSheet(
    <ReasonSheet
      title="Reject this request?"
      message={`${member.name} sees your reason and can send a new request.`}
      confirmLabel="Reject"
      suggestions={REJECTION_REASONS}
      isDestructive
      onSubmit={(reason) => decideVerification(id, { status: 'rejected', reason })}
    />,
  );
}

export const VerificationCard: FC<{ request: VerificationReview }> = ({ request }) => {
  const { member, decidedAt, isCredentialTaken } = request;
  return (
    <Card>
      <MemberRow member={member} />
      <CredentialDetails request={request} />
      {decidedAt ? (
        <>
          <Row gap="sm" isWrapping>
            <Tag {...VERIFICATION_STATUS_TAGS[request.status]} />
            <AppText variant="caption" color="textSecondary">
              {joinDetails(request.reviewerName, formatDate(decidedAt))}
            </AppText>
          </Row>
          {request.reason !== null && <AppText variant="small">{request.reason}</AppText>}
        </>
      ) : (
        <>
          {isCredentialTaken && (
            <Notice tone="error" icon="warning-outline" message={PEOPLE_ERROR_MESSAGES.credential_taken} />
          )}
          <Row gap="sm">
            <Button
              label="Reject"
              accessibilityLabel={`Reject ${member.name}`}
              variant="destructiveOutline"
              onPress={() => openRejectionSheet(request)}
              style={{ flex: 1 }}
            />
            <Button
              label="Approve"
              accessibilityLabel={`Approve ${member.name}`}
              isDisabled={isCredentialTaken}
              onPress={() => openApprovalSheet(request)}
              style={{ flex: 1 }}
            />
          </Row>
        </>
      )}
    </Card>
  );
};
