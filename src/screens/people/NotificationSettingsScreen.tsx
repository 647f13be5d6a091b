import type { FC } from 'react';
import { RowGroup, Section } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RowsSkeleton } from '../../components/Skeleton';
import {
  useNotificationPreferencesQuery,
  usePushPermissionQuery,
  useSetNotificationPreferenceMutation,
} from '../../queries/notificationPreferences';
import { NotificationKind } from '../../services/api';
import { PushPrompt } from './PushPrompt';

const SECTIONS = ['People', 'Posts and Q&A', 'Firms', 'Jobs', 'Your account'] as const;

const PREFERENCES: Record<NotificationKind, { section: (typeof SECTIONS)[number]; label: string }> = {
  message: { section: 'People', label: 'Messages' },
  connection_requested: { section: 'People', label: 'Connection requests' },
  connection_accepted: { section: 'People', label: 'Accepted requests' },
  member_followed: { section: 'People', label: 'New followers' },
  post_liked: { section: 'Posts and Q&A', label: 'Likes' },
  post_commented: { section: 'Posts and Q&A', label: 'Comments' },
  question_answered: { section: 'Posts and Q&A', label: 'Answers to your questions' },
  answer_accepted: { section: 'Posts and Q&A', label: 'Your answer is accepted' },
  firm_invitation: { section: 'Firms', label: 'Invitations' },
  firm_join_request: { section: 'Firms', label: 'Requests to join your firm' },
  firm_joined: { section: 'Firms', label: 'A firm admits you' },
  application_received: { section: 'Jobs', label: 'New applicants' },
  application_viewed: { section: 'Jobs', label: 'Your application is viewed' },
  application_shortlisted: { section: 'Jobs', label: 'You are shortlisted' },
  application_rejected: { section: 'Jobs', label: 'You are not selected' },
  application_withdrawn: { section: 'Jobs', label: 'An applicant withdraws' },
  verification_approved: { section: 'Your account', label: 'Verification approved' },
  verification_rejected: { section: 'Your account', label: 'Verification not approved' },
  badge_revoked: { section: 'Your account', label: 'Your badge is removed' },
  report_actioned: { section: 'Your account', label: 'Your report is acted on' },
  report_dismissed: { section: 'Your account', label: 'Your report is dismissed' },
  content_removed: { section: 'Your account', label: 'Your content is removed' },
};

export const NotificationSettingsScreen: FC = () => {
  const { data: permission } = usePushPermissionQuery();
  const { mutate: setPreference } = useSetNotificationPreferenceMutation();
  return (
    <Screen>
      <ScreenHeader title="Notification settings" />
      <QueryState query={useNotificationPreferencesQuery()} skeleton={<RowsSkeleton />}>
        {({ mutedKinds }) => (
          <ScrollContent>
            <PushPrompt />
            {permission === 'granted' && (
              <Notice message="Phone alerts arrive while Pilcrow is running. Anything you miss waits for you in the app." />
            )}
            {permission === 'denied' && (
              <PermissionNotice
                icon="notifications-off-outline"
                title="Phone alerts are off"
                message="Allow notifications to get alerts while Pilcrow is running. Badges in the app work either way."
              />
            )}
            {SECTIONS.map((section) => (
              <Section key={section} title={section}>
                <RowGroup>
                  {Object.values(NotificationKind)
                    .filter((kind) => PREFERENCES[kind].section === section)
                    .map((kind) => (
                      <SwitchRow
                        key={kind}
                        title={PREFERENCES[kind].label}
                        value={!mutedKinds.includes(kind)}
                        onChange={(isEnabled) => setPreference({ kind, isEnabled })}
                      />
                    ))}
                </RowGroup>
              </Section>
            ))}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
};
