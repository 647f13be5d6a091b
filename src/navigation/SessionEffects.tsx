import type { FC } from 'react';
import { useNotificationSync } from '../components/notifications/useNotificationSync';
import { useLimitNoticeSync } from '../components/plan/LimitNotice';
import { useSocketSync } from '../hooks/useSocket';
import { useTimeZoneSync } from '../queries/account';
import { useLibraryLockSync } from '../queries/judgments';
import { useMessageSync } from '../queries/messageEvents';
import { useOutboxSync } from '../queries/outbox';
import { useRelationshipSync } from '../queries/relationships';

/** Runs the subscriptions that last as long as a member is signed in. */
export const SessionEffects: FC = () => {
  useSocketSync();
  useTimeZoneSync();
  useLibraryLockSync();
  useMessageSync();
  useOutboxSync();
  useRelationshipSync();
  useNotificationSync();
  useLimitNoticeSync();
  return null;
};
