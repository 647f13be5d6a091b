import type { FC } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useAccount } from '../../queries/account';
import { useJoinFirmMutation, useRemoveFirmMemberMutation } from '../../queries/firmMembers';

export const InvitationCard: FC<{ firmId: string }> = ({ firmId }) => {
  const acceptMutation = useJoinFirmMutation(firmId);
  const declineMutation = useRemoveFirmMemberMutation(firmId, useAccount().id);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="mail-open" tone="accent" />
        <Column isFlexible>
          <AppText variant="cardTitle">You’re invited to join</AppText>
          <AppText variant="small" color="textSecondary">
            Accept to be listed as a member on this page.
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" justify="flex-end" isWrapping>
        <Button
          label="Decline"
          variant="text"
          isCompact
          isLoading={declineMutation.isPending}
          onPress={declineMutation.mutate}
        />
        <Button
          label="Accept invitation"
          isCompact
          isLoading={acceptMutation.isPending}
          onPress={acceptMutation.mutate}
        />
      </Row>
    </Card>
  );
};
