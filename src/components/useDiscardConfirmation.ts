import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { openConfirmationSheet } from './ActionSheet';

/** Asks before leaving a form with unsaved changes. After a save, call the returned `allowLeaving`, then navigate. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) {
      leaveScreen();
      return;
    }
    openConfirmationSheet({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: leaveScreen,
    });
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
