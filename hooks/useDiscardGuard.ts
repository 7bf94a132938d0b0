import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from './useAppNavigation';
import { useConfirmation } from './useConfirmation';

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while `hasUnsavedChanges`. Call the returned function after a
 * save and before navigating, to skip the question.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isReleasedRef.current = true;
  };
}
