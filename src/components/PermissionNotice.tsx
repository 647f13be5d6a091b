import type { FC } from 'react';
import { Linking } from 'react-native';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface PermissionNoticeProps {
  icon: IconName;
  title: string;
  /** Says why the access is needed. */
  message: string;
  actionLabel?: string;
}

/** Explains a denied permission and links to the phone's settings. */
export const PermissionNotice: FC<PermissionNoticeProps> = ({ actionLabel = 'Open settings', ...props }) => (
  <EmptyState
    {...props}
    action={{ label: actionLabel, icon: 'settings-outline', onPress: () => void Linking.openSettings() }}
  />
);
