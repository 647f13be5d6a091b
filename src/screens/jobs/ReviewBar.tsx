import { useEffect, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { openConfirmationSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { FooterBar } from '../../components/Screen';
import { SPACING } from '../../constants';
import { usePushScreen } from '../../hooks/useAppNavigation';
import { useReviewApplicationMutation } from '../../queries/applications';
import type { Application } from '../../services/api';

/** A reviewer's decisions. Rendering it marks a new application as viewed. */
export const ReviewBar: FC<{ application: Application }> = ({ application: { id, status, applicant } }) => {
  const pushScreen = usePushScreen();
  const { mutate: setStatus } = useReviewApplicationMutation(id);
  const decisionMutation = useReviewApplicationMutation(id);
  const pendingDecision = decisionMutation.isPending ? decisionMutation.variables : undefined;

  useEffect(() => {
    if (status === 'sent') {
      setStatus('viewed');
    }
  }, [status, setStatus]);

  function confirmRejection(): void {
    openConfirmationSheet({
      title: 'Reject this application?',
      message: `${applicant.name} will be told that the application was not successful.`,
      confirmLabel: 'Reject application',
      onConfirm: () => decisionMutation.mutate('rejected'),
    });
  }

  return (
    <FooterBar style={styles.bar}>
      {status !== 'rejected' && (
        <Button
          label="Reject"
          variant="destructiveOutline"
          isLoading={pendingDecision === 'rejected'}
          isDisabled={pendingDecision === 'shortlisted'}
          onPress={confirmRejection}
          style={styles.button}
        />
      )}
      {status === 'shortlisted' ? (
        <Button
          label="Get in touch"
          icon="person"
          onPress={() => pushScreen('Profile', { memberId: applicant.id })}
          style={styles.button}
        />
      ) : (
        <Button
          label={status === 'rejected' ? 'Shortlist instead' : 'Shortlist'}
          icon="checkmark"
          isLoading={pendingDecision === 'shortlisted'}
          isDisabled={pendingDecision === 'rejected'}
          onPress={() => decisionMutation.mutate('shortlisted')}
          style={styles.button}
        />
      )}
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1 },
});
