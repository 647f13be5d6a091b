import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { RADII, TONES, type Tone } from '../../constants';
import { useThemeColors } from '../../hooks/useTheme';
import type { Application, ApplicationStatus } from '../../services/api';
import { formatPastDay } from '../../utils/jobDates';

const STEPS = ['Sent', 'Viewed', 'Decision'];
const HIDDEN_JOB_MESSAGE = 'Nobody can review it now. Withdraw it to take back your CV and cover note.';

interface StatusDetails {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  completedStepCount: number;
}

const STATUS_DETAILS: Record<ApplicationStatus, StatusDetails> = {
  sent: {
    icon: 'paper-plane',
    tone: 'primary',
    title: 'Application sent',
    message: 'You’ll be notified when it is opened.',
    completedStepCount: 1,
  },
  viewed: {
    icon: 'eye',
    tone: 'primary',
    title: 'Application viewed',
    message: 'You’ll be notified when there is a decision.',
    completedStepCount: 2,
  },
  shortlisted: {
    icon: 'checkmark-circle',
    tone: 'success',
    title: 'You’re shortlisted',
    message: 'Watch for a connection request or a message about next steps.',
    completedStepCount: 3,
  },
  rejected: {
    icon: 'close-circle',
    tone: 'error',
    title: 'Not selected',
    message: 'This application will not be taken further.',
    completedStepCount: 3,
  },
  withdrawn: {
    icon: 'arrow-undo',
    tone: 'neutral',
    title: 'Application withdrawn',
    message: 'Your CV and cover note are no longer shared.',
    completedStepCount: 0,
  },
};

/** The status of an application, for its applicant. */
export const ApplicationProgress: FC<{ application: Application }> = ({ application }) => {
  const colors = useThemeColors();
  const { icon, tone, title, message, completedStepCount } = STATUS_DETAILS[application.status];
  const isUnreviewable = application.job === null && application.status !== 'withdrawn';
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={48} />
        <Column isFlexible>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary">
            Updated {formatPastDay(application.statusChangedAt)}
          </AppText>
        </Column>
      </Row>
      <AppText color="textSecondary">{isUnreviewable ? HIDDEN_JOB_MESSAGE : message}</AppText>
      {completedStepCount > 0 && (
        <Row gap="sm" align="flex-start" aria-hidden>
          {STEPS.map((step, index) => {
            const isCompleted = index < completedStepCount;
            return (
              <Column key={step} gap="xs" isFlexible>
                <View
                  style={[styles.segment, { backgroundColor: colors[isCompleted ? TONES[tone].foreground : 'border'] }]}
                />
                <AppText
                  variant="captionStrong"
                  color={isCompleted ? 'text' : 'textSecondary'}
                  maxFontSizeMultiplier={1.4}
                >
                  {step}
                </AppText>
              </Column>
            );
          })}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  segment: { height: 6, borderRadius: RADII.pill },
});
