import { useBlockMutation } from '../../queries/relationships';
import type { MemberSummary } from '../../services/api';
import { showToast } from '../../stores/toastStore';
import { openConfirmationSheet } from '../ActionSheet';

type ConfirmBlock = (member: Pick<MemberSummary, 'id' | 'name'>, onBlocked?: () => void) => void;

/** Returns the function that asks for confirmation and then blocks a member. */
export function useBlockMember(): ConfirmBlock {
  const blockMutation = useBlockMutation();
  return (member, onBlocked) => {
    function handleSuccess(): void {
      showToast({ message: `${member.name} is blocked.` });
      onBlocked?.();
    }
    openConfirmationSheet({
      title: `Block ${member.name}?`,
      message:
        'Your connection and follows are removed, and you won’t see each other anywhere on Pilcrow. They aren’t notified. You can unblock them in Settings.',
      confirmLabel: 'Block',
      onConfirm: () => blockMutation.mutate({ memberId: member.id, isBlocked: true }, { onSuccess: handleSuccess }),
    });
  };
}
