import { openConfirmationSheet } from '../../components/ActionSheet';
import { signOut } from '../../queries/auth';
import { getDownloadCount } from '../../stores/downloadsStore';
import { getUnsentMessageCount } from '../../stores/outboxStore';
import { formatCount } from '../../utils/format';

export function openSignOutConfirmation(): void {
  const downloadCount = getDownloadCount();
  const unsentMessageCount = getUnsentMessageCount();
  const losses = [
    downloadCount > 0 && formatCount(downloadCount, 'downloaded judgment'),
    unsentMessageCount > 0 && formatCount(unsentMessageCount, 'unsent message'),
  ].filter(Boolean);
  openConfirmationSheet({
    title: 'Sign out?',
    message:
      losses.length > 0
        ? `This erases ${losses.join(' and ')} from this phone, along with any drafts.`
        : 'Any drafts are erased from this phone. Everything else stays in your account.',
    confirmLabel: 'Sign out',
    isDestructive: losses.length > 0,
    onConfirm: signOut,
  });
}
