import type { FC } from 'react';
import { useSocketSync } from '../hooks/useSocket';
import { useTimeZoneSync } from '../queries/account';

/** Runs the subscriptions that last as long as a member is signed in. */
export const SessionEffects: FC = () => {
  useSocketSync();
  useTimeZoneSync();
  return null;
};
