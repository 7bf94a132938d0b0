import { useCallback } from 'react';

import type { Change } from '@/types/change';

import { usePlanEditor } from './usePlanEditor';
import { useToast } from './useToast';
import { useUndoHistory } from './useUndoHistory';

/** Returns whether `change` was accepted. A change without operations shows no toast. */
type SubmitWithUndo = (change: Change, message: string) => boolean;

/** Returns a function that submits a change and shows `message` in a toast with an Undo action. */
export function useUndoableChange(eventId: string): SubmitWithUndo {
  const { submitChange } = usePlanEditor(eventId);
  const { undoChange } = useUndoHistory(eventId);
  const showToast = useToast();
  return useCallback(
    (change, message) => {
      if (change.operations.length === 0) return true;
      if (!submitChange(change)) return false;
      showToast(message, { action: { label: 'Undo', onPress: () => undoChange(change) } });
      return true;
    },
    [showToast, submitChange, undoChange],
  );
}
