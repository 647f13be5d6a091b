import type { FC } from 'react';
import { useLimitNoticeSync } from '../components/plan/LimitNotice';
import { useSocketSync } from '../hooks/useSocket';
import { useTimeZoneSync } from '../queries/account';
import { useOutboxSync } from '../queries/outbox';

/** Runs the subscriptions that last as long as a member is signed in. */
export const SessionEffects: FC = () => {
  useSocketSync();
  useTimeZoneSync();
  useOutboxSync();
  useLimitNoticeSync();
  return null;
};
